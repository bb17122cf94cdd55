import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';

// Web Mercator on the unit square: x grows eastwards from 180° W, y southwards from 85° N.

const MAX_LATITUDE = 85.051129;

/** MapLibre's world is this many points wide at zoom 0. */
export const WORLD_POINTS = 512;

export function mercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

export function mercatorY(lat: number): number {
  const sin = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI);
}

export function longitudeOf(x: number): number {
  return (x - 0.5) * 360;
}

export function latitudeOf(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Ground metres across the whole unit square at this latitude's scale. */
export function metresPerUnit(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
}
