import { MAX_SPEED_MPS } from '../route/glitches';
import type { MeasuredRoute } from '../route/measured-route';
import type { Points } from '../route/points';
import type { RecordingFacts } from '../workout/recording';
import type { Summary } from '../workout/summary';
import { ascentAndDescent } from './ascent';

const MAX_KCAL_PER_S = 1;
const MAX_ASCENT_MPS = 1;
/** Rates are judged over at least this long, so that rounding cannot fail a short recording. */
const SHORTEST_JUDGED_S = 600;
/** A device that counts a tenth of a route this long has lost its wheel or foot sensor. */
const LOST_SENSOR_M = 1000;
const LOST_SENSOR_FACTOR = 10;
const MAX_DURATION_S = 60 * 24 * 3600;

export type Totals = Pick<Summary, 'durationS' | 'distanceM' | 'energyKcal' | 'elevGainM'>;

/** The device's totals where they are sane, and otherwise the route's. */
export function totalsOf(
  { device, start, end }: RecordingFacts,
  route: MeasuredRoute | null,
): Totals {
  const elapsedS = sane((end - start) / 1000, MAX_DURATION_S) ?? 0;
  const movingS = route?.movingS[route.length - 1];
  // The clock is checked only against a route: without one, it may itself come from the duration.
  const coveredS = route ? (route.time[route.length - 1] - route.time[0]) / 1000 : Infinity;
  const longestS = Math.min(MAX_DURATION_S, 2 * Math.max(elapsedS, coveredS) + SHORTEST_JUDGED_S);
  const durationS = sane(device.durationS, longestS) || movingS || elapsedS;
  const judgedS = Math.max(SHORTEST_JUDGED_S, durationS, elapsedS);
  const routeM = route?.distanceM[route.length - 1] ?? 0;
  const deviceM =
    sane(device.distanceM, MAX_SPEED_MPS * (Math.max(durationS, elapsedS) || judgedS)) ?? 0;
  const lostSensor = routeM > Math.max(LOST_SENSOR_M, LOST_SENSOR_FACTOR * deviceM);
  const deviceGainM = sane(device.elevGainM, MAX_ASCENT_MPS * judgedS);
  return {
    durationS,
    distanceM: deviceM === 0 || lostSensor ? routeM : deviceM,
    energyKcal: sane(device.energyKcal, MAX_KCAL_PER_S * judgedS) || null,
    // Devices without an altimeter write an ascent of 0.
    elevGainM: deviceGainM || ((route && ascentAndDescent(route)?.ascentM) ?? deviceGainM),
  };
}

const DAY_MS = 24 * 3600_000;

/** As recorded, unless they come from a first or last point whose clock was days out. */
export function timesOf(
  { start, end }: RecordingFacts,
  points: Points,
  route: MeasuredRoute | null,
) {
  const mended = (time: number, kept = time) =>
    Math.abs(time - kept) > DAY_MS && points.time.some((each) => Math.abs(each - time) < 1)
      ? kept
      : time;
  const from = mended(start, route?.time[0]);
  return { start: from, end: Math.max(from, mended(end, route?.time[route.length - 1])) };
}

function sane(total: number | null, most: number): number | null {
  return total !== null && total >= 0 && total <= most ? total : null;
}
