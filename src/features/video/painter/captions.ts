import type { SkCanvas } from '@shopify/react-native-skia';
import type { Figure, Frame, Legend } from '@/core/video/frame';
import type { Rect } from '@/core/video/layout';
import { DARK } from '@/ui/theme';
import type { Brushes } from './brushes';
import { CAP_HEIGHT, type Lettered, type Lettering } from './lettering';

export interface Desk {
  canvas: SkCanvas;
  brushes: Brushes;
  lettering: Lettering;
}

export interface Words {
  title: string;
  credit: string | null;
}

/** The lean of the italics, 10°. */
const LEAN = 0.176;
const SMALLEST_TITLE = 0.5;

export function drawCaptions(desk: Desk, frame: Frame, { title, credit }: Words): void {
  const { layout } = frame;
  drawTag(desk, frame.tag.toUpperCase(), layout.tag);
  drawTitle(desk, title.trim().toUpperCase(), layout.title);
  frame.figures.forEach((figure, i) =>
    drawFigure(desk, figure, frame.totals[i], layout.figures[i]),
  );
  if (frame.legend) drawLegend(desk, frame.legend, layout.legend);
  if (credit) {
    const { x, y, width, height } = layout.credit;
    const style = fitted(desk, credit, width, { face: 'label', size: height, color: DARK.muted });
    desk.lettering.draw(desk.canvas, credit, x, y + height * 0.78, style);
  }
}

function fitted({ lettering }: Desk, text: string, width: number, style: Lettered): Lettered {
  return { ...style, size: style.size * Math.min(1, width / lettering.width(text, style)) };
}

const label = (size: number): Lettered => ({
  face: 'label',
  size,
  color: DARK.muted,
  tracking: 0.08,
});

function drawSlanted({ canvas, brushes }: Desk, { x, y, width, height }: Rect, color: string) {
  canvas.save();
  canvas.translate(x + height * LEAN, y);
  canvas.skew(-LEAN, 0);
  canvas.drawRect({ x: 0, y: 0, width: width - height * LEAN, height }, brushes.fill(color));
  canvas.restore();
}

function drawTag(desk: Desk, text: string, box: Rect): void {
  const padding = box.height * 0.45;
  const room = box.width - 2 * padding;
  const size = box.height * 0.62;
  const style = fitted(desk, text, room, {
    face: 'poster',
    size,
    color: DARK.onAccent,
    tracking: 0.03,
  });
  drawSlanted(
    desk,
    { ...box, width: desk.lettering.width(text, style) + 2 * padding },
    DARK.accent,
  );
  const baseline = box.y + (box.height + style.size * CAP_HEIGHT) / 2;
  desk.lettering.draw(desk.canvas, text, box.x + padding, baseline, style);
}

/** A long title shrinks, then is cut short. */
function drawTitle(desk: Desk, text: string, box: Rect): void {
  const { canvas, lettering } = desk;
  if (!lettering.canSet(text)) return lettering.drawInSystemFont(canvas, text, box);
  const largest: Lettered = { face: 'poster', size: box.height, color: DARK.text, tracking: -0.02 };
  const smallest = { ...largest, size: box.height * SMALLEST_TITLE };
  let line = text;
  for (let kept = text.length - 1; lettering.width(line, smallest) > box.width; kept--) {
    line = `${text.slice(0, kept).trimEnd()}…`;
  }
  const style = fitted(desk, line, box.width, largest);
  const baseline = box.y + (box.height + style.size * CAP_HEIGHT) / 2;
  lettering.draw(canvas, line, box.x, baseline, style);
}

function drawFigure(desk: Desk, figure: Figure, total: Figure, box: Rect): void {
  const { canvas, lettering } = desk;
  const name = label(Math.min(24, box.height * 0.24));
  lettering.draw(canvas, figure.label.toUpperCase(), box.x, box.y + name.size * 0.8, name);

  const styles = (size: number): Lettered[] => [
    { face: 'poster', size, color: DARK.text, tracking: -0.025 },
    { face: 'poster', size: size * 0.42, color: DARK.accent },
  ];
  const unit = ` ${figure.unit.toUpperCase()}`.trimEnd();
  const largest = (box.height - name.size) * 0.98;
  const [value, small] = styles(largest);
  const widest = Math.max(...[total, figure].map((shown) => lettering.width(shown.value, value)));
  const size = largest * Math.min(1, box.width / (widest + lettering.width(unit, small)));
  const baseline = box.y + name.size * 1.4 + largest * CAP_HEIGHT;
  const end = lettering.draw(canvas, figure.value, box.x, baseline, styles(size)[0]);
  lettering.draw(canvas, unit, end + size * 0.03, baseline, styles(size)[1]);
}

function drawLegend(desk: Desk, { low, colors, high }: Legend, box: Rect): void {
  const { canvas, lettering } = desk;
  const style = label(box.height * 0.8);
  const baseline = box.y + (box.height + style.size * CAP_HEIGHT) / 2;
  const step = box.height * 0.5;
  let x = lettering.draw(canvas, low.toUpperCase(), box.x, baseline, style) + step;
  for (const color of colors) {
    drawSlanted(desk, { x, y: box.y + 3, width: step, height: box.height - 6 }, color);
    x += step;
  }
  lettering.draw(canvas, high.toUpperCase(), x + step, baseline, style);
}
