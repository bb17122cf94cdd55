import { latitudeOf, longitudeOf } from '../geo/mercator';
import { sliceLine } from '../privacy/clip';
import type { Box, TrackLine } from './track';

export type Line = Pick<TrackLine, 'x' | 'y'>;

/** The parts of a line that are outside the box. */
export function outsideBox({ x, y }: Line, [left, top, right, bottom]: Box): Line[] {
  const line = { x, y, value: [] };
  const parts = [];
  let reached = 0;
  for (let i = 0; i < x.length - 1; i++) {
    const atLeft = (left - x[i]) / (x[i + 1] - x[i]);
    const atRight = (right - x[i]) / (x[i + 1] - x[i]);
    const atTop = (top - y[i]) / (y[i + 1] - y[i]);
    const atBottom = (bottom - y[i]) / (y[i + 1] - y[i]);
    const enter = Math.max(0, Math.min(atLeft, atRight), Math.min(atTop, atBottom));
    const leave = Math.min(1, Math.max(atLeft, atRight), Math.max(atTop, atBottom));
    if (!(enter < leave)) continue;
    if (i + enter > reached) parts.push(sliceLine(line, reached, i + enter));
    reached = i + leave;
  }
  if (reached < x.length - 1) parts.push(sliceLine(line, reached, x.length - 1));
  return parts;
}

/** GeoJSON positions, with no more digits than this zoom can show. */
export function coordinatesOf({ x, y }: Line, zoom: number): number[][] {
  const precision = 10 ** Math.ceil(zoom * Math.log10(2) + 1.5);
  const coordinates = new Array<number[]>(x.length);
  for (let i = 0; i < x.length; i++) {
    coordinates[i] = [
      Math.round(longitudeOf(x[i]) * precision) / precision,
      Math.round(latitudeOf(y[i]) * precision) / precision,
    ];
  }
  return coordinates;
}
