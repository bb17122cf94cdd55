export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
/** Within this many degrees the earth is flat to a millimetre, even at a pole. */
const FLAT_DEGREES = 0.02;

/** Great-circle distance. Takes plain numbers because it runs once per recorded point. */
export function distanceM(latA: number, lonA: number, latB: number, lonB: number): number {
  const north = latB - latA;
  const east = lonB - lonA;
  if (north * north + east * east < FLAT_DEGREES * FLAT_DEGREES) {
    const across = east * Math.cos((latA + latB) * (RADIANS_PER_DEGREE / 2));
    return METRES_PER_DEGREE * Math.sqrt(north * north + across * across);
  }
  const sinLat = Math.sin((north * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin((east * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(latA * RADIANS_PER_DEGREE) * Math.cos(latB * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
