import {
  altitudeNoiseM,
  bridgeDropouts,
  continuousSpans,
  forgetFalseAltitudes,
  type Heights,
} from './altitude-faults';
import type { Span } from './series';

const MAX_SLOPE_PCT = 30;
const MIN_SLOPE_RUN_M = 20;
/** With the point itself, a five-point average. */
export const MIN_REACH_POINTS = 2;
/** Smoothing and slope reach further either side as noise grows, but never blur a 300 m ramp. */
const REACH_M_PER_NOISE_M = 25;
const MAX_REACH_M = 80;

/** Between two false steps, a stretch this short is part of the fault; a hole this short is filled. */
const SHORTEST_SPAN_M = 50;

/** Smoothed altitude and slope. Overwrites the false values in `heights.altitudeM`. */
export function* measureAltitude(heights: Heights, segments: Span[], maxGrade: number) {
  const { distanceM, length } = heights;
  forgetFalseAltitudes(heights);
  for (const segment of segments) bridgeDropouts(heights, segment);
  const noiseM = altitudeNoiseM(heights);
  const lengthM = ([from, to]: Span) => distanceM[to - 1] - distanceM[from];
  const spans = segments.flatMap((segment) =>
    continuousSpans(heights, segment, noiseM, maxGrade).filter(
      (span) => lengthM(span) >= Math.min(SHORTEST_SPAN_M, lengthM(segment) / 2),
    ),
  );
  yield;

  const reachM = Math.min(MAX_REACH_M, REACH_M_PER_NOISE_M * noiseM);
  const altitudeM = new Float32Array(length).fill(NaN);
  const slopePct = altitudeM.slice();
  for (const span of spans) {
    smooth(heights, span, reachM, altitudeM);
    measureSlope(distanceM, altitudeM, span, Math.max(MIN_SLOPE_RUN_M / 2, reachM), slopePct);
  }
  for (let k = 0; k <= spans.length && spans.length > 0; k++) {
    const [from, to] = [spans[k - 1]?.[1] ?? 0, spans[k]?.[0] ?? length];
    if (from === to || lengthM([from, to]) > 2 * SHORTEST_SPAN_M) continue;
    const beside = from > 0 ? from - 1 : to;
    for (const column of [altitudeM, slopePct]) column.fill(column[beside], from, to);
  }
  return { altitudeM, slopePct, altitudeSpans: spans, altitudeNoiseM: noiseM };
}

function smooth(heights: Heights, [from, to]: Span, reachM: number, smoothed: Float32Array): void {
  const { distanceM, altitudeM } = heights;
  let first = from;
  let end = from;
  let sum = 0;
  for (let i = from; i < to; i++) {
    const nearM = distanceM[i] - reachM;
    const farM = distanceM[i] + reachM;
    // Fewer near either end, to stay centred on a slope.
    const points =
      i - from < MIN_REACH_POINTS || to - i <= MIN_REACH_POINTS
        ? Math.min(i - from, to - 1 - i)
        : MIN_REACH_POINTS;
    while (end < to && (end <= i + points || distanceM[end] <= farM)) sum += altitudeM[end++];
    while (first < i - points && distanceM[first] < nearM) sum -= altitudeM[first++];
    smoothed[i] = sum / (end - first);
  }
}

function measureSlope(
  distanceM: Float64Array,
  altitudeM: Float32Array,
  [from, to]: Span,
  reachM: number,
  slopePct: Float32Array,
): void {
  if (distanceM[to - 1] - distanceM[from] < MIN_SLOPE_RUN_M) {
    slopePct.fill(0, from, to);
    return;
  }
  // Near either end the run slides inwards, and keeps its length.
  const earliestM = distanceM[from] + reachM;
  const latestM = distanceM[to - 1] - reachM;
  let first = from;
  let last = from;
  for (let i = from; i < to; i++) {
    let middle = distanceM[i];
    if (middle < earliestM) middle = earliestM;
    if (middle > latestM) middle = latestM;
    const nearM = middle - reachM;
    const farM = middle + reachM;
    while (first < i && distanceM[first + 1] <= nearM) first++;
    while (last + 1 < to && distanceM[last] < farM) last++;
    const pct = (100 * (altitudeM[last] - altitudeM[first])) / (distanceM[last] - distanceM[first]);
    slopePct[i] = pct > MAX_SLOPE_PCT ? MAX_SLOPE_PCT : pct < -MAX_SLOPE_PCT ? -MAX_SLOPE_PCT : pct;
  }
}
