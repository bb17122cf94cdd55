import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import { GROUND_SIZE, type Ground, type GroundPiece } from '@/core/video/ground';
import type { Stage } from '@/platform/skia/types';
import { DARK } from '@/ui/theme';
import type { Brushes } from './brushes';

export const WHOLE_GROUND = { x: 0, y: 0, width: GROUND_SIZE, height: GROUND_SIZE };

const GRID_STEP = 96;

export interface GroundLook {
  pixels: number;
  brightness: number;
  /** Under a moving camera the ground gets a grid to move against, and fades out at its edge. */
  flownOver: boolean;
}

/** The basemap with heat on it. Each route is added once, so a frame's cost does not grow. */
export class GroundTexture {
  private readonly layer: SkSurface;
  private readonly bare: SkImage;
  private piecesDrawn = 0;

  constructor(
    stage: Stage,
    private readonly brushes: Brushes,
    readonly ground: Ground,
    { pixels, brightness, flownOver }: GroundLook,
  ) {
    this.layer = stage.createLayer(pixels, pixels);
    const canvas = this.layer.getCanvas();
    canvas.scale(pixels / GROUND_SIZE, pixels / GROUND_SIZE);
    const basemap = brushes.forNow(brushes.decode(stage.skia.Data.fromBytes(ground.basemap)));
    canvas.clear(stage.skia.Color(DARK.ground));
    brushes.image(canvas, basemap, WHOLE_GROUND);
    canvas.drawPaint(brushes.fill('#000000', 1 - brightness));
    if (flownOver) {
      this.drawGrid(canvas);
      // The roads to come, so that the first frame already shows a shape.
      for (const piece of ground.pieces) {
        if (piece.layer === 0) this.drawPiece(canvas, { ...piece, color: DARK.rule, width: 3 });
      }
      this.fadeEdge(canvas);
    }
    this.bare = this.layer.makeImageSnapshot();
  }

  /** With the heat of the routes before this index. Dispose of it before asking for another. */
  imageWith(routes: number): SkImage {
    const { pieces } = this.ground;
    const canvas = this.layer.getCanvas();
    if (this.piecesDrawn > 0 && pieces[this.piecesDrawn - 1].route >= routes) {
      this.brushes.image(canvas, this.bare, WHOLE_GROUND);
      this.piecesDrawn = 0;
    }
    const from = this.piecesDrawn;
    while (pieces[this.piecesDrawn]?.route < routes) this.piecesDrawn++;
    const added = pieces.slice(from, this.piecesDrawn).sort((a, b) => a.layer - b.layer);
    for (const piece of added) this.drawPiece(canvas, piece);
    this.layer.flush();
    return this.layer.makeImageSnapshot();
  }

  dispose(): void {
    this.bare.dispose();
    this.layer.dispose();
  }

  private drawPiece(canvas: SkCanvas, { x, y, color, width }: GroundPiece): void {
    const path = this.brushes.path((builder) => {
      builder.moveTo(x[0], y[0]);
      for (let i = 1; i < x.length; i++) builder.lineTo(x[i], y[i]);
    });
    canvas.drawPath(path, this.brushes.stroke(color, width));
  }

  private drawGrid(canvas: SkCanvas): void {
    const paint = this.brushes.fill(DARK.muted, 0.075);
    for (let at = GRID_STEP; at < GROUND_SIZE; at += GRID_STEP) {
      canvas.drawRect({ ...WHOLE_GROUND, x: at - 1, width: 2 }, paint);
      canvas.drawRect({ ...WHOLE_GROUND, y: at - 1, height: 2 }, paint);
    }
  }

  private fadeEdge(canvas: SkCanvas): void {
    const radius = GROUND_SIZE / 2;
    const opacities = [0, 0, 0, 0, 0, 0, 0, 0.15, 0.45, 0.8, 1];
    canvas.drawPaint(
      this.brushes.radialFade({ x: radius, y: radius }, radius, [DARK.ground, opacities]),
    );
  }
}
