import { writeGpx } from '../../src/core/formats/writers/write-gpx';
import { recordingOf, routeOf } from '../../test/routes';

export function fileOf(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** A 5 km ride on the given day of May 2024. */
export function rideFile(day = 1) {
  const points = routeOf([{ metres: 5000, mps: 8 }], {
    start: Date.UTC(2024, 4, day, 8),
    bearing: day * 40,
  });
  return fileOf(
    `ride-${day}.gpx`,
    writeGpx(recordingOf(points, { sport: 'cycling', name: `Ride ${day}` })),
  );
}
