import { PointsBuilder, type Points } from '../../route/points';
import { checkPointCount } from '../refusal';
import type { HealthWorkout } from './workouts';

/** A workout's one route, from its route files or from the locations in the export itself. */
export function joinRoute(workout: HealthWorkout, parts: Points[]): Points {
  const route = new PointsBuilder();
  const resumes = [...workout.resumeTimes].sort((a, b) => b - a);

  function add(...point: Parameters<PointsBuilder['add']>) {
    const [time] = point;
    if (workout.isLeg && (time < workout.start || time > workout.end)) return;
    for (; resumes[resumes.length - 1] <= time; resumes.pop()) route.pause();
    route.add(...point);
    checkPointCount(route.length);
  }

  for (const location of workout.locations) {
    const [time, lat, lon, ...rest] = location.map((value) => value ?? NaN);
    add(time, lat, lon, rest[0], rest[1], rest[2]);
  }
  let coveredTo = -Infinity;
  for (const part of parts
    .filter(({ length }) => length > 0)
    .sort((a, b) => a.time[0] - b.time[0])) {
    const { time, lat, lon, altitudeM, speedMps, accuracyM } = part;
    for (let i = 0; i < part.length; i++) {
      // The same stretch is sometimes saved under two names.
      if (time[i] > coveredTo)
        add(time[i], lat[i], lon[i], altitudeM[i], speedMps[i], accuracyM[i]);
    }
    coveredTo = Math.max(coveredTo, time[part.length - 1]);
  }
  return route.build();
}
