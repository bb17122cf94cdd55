import { positionAt, type MeasuredRoute } from '../route/measured-route';
import { LIMITS } from '../workout/limits';
import type { Sport } from '../workout/sport';
import type { Descent } from '../workout/summary';

const HELD_MS = 10_000;
const DESCENT_GRADE = -0.03;

/** The highest speed held for ten seconds down a slope of 3% or more. */
export function fastestDescent(route: MeasuredRoute, sport: Sport): Descent | null {
  const { time, distanceM, altitudeM } = route;
  let best = { mps: 0, middle: 0 };
  for (const [from, to] of route.altitudeSpans) {
    let first = from;
    for (let last = from + 1; last < to; last++) {
      while (time[last] - time[first + 1] >= HELD_MS) first++;
      const ms = time[last] - time[first];
      const run = distanceM[last] - distanceM[first];
      const mps = (1000 * run) / ms;
      if (ms < HELD_MS || mps <= best.mps || mps > LIMITS[sport].topMps) continue;
      if (altitudeM[last] - altitudeM[first] <= DESCENT_GRADE * run)
        best = { mps, middle: (first + last) >> 1 };
    }
  }
  return best.mps > 0 ? { mps: best.mps, ...positionAt(route, best.middle) } : null;
}
