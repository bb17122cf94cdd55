import { RADIANS_PER_DEGREE } from '../geo/distance';
import { metresPerUnit } from '../geo/mercator';
import { indexAt, interpolate } from '../route/series';
import type { Random } from './random';
import type { Region } from './regions';

/** Metres east and north of a region's centre. */
export interface Spot {
  x: number;
  y: number;
}

export const apartM = (a: Spot, b: Spot) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const towards = (from: Spot, angle: number, metres: number): Spot => ({
  x: from.x + metres * Math.cos(angle),
  y: from.y + metres * Math.sin(angle),
});

export const partWay = (a: Spot, b: Spot, share: number): Spot => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

export function nearest<Item extends Spot>(items: Item[], to: Spot): Item {
  let [best, bestM] = [items[0], Infinity];
  for (const item of items) {
    const metres = apartM(item, to);
    if (metres < bestM) [best, bestM] = [item, metres];
  }
  return best;
}

export function metresPerDegree({ centre }: Region) {
  return { east: metresPerUnit(centre.lat) / 360, north: metresPerUnit(0) / 360 };
}

export interface Terrain {
  shore: Spot[];
  /** Negative at sea. */
  inlandM(x: number, y: number): number;
  altitudeM(x: number, y: number): number;
}

export function createTerrain(region: Region, random: Random): Terrain {
  const { east, north } = metresPerDegree(region);
  const shore = (region.shore ?? []).map(([lon, lat]) => ({
    x: (lon - region.centre.lon) * east,
    y: (lat - region.centre.lat) * north,
  }));
  const inlandM = shore.length > 0 ? distanceFrom(shore) : () => Infinity;
  const noise = createNoise(random);

  const altitudeM = (x: number, y: number) => {
    const inland = inlandM(x, y);
    if (inland < 0) return inland;
    // Where smooth noise crosses zero it makes long winding lines, which serve as valley floors.
    const valley = Math.abs(noise(x / 11_000, y / 11_000) + 0.25 * noise(y / 3700 + 9, x / 3700));
    const sideValley = Math.abs(noise((x + y) / 5200 + 21, (x - y) / 5200));
    const spurs = noise(x / 900 + 40, y / 900) + 0.4 * noise(y / 380, x / 380 + 13);
    const hills = valley * (0.75 + 0.8 * sideValley) + 0.05 * spurs * Math.min(1, 0.1 + 5 * valley);
    const fromTown = Math.sqrt(x * x + y * y);
    const ruggedness = (inland === Infinity ? 1 : inland / (inland + 5000)) * ramp(fromTown / 5500);
    const floorM = 0.012 * Math.min(inland, fromTown + 1000);
    return region.townAltitudeM + floorM + region.reliefM * ruggedness * Math.max(0, hills);
  };
  return { shore, inlandM, altitudeM };
}

const ramp = (t: number) => (t >= 1 ? 1 : t * t * (3 - 2 * t));

/** Measured square to the coast's general direction, along which it never turns back. */
function distanceFrom(shore: Spot[]) {
  const [first, last] = [shore[0], shore[shore.length - 1]];
  const angle = Math.atan2(last.y - first.y, last.x - first.x);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = shore.map(({ x, y }) => x * cos + y * sin);
  const across = shore.map(({ x, y }) => y * cos - x * sin);
  return (x: number, y: number) => {
    const u = x * cos + y * sin;
    return y * cos - x * sin - interpolate(along, across, indexAt(along, u), u);
  };
}

/** Gradient noise, within about ±1, with one hump to a unit. */
function createNoise(random: Random) {
  const SIZE = 64;
  const angles = Array.from({ length: SIZE * SIZE }, () => random() * 360 * RADIANS_PER_DEGREE);
  const [slopeX, slopeY] = [angles.map(Math.cos), angles.map(Math.sin)];
  const corner = (column: number, row: number, dx: number, dy: number) => {
    const i = (row & (SIZE - 1)) * SIZE + (column & (SIZE - 1));
    return slopeX[i] * dx + slopeY[i] * dy;
  };
  return (x: number, y: number) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const dx = x - column;
    const dy = y - row;
    const u = ramp(dx);
    const below = (1 - u) * corner(column, row, dx, dy) + u * corner(column + 1, row, dx - 1, dy);
    const above =
      (1 - u) * corner(column, row + 1, dx, dy - 1) +
      u * corner(column + 1, row + 1, dx - 1, dy - 1);
    return 1.5 * (below + (above - below) * ramp(dy));
  };
}
