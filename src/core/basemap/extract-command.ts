import { wrapLongitude, type Bounds } from '../geo/position';

const MARGIN_DEGREES = 0.05;
/** Protomaps names each build by its day, and the latest may still be on its way. */
const BUILD_AGE_MS = 2 * 86_400_000;

/**
 * Cuts the area out of Protomaps' daily map of the planet. Their server can tell which area was
 * asked for, so it is widened to whole tenths of a degree.
 */
export function extractCommand([west, south, east, north]: Bounds, now: number): string {
  const middle = (west + east) / 2;
  const shift = wrapLongitude(middle) - middle;
  const down = (degrees: number) => Math.floor((degrees - MARGIN_DEGREES) * 10) / 10;
  const up = (degrees: number) => Math.ceil((degrees + MARGIN_DEGREES) * 10) / 10;
  const box = [
    Math.max(-180, down(west + shift)),
    Math.max(-85, down(south)),
    Math.min(180, up(east + shift)),
    Math.min(85, up(north)),
  ];
  const build = new Date(now - BUILD_AGE_MS).toISOString().slice(0, 10).replaceAll('-', '');
  return `pmtiles extract https://build.protomaps.com/${build}.pmtiles streets.pmtiles --bbox=${box.join()}`;
}
