import type { MeasuredRoute } from '../route/measured-route';
import { interpolate } from '../route/series';
import { LIMITS } from '../workout/limits';
import type { Sport } from '../workout/sport';
import type { BestEffort } from '../workout/summary';
import { odometerOf } from './odometer';

const EFFORTS_M: Partial<Record<Sport, number[]>> = {
  running: [1000, 1609.344, 5000, 10_000, 21_097.5, 42_195],
  cycling: [10_000, 20_000, 40_000, 100_000],
};

/** By the clock, as in a race: a stop within an effort counts. `workoutM` is the workout's total. */
export function bestEfforts(route: MeasuredRoute, sport: Sport, workoutM: number): BestEffort[] {
  const distances = EFFORTS_M[sport];
  if (!distances) return [];
  const { averageMps, topMps } = LIMITS[sport];
  const along = odometerOf(route, workoutM);
  let uncountedM = 0;
  for (let i = 1; i < route.length; i++) {
    // Ground covered at an impossible speed counts for nothing.
    if (route.speedMps[i] > topMps) uncountedM = along[i] - along[i - 1];
    along[i] = Math.max(along[i - 1], along[i] - uncountedM);
  }
  return distances
    .filter((distanceM) => distanceM <= along[route.length - 1])
    .map((distanceM) => ({ distanceM, seconds: shortestTime(along, route.time, distanceM) / 1000 }))
    .filter(({ distanceM, seconds }) => distanceM / seconds <= averageMps);
}

/** Speed is constant between fixes, so the best stretch starts or ends on one. */
export function shortestTime(along: Float64Array, time: Float64Array, metres: number): number {
  const { length } = along;
  let best = Infinity;
  let first = 0;
  for (let last = 1; last < length; last++) {
    const startM = along[last] - metres;
    if (startM < 0) continue;
    for (; along[first] <= startM; first++) {
      if (time[last - 1] - time[first] >= best) continue;
      best = Math.min(best, interpolate(along, time, last, along[first] + metres) - time[first]);
    }
    if (time[last] - time[first] >= best) continue;
    best = Math.min(best, time[last] - interpolate(along, time, first, startM));
  }
  return best;
}
