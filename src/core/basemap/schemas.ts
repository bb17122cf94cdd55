import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Schema } from './street-map';

export interface Selection {
  'source-layer': string;
  filter: ExpressionSpecification;
}

/** Where a schema keeps each thing that the style draws. */
export interface Themes {
  /** Null where land is simply whatever is not water. */
  land: Selection | null;
  green: Selection[];
  water: Selection;
  streams: Selection;
  buildings: Selection;
  paths: Selection;
  minorRoads: Selection;
  majorRoads: Selection;
  railways: Selection;
  borders: Selection;
  roadNames: Selection;
  peaks: Selection;
  districts: Selection;
  towns: Selection;
  /** Lower for a more important town. */
  townRank: ExpressionSpecification;
}

const select = (layer: string, ...conditions: ExpressionSpecification[]): Selection => ({
  'source-layer': layer,
  filter: ['all', ...conditions],
});

function oneOf(key: string, ...values: (string | number)[]): ExpressionSpecification {
  return ['in', ['get', key], ['literal', values]];
}

const shape = (type: string): ExpressionSpecification => [
  'in',
  ['geometry-type'],
  ['literal', [type, `Multi${type}`]],
];
const [AREA, LINE] = [shape('Polygon'), shape('LineString')];

const GREEN = ['forest', 'wood', 'park', 'garden', 'cemetery', 'golf_course', 'scrub'];

/** Version 4 dropped the `pmap:` prefix and merged some layers into others. */
function protomaps(version: 3 | 4): Themes {
  const v3 = version === 3;
  const prefix = v3 ? 'pmap:' : '';
  const kind = (...kinds: string[]) => oneOf(`${prefix}kind`, ...kinds);
  const greenLayers = v3 ? ['landuse', 'natural'] : ['landuse'];
  return {
    land: select('earth', AREA),
    green: greenLayers.map((layer) => select(layer, AREA, kind(...GREEN))),
    water: select('water', AREA),
    streams: select(v3 ? 'physical_line' : 'water', LINE, kind('river', 'stream', 'canal')),
    buildings: select('buildings', AREA),
    paths: select('roads', kind('path'), [
      '!',
      oneOf(`${prefix}kind_detail`, 'sidewalk', 'crossing', 'corridor'),
    ]),
    minorRoads: select('roads', kind('minor_road', 'other')),
    majorRoads: select('roads', kind('highway', 'major_road', 'medium_road')),
    railways: select(v3 ? 'transit' : 'roads', LINE, kind('rail'), ['!', ['has', 'service']]),
    borders: select('boundaries', kind('country')),
    roadNames: select('roads', kind('major_road', 'medium_road', 'minor_road', 'path')),
    peaks: select(v3 ? 'physical_point' : 'pois', kind('peak')),
    districts: select('places', kind('neighbourhood', 'macrohood')),
    towns: select('places', kind('locality')),
    townRank: ['to-number', ['get', `${prefix}min_zoom`]],
  };
}

const MAJOR = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
const ways = (...classes: string[]) => select('transportation', LINE, oneOf('class', ...classes));

const OPEN_MAP_TILES: Themes = {
  land: null,
  green: [select('landcover', ['any', oneOf('class', 'wood'), oneOf('subclass', ...GREEN)])],
  water: select('water', AREA),
  streams: select('waterway', oneOf('class', 'river', 'stream', 'canal')),
  buildings: select('building', AREA),
  paths: ways('path', 'track'),
  minorRoads: ways('minor', 'service'),
  majorRoads: ways(...MAJOR),
  railways: select('transportation', LINE, oneOf('class', 'rail'), ['!', ['has', 'service']]),
  borders: select('boundary', oneOf('admin_level', 2), ['!', oneOf('maritime', 1)]),
  roadNames: select(
    'transportation_name',
    LINE,
    oneOf('class', ...MAJOR, 'minor', 'path', 'track'),
  ),
  peaks: select('mountain_peak', shape('Point')),
  districts: select('place', oneOf('class', 'suburb', 'quarter', 'neighbourhood', 'hamlet')),
  towns: select('place', oneOf('class', 'city', 'town', 'village')),
  townRank: ['match', ['get', 'class'], 'city', 5, 'town', 9, 12],
};

export const THEMES: Record<Schema, Themes> = {
  'protomaps-3': protomaps(3),
  'protomaps-4': protomaps(4),
  openmaptiles: OPEN_MAP_TILES,
};

/** Tells the schemas apart by the fields of their road layers. */
export function detectSchema(layers: { id: string; fields?: object }[]): Schema | null {
  const has = (layer: string, field: string) =>
    layers.some(({ id, fields = {} }) => id === layer && field in fields);
  if (has('transportation', 'class')) return 'openmaptiles';
  if (has('roads', 'pmap:kind')) return 'protomaps-3';
  if (has('roads', 'kind')) return 'protomaps-4';
  return null;
}
