import type { Feature, FeatureCollection, LineString } from 'geojson';
import { latitudeOf, longitudeOf } from '@/core/geo/mercator';
import type { TrackLine } from '@/core/heat/track';

/** One feature for each run of one colour, since a map's line cannot change colour along its way. */
export function colorRuns(
  lines: TrackLine[],
  colorOf: (value: number) => string,
): FeatureCollection {
  const features: Feature<LineString, { color: string }>[] = [];
  for (const { x, y, value } of lines) {
    const place = (i: number) => [longitudeOf(x[i]), latitudeOf(y[i])];
    let run: (typeof features)[number] | undefined;
    for (let i = 1; i < x.length; i++) {
      const color = colorOf(value[i]);
      if (run?.properties.color !== color) {
        run = {
          type: 'Feature',
          properties: { color },
          geometry: { type: 'LineString', coordinates: [place(i - 1)] },
        };
        features.push(run);
      }
      run.geometry.coordinates.push(place(i));
    }
  }
  return { type: 'FeatureCollection', features };
}
