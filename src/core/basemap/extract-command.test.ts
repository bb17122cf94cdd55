import { expect, it } from 'vitest';
import { extractCommand } from './extract-command';

const now = Date.UTC(2026, 0, 1, 12);
const boxOf = (bounds) => extractCommand(bounds, now).split('--bbox=')[1];

it('asks a recent build for the area, widened to tenths of a degree', () => {
  expect(extractCommand([7.12, 43.66, 7.41, 43.83], now)).toBe(
    'pmtiles extract https://build.protomaps.com/20251230.pmtiles streets.pmtiles --bbox=7,43.6,7.5,43.9',
  );
});

it('writes western longitudes as negative, however they were given', () => {
  expect(boxOf([237.48, 37.71, 237.62, 37.82])).toBe('-122.6,37.6,-122.3,37.9');
});

it('keeps to the larger side of the antimeridian', () => {
  expect(boxOf([179.52, -16.93, 180.1, -16.72])).toBe('179.4,-17,180,-16.6');
});
