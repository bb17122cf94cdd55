import type { MeasuredRoute } from '../route/measured-route';
import { interpolate } from '../route/series';
import { LIMITS } from '../workout/limits';
import type { Sport } from '../workout/sport';
import type { BestEffort } from '../workout/summary';

/** In ascending order. */
export const EFFORTS: Record<Sport, { distanceM: number; name: string }[]> = {
  running: [
    { distanceM: 1000, name: '1 km' },
    { distanceM: 1609.344, name: '1 mile' },
    { distanceM: 5000, name: '5 km' },
    { distanceM: 10_000, name: '10 km' },
    { distanceM: 21_097.5, name: 'Half marathon' },
    { distanceM: 42_195, name: 'Marathon' },
  ],
  cycling: [10, 20, 40, 100].map((km) => ({ distanceM: km * 1000, name: `${km} km` })),
  walking: [],
  hiking: [],
};

/** `scale` turns the route's metres into the workout's. */
export function bestEfforts(route: MeasuredRoute, sport: Sport, scale: number): BestEffort[] {
  const totalM = route.distanceM[route.length - 1] * scale;
  return EFFORTS[sport]
    .filter(({ distanceM }) => distanceM <= totalM)
    .map(({ distanceM }) => ({
      distanceM,
      seconds: shortestTime(route.distanceM, route.time, distanceM / scale) / 1000,
    }))
    .filter(
      ({ distanceM, seconds }) =>
        seconds < Infinity && distanceM / seconds <= LIMITS[sport].averageMps,
    );
}

/** Speed is constant between fixes, so the best stretch starts or ends on one. */
export function shortestTime(along: Float64Array, time: Float64Array, metres: number): number {
  let best = Infinity;
  let first = 0;
  for (let last = 1; last < along.length; last++) {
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
