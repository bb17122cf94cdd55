import { activityOf, type Sport } from '../workout/sport';
import { dropFixes, LINK, stepSpeed, type Fixes } from './fixes';
import { findStrays } from './glitches';

/**
 * A speed that only an engine holds for so long, and the speed below which the athlete has taken
 * over again. On foot it is above a cyclist's cruising, so a ride filed as a run keeps its line.
 */
const ON_A_BIKE = { mps: 19, forMs: 120_000, leftMps: 11 };
const ON_FOOT = { mps: 13, forMs: 45_000, leftMps: 5 };
/** A cyclist does hold such speeds down a pass. */
const COASTING_GRADE = -0.03;
const COASTING_MPS = 27;

/** Takes out the stretches recorded in a car or on a train, and breaks the line there. */
export function dropVehicleTravel(fixes: Fixes, sport: Sport): void {
  const { mps, forMs, leftMps } = activityOf(sport) === 'cycling' ? ON_A_BIKE : ON_FOOT;
  const { time, stepM, link, altitudeM, length } = fixes;
  const carried = (i: number) => link[i] !== LINK.broken && stepSpeed(fixes, i) > leftMps;
  const dropped: number[] = [];
  let from = 0;
  let metres = 0;
  for (let i = 1; i < length; i++) {
    if (link[i] === LINK.broken) {
      from = i;
      metres = 0;
      continue;
    }
    metres += stepM[i];
    while (time[i] - time[from + 1] >= forMs) metres -= stepM[++from];
    const ms = time[i] - time[from];
    if (ms < forMs || 1000 * metres < mps * ms) continue;
    const level = altitudeM[i] - altitudeM[from] > COASTING_GRADE * metres;
    if (!level && 1000 * metres < COASTING_MPS * ms) continue;

    while (from < i && !carried(from + 1)) from++;
    while (from > 0 && carried(from)) from--;
    while (i + 1 < length && carried(i + 1)) i++;
    for (let k = from + 1; k < i; k++) dropped.push(k);
    link[i] = LINK.broken;
    from = i;
    metres = 0;
  }
  dropFixes(fixes, dropped);
  dropFixes(fixes, findStrays(fixes));
}
