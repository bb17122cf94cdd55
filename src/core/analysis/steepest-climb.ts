import { positionAt, type MeasuredRoute } from '../route/measured-route';
import { indexAt } from '../route/series';
import { LIMITS } from '../workout/limits';
import type { Sport } from '../workout/sport';
import type { Climb } from '../workout/summary';

const CLIMB_M = 200;
/** Anything gentler is level ground. */
const MIN_GRADE = 0.01;

/** The steepest 200 m of continuous altitude that was climbed at a human rate. */
export function steepestClimb(route: MeasuredRoute, sport: Sport): Climb | null {
  const { distanceM, altitudeM, movingS } = route;
  const { verticalMps, grade: maxGrade } = LIMITS[sport];
  let best = { grade: MIN_GRADE, first: 0, last: 0 };
  for (const [from, to] of route.altitudeSpans) {
    let first = from;
    for (let last = from + 1; last < to; last++) {
      while (distanceM[last] - distanceM[first + 1] >= CLIMB_M) first++;
      const run = distanceM[last] - distanceM[first];
      const rise = altitudeM[last] - altitudeM[first];
      if (run < CLIMB_M || rise <= best.grade * run || rise > maxGrade * run) continue;
      if (rise <= verticalMps * (movingS[last] - movingS[first]))
        best = { grade: rise / run, first, last };
    }
  }
  const { grade, first, last } = best;
  if (last === 0) return null;
  const middle = indexAt(distanceM, (distanceM[first] + distanceM[last]) / 2);
  return {
    pct: 100 * grade,
    gainM: altitudeM[last] - altitudeM[first],
    ...positionAt(route, middle),
  };
}
