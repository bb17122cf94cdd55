import { mercatorX, mercatorY, metresPerUnit } from '../geo/mercator';
import type { MeasuredRoute } from '../route/measured-route';
import { rankPoints, type Path } from './rank-points';
import {
  EDGE_BYTES,
  HEADER_BYTES,
  LINE_BYTES,
  RANK_ZOOMS,
  SLOPE_STEPS_PER_PCT,
  SPEED_STEPS_PER_ROOT,
  UNKNOWN_ALTITUDE,
  UNKNOWN_SLOPE,
  unitsPerWorld,
} from './track';

const TOLERANCE_UNITS = 1.5;
const MAX_EDGE_UNITS = 127;
const HEIGHT_EXAGGERATION = 2;
/** Web Mercator ends here; beyond it a few steps would cross the whole map. */
const MAP_EDGE_LATITUDE = 85.05;
/** Ranking is quadratic at worst, as on laps of a track, so it takes this many points at a time. */
const RANKING_WINDOW = 512;

const sqTolerance = (rank: number) => (TOLERANCE_UNITS / unitsPerWorld(rank)) ** 2;

/** The route simplified for each rank of zoom, in the format of `track.ts`. */
export function buildTrack(route: MeasuredRoute): Uint8Array {
  const { path, source, stretches } = project(route);
  const importance = new Float64Array(source.length);
  const finest = sqTolerance(RANK_ZOOMS.length - 1);
  const candidates = stretches.map(([first, last]) => {
    for (let from = first; from < last; from += RANKING_WINDOW) {
      rankPoints(path, [from, Math.min(last, from + RANKING_WINDOW)], finest, importance);
    }
    const kept = [];
    for (let i = first; i <= last; i++) if (importance[i] > 0) kept.push(i);
    return kept;
  });

  const writer = new TrackWriter(route, path, source);
  RANK_ZOOMS.forEach((_, rank) => {
    const least = sqTolerance(rank);
    for (const points of candidates) {
      writer.line(
        points.filter((i) => importance[i] > least),
        unitsPerWorld(rank),
      );
    }
    writer.endRank(rank);
  });
  return writer.finish();
}

/** Leaves out points that are within a step of the one before, which most of a walk's are. */
function project({ length, lat, lon, altitudeM, distanceM, segmentStarts }: MeasuredRoute) {
  const [x, y, height] = [0, 1, 2].map(() => new Float64Array(length));
  const source = new Int32Array(length);
  const stretches: [first: number, last: number][] = [];
  const worldM = metresPerUnit(Math.min(Math.abs(lat[0]), MAP_EDGE_LATITUDE));
  const stepM = (4 * TOLERANCE_UNITS * worldM) / unitsPerWorld(RANK_ZOOMS.length - 1);
  let count = 0;
  segmentStarts.forEach((start, segment) => {
    const last = (segmentStarts[segment + 1] ?? length) - 1;
    let first = count;
    let nextM = -Infinity;
    const endStretch = () => {
      if (count - first > 1) stretches.push([first, count - 1]);
      first = count;
    };
    for (let i = start; i <= last; i++) {
      if (distanceM[i] < nextM && i < last) continue;
      if (Math.abs(lat[i]) > MAP_EDGE_LATITUDE) {
        endStretch();
        continue;
      }
      nextM = distanceM[i] + stepM;
      x[count] = mercatorX(lon[i]);
      y[count] = mercatorY(lat[i]);
      height[count] = (altitudeM[i] * HEIGHT_EXAGGERATION) / worldM;
      source[count++] = i;
    }
    endStretch();
  });
  return { path: { x, y, height }, source: source.subarray(0, count), stretches };
}

class TrackWriter {
  private bytes = new Uint8Array(4096);
  private view = new DataView(this.bytes.buffer);
  private size = HEADER_BYTES;
  private lowest = Infinity;
  private altitudeStepM: number;

  constructor(
    private route: MeasuredRoute,
    private path: Path,
    private source: Int32Array,
  ) {
    let highest = -Infinity;
    for (let i = 0; i < source.length; i++) {
      const altitude = route.altitudeM[source[i]];
      if (altitude < this.lowest) this.lowest = altitude;
      if (altitude > highest) highest = altitude;
    }
    this.altitudeStepM = Math.max(1, highest - this.lowest) / (UNKNOWN_ALTITUDE - 1);
    this.view.setFloat32(0, this.lowest, true);
    this.view.setFloat32(4, this.altitudeStepM, true);
  }

  line(points: number[], units: number): void {
    const { path, source } = this;
    const header = this.reserve(LINE_BYTES);
    let x = Math.round(path.x[points[0]] * units);
    let y = Math.round(path.y[points[0]] * units);
    this.view.setInt32(header, x, true);
    this.view.setInt32(header + 4, y, true);
    let from = points[0];
    for (let p = 1; p < points.length; p++) {
      const to = points[p];
      const dx = Math.round(path.x[to] * units) - x;
      const dy = Math.round(path.y[to] * units) - y;
      const isEmpty = this.size === header + LINE_BYTES;
      if (dx === 0 && dy === 0 && !(isEmpty && p === points.length - 1)) continue;
      const parts = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy), 1) / MAX_EDGE_UNITS);
      for (let part = 0; part < parts; part++) {
        const start = part / parts;
        const end = (part + 1) / parts;
        const at = this.reserve(EDGE_BYTES);
        this.bytes[at] = Math.round(dx * end) - Math.round(dx * start);
        this.bytes[at + 1] = Math.round(dy * end) - Math.round(dy * start);
        this.measure(
          at,
          source[from + Math.floor((to - from) * start)],
          source[from + Math.ceil((to - from) * end)],
        );
      }
      x += dx;
      y += dy;
      from = to;
    }
    this.view.setUint32(header + 8, (this.size - header - LINE_BYTES) / EDGE_BYTES, true);
  }

  endRank(rank: number): void {
    this.view.setUint32(8 + 4 * rank, this.size, true);
  }

  finish(): Uint8Array {
    return this.bytes.slice(0, this.size);
  }

  /** An edge's values are the mean of three of the route's points, spread along it. */
  private measure(edge: number, from: number, to: number): void {
    const { slopePct, altitudeM, speedMps } = this.route;
    const early = from + Math.round((to - from) / 6);
    const middle = (from + to) >> 1;
    const late = to - (early - from);
    const slope = (slopePct[early] + slopePct[middle] + slopePct[late]) / 3;
    const altitude = (altitudeM[early] + altitudeM[middle] + altitudeM[late]) / 3;
    const speed = (speedMps[early] + speedMps[middle] + speedMps[late]) / 3;
    const altitudeSteps = Math.round((altitude - this.lowest) / this.altitudeStepM);
    this.bytes[edge + 2] = Number.isNaN(slope)
      ? UNKNOWN_SLOPE
      : Math.round(slope * SLOPE_STEPS_PER_PCT);
    this.bytes[edge + 3] = Number.isFinite(altitudeSteps)
      ? Math.max(0, Math.min(UNKNOWN_ALTITUDE - 1, altitudeSteps))
      : UNKNOWN_ALTITUDE;
    this.bytes[edge + 4] = Math.min(255, Math.round(Math.sqrt(speed) * SPEED_STEPS_PER_ROOT));
  }

  private reserve(length: number): number {
    if (this.size + length > this.bytes.length) {
      const larger = new Uint8Array(this.bytes.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
      this.view = new DataView(larger.buffer);
    }
    this.size += length;
    return this.size - length;
  }
}
