import type { Position } from '../geo/position';

type Coordinate = [degrees: unknown, hemisphere?: unknown];

/** EXIF gives unsigned degrees. Cameras without a fix write 0, 0. */
export function exifPosition(latitude: Coordinate, longitude: Coordinate): Position | null {
  const [lat, lon] = [latitude, longitude].map(([degrees, hemisphere]) => {
    if (typeof degrees !== 'number') return NaN;
    return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
  });
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon) ? { lat, lon } : null;
}

/** Takes EXIF's local `YYYY:MM:DD HH:MM:SS` as UTC, which is enough to choose between workouts. */
export function exifTime(text: unknown): number | null {
  return Date.parse(`${String(text).replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T')}Z`) || null;
}
