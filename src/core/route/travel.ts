import { LINK, metresBetween, type Fixes } from './fixes';
import { sampledMedian, type Span } from './series';

/** Distance is summed over chords this long, since a receiver's scatter adds to every short step. */
const CHORD_M = 5;
/** Slower than this is standing still. */
const MOVING_MPS = 0.2;
const SPEED_REACH_MS = 5000;

/** Metres along the route at each fix. A break adds nothing. */
export function measureDistance(fixes: Fixes, segments: Span[]): Float64Array {
  const { stepM } = fixes;
  const along = new Float64Array(fixes.length);
  let total = 0;
  for (const [from, to] of segments) {
    along[from] = total;
    let start = from;
    let stepped = 0;
    for (let i = from + 1; i < to; i++) {
      stepped += stepM[i];
      const last = i === to - 1;
      if (stepped < CHORD_M && !last) continue;
      const chord = i === start + 1 ? stepped : metresBetween(fixes, start, i);
      if (chord < CHORD_M && !last) continue;
      const share = stepped > 0 ? chord / stepped : 0;
      while (start < i) along[++start] = total += stepM[start] * share;
      stepped = 0;
    }
  }
  return along;
}

/** Over the five seconds either side, and at least the neighbouring fixes. */
export function measureSpeed({ time, length }: Fixes, along: Float64Array, segments: Span[]) {
  const speedMps = new Float32Array(length);
  for (const [from, to] of segments) {
    let first = from;
    let last = from + 1;
    for (let i = from; i < to; i++) {
      const now = time[i];
      while (first < i - 1 && time[first] < now - SPEED_REACH_MS) first++;
      while (last < to - 1 && (last <= i || time[last + 1] <= now + SPEED_REACH_MS)) last++;
      speedMps[i] = (1000 * (along[last] - along[first])) / (time[last] - time[first]);
    }
  }
  return speedMps;
}

/** Seconds spent moving, up to each fix. Stops, pauses and breaks add nothing. */
export function measureMovingTime({ time, link, length }: Fixes, along: Float64Array) {
  const secondsTo = (i: number) => (time[i] - time[i - 1]) / 1000;
  const longestStepS = Math.max(15, 4 * sampledMedian(1, length, secondsTo));
  const usualMps = sampledMedian(1, length, (i) => {
    const mps = (along[i] - along[i - 1]) / secondsTo(i);
    return mps < MOVING_MPS ? NaN : mps;
  });
  const movingS = new Float64Array(length);
  let total = 0;
  for (let i = 1; i < length; i++) {
    const metres = along[i] - along[i - 1];
    const seconds = (time[i] - time[i - 1]) / 1000;
    const waited = seconds > longestStepS || link[i] >= LINK.resumed;
    if (!waited && metres >= MOVING_MPS * seconds) total += seconds;
    // Whatever ground a wait covers took its usual time.
    else if (usualMps > 0) total += Math.min(seconds, metres / usualMps);
    movingS[i] = total;
  }
  return movingS;
}
