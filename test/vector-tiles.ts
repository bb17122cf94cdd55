import { readFileSync } from 'node:fs';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { mercatorX, mercatorY } from '../src/core/geo/mercator';

export const WORLD_FILE = 'assets/basemap/world.pmtiles';

export function openArchive(path) {
  const bytes = readFileSync(path);
  const getBytes = async (at, length) => ({
    data: new Uint8Array(bytes.subarray(at, at + length)).buffer,
  });
  return new PMTiles({ getKey: () => path, getBytes });
}

export const tileOf = (lat, lon, zoom) => [
  zoom,
  ...[mercatorX(lon), mercatorY(lat)].map((unit) => Math.floor(unit * 2 ** zoom)),
];

/** Returns a function from a layer's name to its features in the tile. */
export async function readTile(archive, [z, x, y]) {
  const { layers } = new VectorTile(new PbfReader((await archive.getZxy(z, x, y)).data));
  return (name) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, i) => layers[name].feature(i));
}
