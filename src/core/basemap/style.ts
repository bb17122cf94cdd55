import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { coverSource, streetLayers, streetSource } from './street-layers';
import type { StoredStreetMap } from './street-map';
import { WORLD, WORLD_LAYERS, WORLD_MAX_ZOOM } from './world-layers';

/** Where this platform's MapLibre finds the bundled files. */
export interface BundledAddresses {
  tiles: string;
  glyphs: string;
}

/**
 * Sources give `tiles` and never `url`. With `url`, MapLibre obeys the archive's own metadata,
 * which can send it to a server for the tiles.
 */
export function basemapStyle(
  bundled: BundledAddresses,
  streetMaps: StoredStreetMap[],
): StyleSpecification {
  return {
    version: 8,
    glyphs: bundled.glyphs,
    transition: { duration: 0, delay: 0 },
    sources: {
      [WORLD]: { type: 'vector', tiles: [bundled.tiles], maxzoom: WORLD_MAX_ZOOM },
      ...Object.fromEntries(streetMaps.flatMap(streetSources)),
    },
    layers: [...WORLD_LAYERS, ...streetLayers(streetMaps)],
  };
}

function streetSources(map: StoredStreetMap): [string, SourceSpecification][] {
  const { bounds, minZoom: minzoom, maxZoom: maxzoom } = map;
  const tiles: SourceSpecification = {
    type: 'vector',
    tiles: [map.tiles],
    bounds,
    minzoom,
    maxzoom,
  };
  const cover = coverSource(map);
  if (!cover) return [[streetSource(map), tiles]];

  const [west, south, east, north] = bounds;
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return [
    [streetSource(map), tiles],
    [cover, { type: 'geojson', data: { type: 'Polygon', coordinates: [corners] } }],
  ];
}
