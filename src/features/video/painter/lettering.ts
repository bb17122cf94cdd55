import type { SkCanvas, SkFont, SkImage, SkTypeface } from '@shopify/react-native-skia';
import type { Rect } from '@/core/video/layout';
import type { Stage } from '@/platform/skia/types';
import type { Brushes } from './brushes';

export interface FontFiles {
  poster: Uint8Array;
  label: Uint8Array;
}

type Face = keyof FontFiles;

export interface Lettered {
  face: Face;
  size: number;
  color: string;
  /** Extra space between letters, as a share of the size. */
  tracking?: number;
}

/** Archivo's capitals, as a share of the font size. */
export const CAP_HEIGHT = 0.69;

const MEASURING_SIZE = 200;

/** Sets single lines of type, with figures of one width so that a count does not jitter. */
export class Lettering {
  private readonly typefaces: SkTypeface[] = [];
  private readonly fonts: Record<Face, SkFont>;
  private system: { text: string; image: SkImage } | null = null;

  constructor(
    private readonly stage: Stage,
    private readonly brushes: Brushes,
    files: FontFiles,
  ) {
    const { skia } = stage;
    const load = (bytes: Uint8Array) => {
      const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
      if (!typeface) throw new Error('The font could not be read.');
      this.typefaces.push(typeface);
      return skia.Font(typeface, MEASURING_SIZE);
    };
    this.fonts = { poster: load(files.poster), label: load(files.label) };
  }

  width(text: string, style: Lettered): number {
    return this.set(text, style).width;
  }

  /** Returns where the text ends. */
  draw(canvas: SkCanvas, text: string, x: number, baseline: number, style: Lettered): number {
    const { glyphs, positions, width } = this.set(text, style);
    const font = this.fonts[style.face];
    font.setSize(style.size);
    canvas.drawGlyphs(glyphs, positions, x, baseline, font, this.brushes.fill(style.color));
    return x + width;
  }

  /** Text in a script that Archivo lacks would be a row of empty boxes. */
  canSet(text: string): boolean {
    return !this.fonts.poster.getGlyphIDs(plain(text)).includes(0);
  }

  drawInSystemFont(canvas: SkCanvas, text: string, box: Rect): void {
    if (this.system?.text !== text) {
      this.system?.image.dispose();
      this.system = { text, image: this.stage.systemText(text, box.height) };
    }
    const { image } = this.system;
    const scale = Math.min(box.width / image.width(), box.height / image.height());
    const [width, height] = [image.width() * scale, image.height() * scale];
    this.brushes.image(canvas, image, { ...box, width, height });
  }

  dispose(): void {
    this.system?.image.dispose();
    for (const item of [...Object.values(this.fonts), ...this.typefaces]) item.dispose();
  }

  private set(text: string, { face, size, tracking = 0 }: Lettered) {
    const font = this.fonts[face];
    font.setSize(MEASURING_SIZE);
    const characters = [...plain(text)];
    const glyphs = font.getGlyphIDs(`${characters.join('')}0`);
    const widths = font.getGlyphWidths(glyphs).map((width) => (width * size) / MEASURING_SIZE);
    const digitWidth = widths[glyphs.length - 1];
    let width = 0;
    const positions = characters.map((character, i) => {
      const cell = /\d/.test(character) ? digitWidth : widths[i];
      const x = width + (cell - widths[i]) / 2;
      width += cell + tracking * size;
      return { x, y: 0 };
    });
    return { glyphs: glyphs.slice(0, -1), positions, width };
  }
}

/** Locales separate thousands with spaces that the font does not have. */
const plain = (text: string) => text.normalize().replace(/\s/g, ' ');
