import type { Geometry, Position } from 'geojson';

/** The most that is cut from a corner, so that long straight stretches stay straight. */
const MAX_CUT_DEGREES = 0.012;

/** Rounds corners, since a map drawn for whole countries is all corners when seen close up. */
export function smooth(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'LineString':
      return { ...geometry, coordinates: smoothLine(geometry.coordinates) };
    case 'MultiLineString':
    case 'Polygon':
      return { ...geometry, coordinates: geometry.coordinates.map(smoothLine) };
    case 'MultiPolygon':
      return { ...geometry, coordinates: geometry.coordinates.map((p) => p.map(smoothLine)) };
    default:
      return geometry;
  }
}

const smoothLine = (line: Position[]) => cutCorners(cutCorners(line));

function cutCorners(line: Position[]): Position[] {
  return line.flatMap((point, i) => {
    // Shapes that are split at the antimeridian must still meet there.
    const fixed = i === 0 || i === line.length - 1 || Math.abs(point[0]) > 179.99;
    return fixed ? [point] : [towards(point, line[i - 1]), towards(point, line[i + 1])];
  });
}

function towards([x, y]: Position, [toX, toY]: Position): Position {
  const share = Math.min(0.25, MAX_CUT_DEGREES / Math.hypot(toX - x, toY - y));
  return [x + (toX - x) * share, y + (toY - y) * share];
}
