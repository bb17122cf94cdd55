import { join } from 'node:path';
import type { Feature, Geometry } from 'geojson';
import { read } from 'shapefile';
import type { WorldLayer } from '@/core/basemap/world-layers';

type Row = Record<string, string | number>;

/** A feature and the zoom level from which tiles hold it. */
export type RankedFeature = Feature & { minZoom: number };

interface Dataset {
  layer: WorldLayer;
  file: string;
  encoding?: string;
  keep?(row: Row): boolean;
  minZoom(row: Row): number;
  properties?(row: Row): Row;
  geometry?(row: Row): Geometry;
}

// Natural Earth's zoom levels are for 256-point tiles, one more than MapLibre's for the same scale.
const suggested = (row: Row) => Number(row.min_zoom) - 1;
const PLACE_ZOOM_BY_RANK = [2, 2, 3, 4, 5, 5, 5, 6, 7, 7, 7];

const DATASETS: Dataset[] = [
  {
    layer: 'land',
    file: 'land',
    keep: (row) => row.featurecla !== 'Null island',
    minZoom: () => 0,
  },
  { layer: 'lakes', file: 'lakes', minZoom: suggested },
  { layer: 'urban', file: 'urban_areas', minZoom: (row) => Math.max(4, suggested(row)) },
  {
    layer: 'rivers',
    file: 'rivers_lake_centerlines',
    keep: (row) => row.featurecla !== 'Lake Centerline',
    minZoom: (row) => Math.max(3, suggested(row)),
  },
  {
    layer: 'borders',
    file: 'admin_0_boundary_lines_land',
    keep: (row) => !/limit|Unrecognized/.test(String(row.FEATURECLA)),
    minZoom: () => 0,
    properties: (row) => ({ settled: Number(String(row.FEATURECLA).startsWith('International')) }),
  },
  {
    layer: 'regions',
    file: 'admin_1_states_provinces_lines',
    keep: (row) => Number(row.min_zoom) <= 5,
    minZoom: () => 3,
  },
  {
    layer: 'roads',
    file: 'roads',
    keep: (row) => !String(row.type).startsWith('Ferry') && row.featurecla === 'Road',
    minZoom: (row) => Math.max(4, Math.min(7, Number(row.min_zoom))),
    properties: (row) => ({ major: Number(row.expressway === 1 || row.type === 'Major Highway') }),
  },
  {
    layer: 'countries',
    file: 'admin_0_countries',
    keep: (row) => row.TYPE !== 'Indeterminate' && row.TYPE !== 'Lease',
    // Late for the smallest, or the Vatican's name would push Rome's aside.
    minZoom: (row) => (Number(row.POP_EST) < 200_000 ? 5 : Math.round(Number(row.MIN_LABEL)) - 1),
    properties: (row) => ({ name: row.NAME, rank: row.LABELRANK }),
    geometry: (row) => ({ type: 'Point', coordinates: [Number(row.LABEL_X), Number(row.LABEL_Y)] }),
  },
  {
    layer: 'places',
    file: 'populated_places_simple',
    encoding: 'windows-1252',
    minZoom: (row) => PLACE_ZOOM_BY_RANK[Number(row.scalerank)],
    properties: (row) => ({
      // Letters that the file's encoding lacks were saved as question marks.
      name: String(row.name).includes('?') ? row.nameascii : row.name,
      rank: row.scalerank,
    }),
  },
];

/** Reads the 1:10 million shapefiles in `folder` into the world map's layers. */
export async function readNaturalEarth(folder: string): Promise<Map<string, RankedFeature[]>> {
  const layers = new Map<string, RankedFeature[]>();
  for (const { layer, file, encoding = 'utf-8', ...rules } of DATASETS) {
    const { features } = await read(join(folder, `ne_10m_${file}.shp`), undefined, { encoding });
    const ranked = features.flatMap((feature): RankedFeature[] => {
      const row = withoutPadding(feature.properties ?? {});
      if (!feature.geometry || rules.keep?.(row) === false) return [];
      const geometry = rules.geometry?.(row) ?? feature.geometry;
      const properties = rules.properties?.(row) ?? {};
      return [{ type: 'Feature', geometry, properties, minZoom: rules.minZoom(row) }];
    });
    layers.set(layer, [...(layers.get(layer) ?? []), ...ranked]);
  }
  return layers;
}

function withoutPadding(row: Row): Row {
  const unpad = (value: Row[string]) =>
    typeof value === 'string' ? value.replaceAll('\0', '').trim() : value;
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [key, unpad(value)]));
}
