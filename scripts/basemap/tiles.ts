import { GeoJSONVT, type GeoJSONVTFeature, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import type { Tile } from './archive';

export type Layers = Record<string, Feature[]>;

export interface Detail {
  /** Grid steps across a tile. */
  extent: number;
  /** How far a simplified line may stray, in grid steps. */
  tolerance: number;
}

/** Cuts the layers into the tiles of one zoom level, leaving out the empty ones. */
export function cutTiles(layers: Layers, zoom: number, { extent, tolerance }: Detail): Tile[] {
  // One level more than is cut, since the last level is not simplified.
  const options = { maxZoom: zoom + 1, indexMaxZoom: 0, extent, tolerance, buffer: extent / 128 };
  const indexes = Object.entries(layers).map(
    ([name, features]) =>
      [name, new GeoJSONVT({ type: 'FeatureCollection', features }, options)] as const,
  );

  const descend = (z: number, x: number, y: number): Tile[] => {
    const present = indexes.flatMap(([name, index]) => {
      const tile = index.getTile(z, x, y);
      return tile ? [[name, tile] as const] : [];
    });
    if (present.length === 0) return [];
    if (z < zoom) {
      return [0, 1, 2, 3].flatMap((i) => descend(z + 1, 2 * x + (i & 1), 2 * y + (i >> 1)));
    }
    const drawn = present.filter(([, tile]) => tile.features.length > 0);
    const merged = Object.fromEntries(drawn.map(([name, tile]) => [name, mergeLines(tile)]));
    const bytes = fromGeojsonVt(merged, { version: 2, extent });
    return drawn.length > 0 ? [{ z, x, y, bytes }] : [];
  };
  return descend(0, 0, 0);
}

const LINE = 2;

/** Lines that look the same become one feature, which is smaller and quicker to style. */
function mergeLines(tile: GeoJSONVTTile): GeoJSONVTTile {
  const features = new Map<string | number, GeoJSONVTFeature>();
  tile.features.forEach((feature, i) => {
    const key = feature.type === LINE ? JSON.stringify(feature.tags) : i;
    const first = features.get(key);
    if (first?.type === LINE && feature.type === LINE) first.geometry.push(...feature.geometry);
    else features.set(key, feature);
  });
  return { ...tile, features: [...features.values()] };
}
