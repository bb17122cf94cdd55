import type { MeasuredRoute } from '../route/measured-route';
import { indexAt, interpolate } from '../route/series';
import { odometerOf } from './odometer';

/** A last split shorter than this share of the others is left out, its pace being mostly noise. */
const SHORTEST_SHARE = 0.05;

export interface Split {
  distanceM: number;
  /** Without stops. */
  seconds: number;
  /** From its start to its end; null where either altitude is unknown. */
  riseM: number | null;
}

/** The route in pieces of `everyM`. `workoutM` is the workout's total. */
export function splitsOf(route: MeasuredRoute, everyM: number, workoutM: number): Split[] {
  const along = odometerOf(route, workoutM);
  const totalM = along[route.length - 1];
  const at = (values: ArrayLike<number>, metres: number) =>
    interpolate(along, values, indexAt(along, metres), metres);

  const splits: Split[] = [];
  for (let from = 0; totalM - from >= SHORTEST_SHARE * everyM; from += everyM) {
    const to = Math.min(totalM, from + everyM);
    const riseM = at(route.altitudeM, to) - at(route.altitudeM, from);
    splits.push({
      distanceM: to - from,
      seconds: at(route.movingS, to) - at(route.movingS, from),
      riseM: Number.isNaN(riseM) ? null : riseM,
    });
  }
  return splits;
}
