import type { BackgroundLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

export const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** A line is a few points wide, so the default buffer of 128 would only draw much of it twice. */
export const SOURCE_OPTIONS = { buffer: 16, tolerance: 0.25 };

/** Dims the basemap from above, since a change of style would reload the whole map. */
export function dimmer(brightness: number): BackgroundLayerSpecification {
  return {
    id: 'dimmer',
    type: 'background',
    paint: { 'background-color': '#000', 'background-opacity': 1 - brightness },
  };
}

/** Sets the feature-state of only those ids that were hidden and are not, or the reverse. */
export function updateHidden(
  before: ReadonlySet<number> | undefined,
  after: ReadonlySet<number> | undefined,
  setState: (id: number, state: { hidden: boolean }) => void,
): void {
  if (before === after) return;
  for (const id of before ?? []) if (!after?.has(id)) setState(id, { hidden: false });
  for (const id of after ?? []) if (!before?.has(id)) setState(id, { hidden: true });
}
