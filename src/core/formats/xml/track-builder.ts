import { PointsBuilder } from '../../route/points';
import { checkPointCount } from '../refusal';
import { readNumber, readTimestamp } from '../values';
import type { PointValues } from './read-track-xml';

/** Planners and clockless devices stamp their points from year 1, 1901 or 1970. */
const EARLIEST_REAL_TIME = Date.UTC(1980, 0);

/** Turns the text of points into columns, and notes the time that they span. */
export class TrackBuilder {
  readonly points = new PointsBuilder();
  start = NaN;
  end = NaN;
  /** Positions with no time are counted and not kept. */
  untimed = 0;

  /** Time, latitude, longitude, altitude, speed, horizontal and vertical accuracy. */
  add(values: PointValues): void {
    const time = readTimestamp(values[0]);
    const lat = readNumber(values[1]);
    const lon = readNumber(values[2]);
    const hasPosition = lat === lat && lon === lon;
    if (!(time > EARLIEST_REAL_TIME)) {
      if (hasPosition) this.untimed++;
      return;
    }
    this.start ||= time;
    this.end = time;
    if (!hasPosition) return;
    // Apple marks an unknown speed or altitude with a negative speed or vertical accuracy.
    const altitudeM = readNumber(values[6]) < 0 ? NaN : readNumber(values[3]);
    const speed = readNumber(values[4]);
    this.points.add(time, lat, lon, altitudeM, speed < 0 ? NaN : speed, readNumber(values[5]));
    checkPointCount(this.points.length);
  }

  get isPlan(): boolean {
    const { length } = this.points;
    return this.end === this.start ? length + this.untimed > 1 : this.untimed > 0 && length === 0;
  }
}
