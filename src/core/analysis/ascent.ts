import type { MeasuredRoute } from '../route/measured-route';

const THRESHOLD_M = 2;
const THRESHOLD_NOISES = 1.5;

/** Sums the rises and falls between turning points that are a threshold apart. */
export function ascentAndDescent(route: MeasuredRoute) {
  const { altitudeM, altitudeSpans, altitudeNoiseM } = route;
  if (altitudeSpans.length === 0) return null;
  const thresholdM = THRESHOLD_M + THRESHOLD_NOISES * altitudeNoiseM;
  let ascentM = 0;
  let descentM = 0;
  for (const [from, to] of altitudeSpans) {
    let low = altitudeM[from];
    let high = low;
    let direction = 0;
    for (let i = from + 1; i < to; i++) {
      const altitude = altitudeM[i];
      if (direction > 0 ? altitude > high : altitude - low >= thresholdM) {
        ascentM += altitude - (direction > 0 ? high : low);
        high = altitude;
        direction = 1;
      } else if (direction < 0 ? altitude < low : high - altitude >= thresholdM) {
        descentM += (direction < 0 ? low : high) - altitude;
        low = altitude;
        direction = -1;
      } else if (direction === 0) {
        low = Math.min(low, altitude);
        high = Math.max(high, altitude);
      }
    }
  }
  return { ascentM, descentM };
}
