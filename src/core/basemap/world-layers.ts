import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom } from './by-zoom';
import { MAP_COLORS as COLORS } from './colors';
import { CAPITALS, label } from './labels';

export const WORLD = 'world';
export const WORLD_MAX_ZOOM = 7;

export type WorldLayer =
  'land' | 'lakes' | 'urban' | 'rivers' | 'borders' | 'regions' | 'roads' | 'countries' | 'places';

const from = (layer: WorldLayer) => ({
  id: `${WORLD}-${layer}`,
  source: WORLD,
  'source-layer': layer,
});

const ifSet = <T extends number | string>(flag: string, yes: T, no: T): ExpressionSpecification => [
  'case',
  ['==', ['get', flag], 1],
  yes,
  no,
];
const byRank = (large: number, small: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['get', 'rank'],
  1,
  large,
  8,
  small,
];

// Everything is opaque, since blending is what costs most without a graphics card.
export const WORLD_LAYERS: LayerSpecification[] = [
  { id: 'sea', type: 'background', paint: { 'background-color': COLORS.water } },
  { ...from('land'), type: 'fill', paint: { 'fill-color': COLORS.land } },
  {
    ...from('urban'),
    type: 'fill',
    // The outline is kilometres out, so it fades away before streets would be expected.
    maxzoom: 13,
    paint: { 'fill-color': byZoom({ 9: COLORS.urban, 13: COLORS.land }), 'fill-antialias': false },
  },
  {
    ...from('rivers'),
    type: 'line',
    maxzoom: 14,
    paint: {
      'line-color': byZoom({ 11: COLORS.river, 14: COLORS.land }),
      'line-width': byZoom({ 3: 0.8, 8: 2, 13: 5 }),
    },
  },
  { ...from('lakes'), type: 'fill', paint: { 'fill-color': COLORS.water } },
  {
    ...from('regions'),
    type: 'line',
    maxzoom: 11,
    paint: { 'line-color': COLORS.region, 'line-width': 1, 'line-dasharray': [4, 2] },
  },
  {
    ...from('roads'),
    type: 'line',
    paint: {
      'line-color': byZoom({
        4: COLORS.urban,
        7: ifSet('major', COLORS.majorRoad, COLORS.minorRoad),
        11: ifSet('major', COLORS.majorRoad, COLORS.minorRoad),
        // Close up these roads lie beside the recorded ones, and must not compete with them.
        14: COLORS.building,
      }),
      'line-width': byZoom({ 4: 0.6, 8: ifSet('major', 1.2, 0.9), 14: ifSet('major', 3, 2) }),
    },
  },
  {
    ...from('borders'),
    type: 'line',
    paint: {
      'line-color': ifSet('settled', COLORS.border, COLORS.region),
      'line-width': byZoom({ 0: 0.5, 6: 1, 12: 1.5 }),
    },
  },
  {
    ...from('places'),
    minzoom: 3,
    maxzoom: 14,
    ...label(COLORS.label, {
      'text-size': byZoom({ 3: byRank(11, 10), 8: byRank(15, 11.5), 12: byRank(18, 14) }),
      'text-padding': 8,
      'symbol-sort-key': ['get', 'rank'],
    }),
  },
  {
    ...from('countries'),
    maxzoom: 6,
    ...label(COLORS.minorLabel, {
      ...CAPITALS,
      'text-size': byZoom({ 1: 9, 5: byRank(14, 10) }),
      'text-padding': 6,
      'symbol-sort-key': ['get', 'rank'],
    }),
  },
];
