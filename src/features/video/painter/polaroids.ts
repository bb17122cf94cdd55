import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Polaroid } from '@/core/video/frame';
import { centreOf } from '@/core/video/layout';
import { DARK } from '@/ui/theme';
import type { Brushes } from './brushes';

/** The card's share of its box, which leaves room for its tilt and shadow. */
const CARD = { width: 0.88, aspect: 1.19, border: 0.055 };

export function drawPin(canvas: SkCanvas, brushes: Brushes, { box, pin }: Polaroid): void {
  if (!pin) return;
  const { x, y } = centreOf(box);
  const radius = Math.min(9, box.width / 16);
  canvas.drawLine(pin.x, pin.y, x, y, brushes.stroke(DARK.text, radius / 3));
  canvas.drawCircle(pin.x, pin.y, radius + 3, brushes.fill(DARK.ground));
  canvas.drawCircle(pin.x, pin.y, radius, brushes.fill(DARK.text));
}

export function drawPolaroid(
  canvas: SkCanvas,
  brushes: Brushes,
  polaroid: Polaroid,
  image: SkImage,
) {
  const { box, tilt } = polaroid;
  const width = box.width * CARD.width;
  const height = width * CARD.aspect;
  const border = width * CARD.border;
  const card = { x: -width / 2, y: -height / 2, width, height };
  const window = width - 2 * border;
  const side = Math.min(image.width(), image.height());

  const { x, y } = centreOf(box);
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate((tilt * 180) / Math.PI, 0, 0);
  const drop = width * 0.018;
  canvas.drawRect({ ...card, x: card.x + drop, y: card.y + drop }, brushes.fill('#000000', 0.5));
  canvas.drawRect(card, brushes.fill(DARK.text));
  const to = { x: card.x + border, y: card.y + border, width: window, height: window };
  const from = { x: (image.width() - side) / 2, y: (image.height() - side) / 2 };
  brushes.photo(canvas, image, to, { ...from, width: side, height: side });
  canvas.restore();
}
