import fc from 'fast-check';
import { PointsBuilder } from '../src/core/route/points';
import { START } from './routes';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const rarely = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 25 }, { arbitrary: rare, weight: 1 });
const wild = fc.oneof(fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e300), fc.double());
/** Null keeps the value that the walk has reached. */
const fault = rarely(fc.constant(null), wild);

const step = fc.record({
  ms: rarely(fc.constantFrom(1000, 1000, 1000, 5000, 0, 7), fc.integer({ min: -1e8, max: 1e8 })),
  north: rarely(between(-3, 9), between(-3000, 3000)),
  east: rarely(between(-3, 9), between(-3000, 3000)),
  up: rarely(between(-1, 1), between(-100, 100)),
  times: rarely(fc.integer({ min: 1, max: 20 }), fc.constant(200)),
  pause: rarely(fc.constant(false), fc.constant(true)),
  faults: fc.tuple(fault, fault, fault, fault, fault, fault),
});

const place = fc.record({
  lat: fc.oneof(between(-90, 90), fc.constantFrom(0, 89.999, -90)),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(0, 179.999, -180)),
});

/** A wander anywhere on earth, with every kind of fault that a recording can have. */
export const anyPoints = fc
  .tuple(place, fc.array(step, { maxLength: 40, size: 'max' }))
  .map(([from, steps]) => {
    const builder = new PointsBuilder();
    let [time, lat, lon, altitudeM] = [START, from.lat, from.lon, 100];
    for (const { ms, north, east, up, times, pause, faults } of steps) {
      if (pause) builder.pause();
      for (let k = 0; k < times; k++) {
        [time, lat, lon, altitudeM] = [
          time + ms,
          lat + north / 1e5,
          lon + east / 1e5,
          altitudeM + up,
        ];
        builder.add(...[time, lat, lon, altitudeM, 5, 5].map((value, i) => faults[i] ?? value));
      }
    }
    return builder.build();
  });
