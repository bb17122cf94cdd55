import { latitudeOf, longitudeOf } from '../geo/mercator';
import { valueAt } from '../privacy/clip';
import type { Box, TrackLine } from './track';

export type Line = Pick<TrackLine, 'x' | 'y'>;

/** The part between two fractional vertex indexes. */
export function cutLine({ x, y, value }: TrackLine, from: number, to: number): TrackLine {
  const [first, last] = [Math.floor(from) + 1, Math.ceil(to)];
  const cut = (column: number[]) => {
    const part = column.slice(first - 1, last + 1);
    part[0] = valueAt(column, from);
    part[last - first + 1] = valueAt(column, to);
    return part;
  };
  return { x: cut(x), y: cut(y), value: value.slice(first - 1, last + 1) };
}

/** `spans` holds pairs of fractional vertex indexes. */
export function cutSpans(line: TrackLine, spans: number[]): TrackLine[] {
  const parts = [];
  for (let i = 0; i < spans.length; i += 2) parts.push(cutLine(line, spans[i], spans[i + 1]));
  return parts;
}

/** The parts of a line that are outside the box, as pairs of fractional vertex indexes. */
export function spansOutsideBox({ x, y }: Line, [left, top, right, bottom]: Box): number[] {
  const spans = [];
  let reached = 0;
  for (let i = 0; i < x.length - 1; i++) {
    const atLeft = (left - x[i]) / (x[i + 1] - x[i]);
    const atRight = (right - x[i]) / (x[i + 1] - x[i]);
    const atTop = (top - y[i]) / (y[i + 1] - y[i]);
    const atBottom = (bottom - y[i]) / (y[i + 1] - y[i]);
    const enter = Math.max(0, Math.min(atLeft, atRight), Math.min(atTop, atBottom));
    const leave = Math.min(1, Math.max(atLeft, atRight), Math.max(atTop, atBottom));
    if (!(enter < leave)) continue;
    if (i + enter > reached) spans.push(reached, i + enter);
    reached = i + leave;
  }
  if (reached < x.length - 1) spans.push(reached, x.length - 1);
  return spans;
}

/** GeoJSON positions, with no more digits than this zoom can show. */
export function coordinatesOf({ x, y }: Line, zoom: number): number[][] {
  const precision = 10 ** Math.ceil(zoom * Math.log10(2) + 1.5);
  return x.map((_, i) => [
    Math.round(longitudeOf(x[i]) * precision) / precision,
    Math.round(latitudeOf(y[i]) * precision) / precision,
  ]);
}
