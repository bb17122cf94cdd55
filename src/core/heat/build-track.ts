import { mercatorX, mercatorY, metresPerUnit } from '../geo/mercator';
import type { MeasuredRoute } from '../route/measured-route';
import { runSteps } from '../run-steps';
import { rankPoints } from './rank-points';
import { RANK_ZOOMS, unitsPerWorld } from './track';
import { TrackWriter } from './track-writer';

const TOLERANCE_UNITS = 2;
const HEIGHT_EXAGGERATION = 2;
/** Web Mercator ends here; beyond it a few steps would cross the whole map. */
const MAP_EDGE_LATITUDE = 85.05;
/** Ranking is quadratic at worst, as on laps of a track, so it takes this many points at a time. */
const RANKING_WINDOW = 192;
const WINDOWS_PER_STEP = 32;

const sqTolerance = (rank: number) => (TOLERANCE_UNITS / unitsPerWorld(rank)) ** 2;

/** The route simplified for each rank of zoom, in the format of `track.ts`. */
export function buildTrack(route: MeasuredRoute): Uint8Array {
  return runSteps(buildTrackInSteps(route));
}

/** `buildTrack`, pausing often for a caller that shares its thread with the screen. */
export function* buildTrackInSteps(route: MeasuredRoute): Generator<void, Uint8Array> {
  const { path, source, stretches } = project(route);
  const importance = new Float64Array(source.length);
  const finest = sqTolerance(RANK_ZOOMS.length - 1);
  let windows = 0;
  for (const [first, last] of stretches) {
    for (let from = first; from < last; from += RANKING_WINDOW) {
      if (windows++ % WINDOWS_PER_STEP === 0) yield;
      rankPoints(path, [from, Math.min(last, from + RANKING_WINDOW)], finest, importance);
    }
  }

  // Each rank's points are picked from those of the next finer one.
  const ranks: number[][][] = [];
  let lines = stretches.map(([first, last]) => {
    const kept = [];
    for (let i = first; i <= last; i++) if (importance[i] > 0) kept.push(i);
    return kept;
  });
  for (let rank = RANK_ZOOMS.length - 1; rank >= 0; rank--) {
    ranks[rank] = lines;
    const least = sqTolerance(Math.max(0, rank - 1));
    if (rank > 0) lines = lines.map((points) => points.filter((i) => importance[i] > least));
  }

  const writer = new TrackWriter(route, path, source);
  for (let rank = 0; rank < ranks.length; rank++) {
    if (windows > WINDOWS_PER_STEP) yield;
    for (const points of ranks[rank]) writer.line(points, unitsPerWorld(rank));
    writer.endRank(rank);
  }
  return writer.finish();
}

/** Leaves out points that are within a step of the one before, which most of a walk's are. */
function project({ length, lat, lon, altitudeM, distanceM, segmentStarts }: MeasuredRoute) {
  const [x, y, height] = [0, 1, 2].map(() => new Float64Array(length));
  const source = new Int32Array(length);
  const stretches: [first: number, last: number][] = [];
  const worldM = metresPerUnit(Math.min(Math.abs(lat[0]), MAP_EDGE_LATITUDE));
  const stepM = (3 * TOLERANCE_UNITS * worldM) / unitsPerWorld(RANK_ZOOMS.length - 1);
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
