/** Recorded positions as columns, in the order recorded. Unknown values are NaN, never 0. */
export interface Points {
  length: number;
  /** Epoch milliseconds. */
  time: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  altitudeM: Float32Array;
  speedMps: Float32Array;
  accuracyM: Float32Array;
  /** Ascending indexes of the points at which recording resumed after a pause. */
  resumes: number[];
}

export function allocatePoints(length: number): Points {
  // One allocation, which costs more than filling it.
  const buffer = new ArrayBuffer(36 * length);
  return {
    length,
    time: new Float64Array(buffer, 0, length),
    lat: new Float64Array(buffer, 8 * length, length),
    lon: new Float64Array(buffer, 16 * length, length),
    altitudeM: new Float32Array(buffer, 24 * length, length),
    speedMps: new Float32Array(buffer, 28 * length, length),
    accuracyM: new Float32Array(buffer, 32 * length, length),
    resumes: [],
  };
}

const COLUMNS = ['time', 'lat', 'lon', 'altitudeM', 'speedMps', 'accuracyM'] as const;

export function copyPoints(points: Points): Points {
  const copy = allocatePoints(points.length);
  for (const column of COLUMNS) copy[column].set(points[column].subarray(0, points.length));
  return { ...copy, resumes: [...points.resumes] };
}

/** A view of `[from, to)` that shares the columns' memory. */
export function slicePoints(points: Points, from: number, to: number): Points {
  return {
    length: to - from,
    time: points.time.subarray(from, to),
    lat: points.lat.subarray(from, to),
    lon: points.lon.subarray(from, to),
    altitudeM: points.altitudeM.subarray(from, to),
    speedMps: points.speedMps.subarray(from, to),
    accuracyM: points.accuracyM.subarray(from, to),
    resumes: points.resumes.filter((i) => i > from && i < to).map((i) => i - from),
  };
}

/** Collects points whose number is not known in advance. */
export class PointsBuilder {
  length = 0;
  private points = allocatePoints(1024);

  add(time: number, lat: number, lon: number, altitudeM = NaN, speedMps = NaN, accuracyM = NaN) {
    if (this.length === this.points.length) this.grow();
    const { points } = this;
    const i = this.length++;
    points.time[i] = time;
    points.lat[i] = lat;
    points.lon[i] = lon;
    points.altitudeM[i] = altitudeM;
    points.speedMps[i] = speedMps;
    points.accuracyM[i] = accuracyM;
  }

  /** Says that recording was paused between the last point and the next. */
  pause() {
    const { resumes } = this.points;
    if (resumes.at(-1) !== this.length) resumes.push(this.length);
  }

  build(): Points {
    return slicePoints(this.points, 0, this.length);
  }

  private grow() {
    const larger = allocatePoints(this.length * 2);
    for (const column of COLUMNS) larger[column].set(this.points[column]);
    larger.resumes = this.points.resumes;
    this.points = larger;
  }
}
