import { MAX_SPEED_MPS } from '../route/glitches';
import type { MeasuredRoute } from '../route/measured-route';
import type { RecordingFacts } from '../workout/recording';
import { ascentAndDescent } from './ascent';

const MAX_KCAL_PER_S = 1;
const MAX_ASCENT_MPS = 1;
/** Rates are judged over at least this long, so that rounding cannot fail a short recording. */
const SHORTEST_JUDGED_S = 600;
const MAX_DURATION_S = 60 * 24 * 3600;

/** The device's totals where they are sane, and otherwise the route's. */
export function totalsOf({ device, start, end }: RecordingFacts, route: MeasuredRoute | null) {
  const elapsedS = (end - start) / 1000;
  const durationS =
    sane(device.durationS, MAX_DURATION_S) ||
    route?.movingS[route.length - 1] ||
    sane(elapsedS, MAX_DURATION_S) ||
    0;
  const judgedS = Math.max(SHORTEST_JUDGED_S, durationS, sane(elapsedS, MAX_DURATION_S) ?? 0);
  const deviceGainM = sane(device.elevGainM, MAX_ASCENT_MPS * judgedS);
  return {
    durationS,
    distanceM:
      sane(device.distanceM, MAX_SPEED_MPS * judgedS) || (route?.distanceM[route.length - 1] ?? 0),
    energyKcal: sane(device.energyKcal, MAX_KCAL_PER_S * judgedS) || null,
    // Devices without an altimeter write an ascent of 0.
    elevGainM: deviceGainM || ((route && ascentAndDescent(route)?.ascentM) ?? deviceGainM),
  };
}

function sane(total: number | null, most: number): number | null {
  return total !== null && total >= 0 && total <= most ? total : null;
}

/** A device's distance further from the route's than this covers other ground. */
const SCALE = { min: 0.8, max: 1.05 };

/** What turns the route's metres into the workout's, so that splits and efforts agree with its total. */
export function distanceScale(route: MeasuredRoute, workoutM: number): number {
  const scale = workoutM / route.distanceM[route.length - 1];
  return scale >= SCALE.min && scale <= SCALE.max ? scale : 1;
}
