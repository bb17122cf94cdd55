import {
  altitudeNoiseM,
  bridgeDropouts,
  continuousSpans,
  forgetFalseAltitudes,
  type Heights,
} from './altitude-faults';
import type { Span } from './series';

export const MAX_SLOPE_PCT = 30;
const MIN_SLOPE_RUN_M = 20;
/** With the point itself, a five-point average. */
const MIN_REACH_POINTS = 2;
/** Smoothing and slope reach further either side as noise grows, but never blur a 300 m ramp. */
const REACH_M_PER_NOISE_M = 25;
const MAX_REACH_M = 80;

/** Smoothed altitude and slope. Overwrites the false values in `heights.altitudeM`. */
export function measureAltitude(heights: Heights, segments: Span[], maxGrade: number) {
  forgetFalseAltitudes(heights);
  for (const segment of segments) bridgeDropouts(heights, segment);
  const noiseM = altitudeNoiseM(heights);
  const spans = segments.flatMap((segment) => continuousSpans(heights, segment, noiseM, maxGrade));
  const reachM = Math.min(MAX_REACH_M, REACH_M_PER_NOISE_M * noiseM);

  const altitudeM = new Float32Array(heights.length).fill(NaN);
  const slopePct = altitudeM.slice();
  for (const span of spans) {
    smooth(heights, span, reachM, altitudeM);
    measureSlope(
      heights.distanceM,
      altitudeM,
      span,
      Math.max(MIN_SLOPE_RUN_M / 2, reachM),
      slopePct,
    );
  }
  return { altitudeM, slopePct, altitudeSpans: spans, altitudeNoiseM: noiseM };
}

function smooth(heights: Heights, [from, to]: Span, reachM: number, smoothed: Float32Array): void {
  const { distanceM, altitudeM } = heights;
  const sumBefore = new Float64Array(to - from + 1);
  for (let i = from; i < to; i++) sumBefore[i - from + 1] = sumBefore[i - from] + altitudeM[i];
  let near = from;
  let far = from;
  for (let i = from; i < to; i++) {
    const here = distanceM[i];
    while (distanceM[near] < here - reachM) near++;
    while (far + 1 < to && distanceM[far + 1] <= here + reachM) far++;
    const points = Math.min(MIN_REACH_POINTS, i - from, to - 1 - i);
    const first = near < i - points ? near : i - points;
    const end = (far > i + points ? far : i + points) + 1;
    smoothed[i] = (sumBefore[end - from] - sumBefore[first - from]) / (end - first);
  }
}

function measureSlope(
  distanceM: Float64Array,
  altitudeM: Float32Array,
  [from, to]: Span,
  reachM: number,
  slopePct: Float32Array,
): void {
  const startM = distanceM[from];
  const endM = distanceM[to - 1];
  if (endM - startM < MIN_SLOPE_RUN_M) {
    slopePct.fill(0, from, to);
    return;
  }
  let first = from;
  let last = from;
  for (let i = from; i < to; i++) {
    // Near either end the run slides inwards, and keeps its length.
    const middle = Math.min(endM - reachM, Math.max(startM + reachM, distanceM[i]));
    while (first < i && distanceM[first + 1] <= middle - reachM) first++;
    while (last + 1 < to && distanceM[last] < middle + reachM) last++;
    const pct = (100 * (altitudeM[last] - altitudeM[first])) / (distanceM[last] - distanceM[first]);
    slopePct[i] = pct > MAX_SLOPE_PCT ? MAX_SLOPE_PCT : pct < -MAX_SLOPE_PCT ? -MAX_SLOPE_PCT : pct;
  }
}
