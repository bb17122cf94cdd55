import type { Skia, SkImage, SkSurface } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/** Somewhere to paint, with its own graphics memory. */
export interface Stage {
  skia: SkiaApi;
  surface: SkSurface;
  /** Another surface, whose snapshots can be drawn on the first. */
  createLayer(width: number, height: number): SkSurface;
  /** One white line in the system's bold italic, which has the scripts that our font lacks. */
  systemText(text: string, fontSize: number): SkImage;
  /** Ends a frame. */
  present(): void;
  dispose(): void;
}
