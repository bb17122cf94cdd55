import type { SkCanvas } from '@shopify/react-native-skia';
import { BlendMode, VertexMode } from '@shopify/react-native-skia/lib/module/skia/types';
import type { DrawnTrail } from '@/core/video/frame';
import type { Point } from '@/core/video/layout';
import type { Lens } from '@/core/video/lens';
import { edgesByColor, headIndex, spotAt, type Edge, type Trail } from '@/core/video/trail';
import { DARK } from '@/ui/theme';
import type { Brushes } from './brushes';

export interface Easel {
  canvas: SkCanvas;
  brushes: Brushes;
  lens: Lens;
}

/** For a wall's two triangles: how far down its fade each corner is. */
const WALL_FADE: Point[] = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 0],
  [1, 1],
  [0, 1],
].map(([x, y]) => ({ x, y }));

function pathOf({ brushes }: Easel, edges: Edge[], level: 'top' | 'foot') {
  return brushes.path((builder) => {
    let last = null;
    for (const [from, to] of edges) {
      if (from !== last) builder.moveTo(from[level].x, from[level].y);
      builder.lineTo(to[level].x, to[level].y);
      last = to;
    }
  });
}

function drawWall({ canvas, brushes }: Easel, edges: Edge[], color: string, opacity: number) {
  const corners = edges.flatMap(([a, b]) => [a.top, b.top, a.foot, b.top, b.foot, a.foot]);
  const fade = edges.flatMap(() => WALL_FADE);
  const wall = brushes.forNow(brushes.skia.MakeVertices(VertexMode.Triangles, corners, fade));
  const paint = brushes.verticalFade(0, 1, [color, [opacity, opacity * 0.45, opacity * 0.16]]);
  canvas.drawVertices(wall, BlendMode.Modulate, paint);
}

/** The way ahead, and the wall that raises the line to its elevation. */
export function drawRelief(easel: Easel, { trail, progress }: DrawnTrail): void {
  const { canvas, brushes, lens } = easel;
  const head = headIndex(trail, progress);
  const ahead = edgesByColor(trail, lens, head, trail.x.length - 1).all;
  if (ahead.length > 0) {
    drawWall(easel, ahead, DARK.muted, 0.13);
    canvas.drawPath(pathOf(easel, ahead, 'top'), brushes.stroke(DARK.muted, 3, 0.6));
  }
  for (const [color, edges] of edgesByColor(trail, lens, 0, head).byColor) {
    drawWall(easel, edges, color, 0.6);
  }
}

export function drawTrail(easel: Easel, { trail, progress, opacity, width, head }: DrawnTrail) {
  const { canvas, brushes, lens } = easel;
  const index = headIndex(trail, progress);
  for (const [color, edges] of edgesByColor(trail, lens, 0, index).byColor) {
    canvas.drawPath(pathOf(easel, edges, 'top'), brushes.stroke(color, width, opacity));
  }
  const point = lens.pointOf(spotAt(trail, index));
  if (!point || head <= 0) return;
  const color = trail.color[Math.ceil(index)] ?? trail.color[1] ?? DARK.accent;
  const glow = [1, 0.5, 0.22, 0.08, 0.02, 0].map((strength) => strength * head);
  const radius = width * 11;
  canvas.drawCircle(point.x, point.y, radius, brushes.radialFade(point, radius, [color, glow]));
  canvas.drawCircle(point.x, point.y, width * 1.35 * head, brushes.fill('#ffffff'));
}

/** A post at each end that the line has reached: hollow at the start, solid at the finish. */
export function drawEnds({ canvas, brushes, lens }: Easel, { trail, progress, width }: DrawnTrail) {
  for (const index of progress < 1 ? [0] : [0, trail.x.length - 1]) {
    const spot = spotAt(trail, index);
    const [top, foot] = [lens.pointOf(spot), lens.pointOf({ ...spot, z: 0 })];
    if (!top || !foot) continue;
    canvas.drawLine(foot.x, foot.y, top.x, top.y, brushes.stroke(DARK.text, 3, 0.7));
    canvas.drawCircle(top.x, top.y, width + 3, brushes.fill(DARK.text));
    if (index === 0) canvas.drawCircle(top.x, top.y, width - 2, brushes.fill(DARK.ground));
  }
}

export function drawHidden(easel: Easel, outlines: Trail[]): void {
  const { canvas, brushes, lens } = easel;
  const dashes = brushes.forNow(brushes.stroke(DARK.text, 3, 0.75).copy());
  dashes.setPathEffect(brushes.forNow(brushes.skia.PathEffect.MakeDash([5, 10])));
  for (const outline of outlines) {
    const { all } = edgesByColor(outline, lens, 0, outline.x.length - 1);
    canvas.drawPath(pathOf(easel, all, 'foot'), dashes);
  }
}
