import { runSteps } from '../run-steps';
import { LIMITS } from '../workout/limits';
import type { Sport } from '../workout/sport';
import { measureAltitude } from './altitude';
import { cleanPoints } from './clean';
import { LINK, type Fixes } from './fixes';
import type { MeasuredRoute } from './measured-route';
import { copyPoints, type Points } from './points';
import { segmentsOf } from './series';
import { measureDistance, measureMovingTime, measureSpeed } from './travel';
import { dropVehicleTravel } from './vehicle';

/** Null where cleaning leaves no line. */
export function measureRoute(points: Points, sport: Sport): MeasuredRoute | null {
  return runSteps(measureFixes(cleanPoints(copyPoints(points)), sport));
}

/** Takes over the fixes' memory. */
export function* measureFixes(fixes: Fixes, sport: Sport): Generator<void, MeasuredRoute | null> {
  dropVehicleTravel(fixes, sport);
  const { length, link, lon } = fixes;
  if (length < 2) return null;

  const segmentStarts = [0];
  for (let i = 1; i < length; i++) {
    if (link[i] === LINK.broken) segmentStarts.push(i);
    const turn = lon[i] - lon[i - 1];
    if (turn > 180 || turn < -180) lon[i] -= 360 * Math.round(turn / 360);
  }
  const segments = segmentsOf({ segmentStarts, length });
  const time = fixes.time.subarray(0, length);
  const distanceM = measureDistance(fixes, segments);
  yield;
  const movingS = measureMovingTime(fixes, distanceM);
  const speedMps = measureSpeed(fixes, distanceM, segments);
  yield;
  const heights = { length, time, distanceM, altitudeM: fixes.altitudeM };
  return {
    length,
    time,
    lat: fixes.lat.subarray(0, length),
    lon: lon.subarray(0, length),
    segmentStarts,
    distanceM,
    movingS,
    speedMps,
    recordedAltitudeM: fixes.altitudeM.subarray(0, length),
    deviceSpeedMps: fixes.deviceSpeedMps.subarray(0, length),
    ...(yield* measureAltitude(heights, segments, LIMITS[sport].grade)),
  };
}
