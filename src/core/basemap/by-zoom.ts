import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** A value that passes through the given one at each whole zoom level named. */
export function byZoom(
  stops: Record<number, number | string | ExpressionSpecification>,
): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...pairs];
}
