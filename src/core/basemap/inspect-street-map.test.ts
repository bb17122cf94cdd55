import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hasRealData, realData } from '../../../test/real-data';
import { streetMapFile } from '../../../test/street-map';
import { inspectStreetMap } from './inspect-street-map';

const fileOf = (bytes, path = 'maps/Home town.pmtiles') => ({
  path,
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

const good = streetMapFile();

function altered(change) {
  const copy = Buffer.from(good);
  change(copy);
  return copy;
}

it('describes a street map, and knows a copy under another name', async () => {
  const map = await inspectStreetMap(fileOf(good));
  expect(map).toMatchObject({
    name: 'Home town',
    bytes: good.length,
    schema: 'protomaps-4',
    bounds: [4.981, 44.981, 5.021, 45.021],
    fillsBounds: true,
    minZoom: 0,
    maxZoom: 14,
  });
  expect(map.id).toMatch(/^[a-z0-9-]+$/);
  expect((await inspectStreetMap(fileOf(good, 'copy'))).id).toBe(map.id);
});

it('notices bounds that are far larger than the map', async () => {
  const world = altered((file) =>
    [-180, -85, 180, 85].forEach((side, i) => file.writeInt32LE(side * 1e7, 102 + 4 * i)),
  );
  expect((await inspectStreetMap(fileOf(world))).fillsBounds).toBe(false);
});

it('reads only a few kilobytes of a huge file', async () => {
  let bytesRead = 0;
  const read = async (offset, length) => {
    bytesRead += length;
    return good.subarray(offset, offset + length);
  };
  await inspectStreetMap({ path: 'big.pmtiles', size: 5e8, read });
  expect(bytesRead).toBeLessThan(20_000);
});

/** A root directory that claims 2^35 entries. */
function withEndlessDirectory() {
  const directory = gzipSync(Buffer.from([0x80, 0x80, 0x80, 0x80, 0x80, 0x01]));
  return altered((file) => {
    directory.copy(file, 127);
    file.writeBigUInt64LE(BigInt(directory.length), 16);
  });
}

it.each([
  ['an empty file', Buffer.alloc(0), /empty/],
  ['a GPX file', Buffer.from('<?xml version="1.0"?><gpx/>'), /not a PMTiles file/],
  ['MBTiles', Buffer.from('SQLite format 3\0'), /pmtiles convert/],
  ['version 2', Buffer.from('PM\x02\0\0\0\0\0\0\0'), /version 3/],
  ['version 4', altered((file) => (file[7] = 4)), /version 3/],
  ['raster tiles', altered((file) => (file[99] = 2)), /raster/],
  ['MapLibre tiles', altered((file) => (file[99] = 6)), /not Mapbox Vector Tiles/],
  ['Brotli', altered((file) => (file[98] = 3)), /other than gzip/],
  ['half a header', good.subarray(0, 60), /cut short/],
  ['a missing last byte', good.subarray(0, -1), /cut short/],
  [
    'a download whose end never came',
    altered((file) => file.fill(0, file.length - 900)),
    /damaged/,
  ],
  ['a directory without end', withEndlessDirectory(), /damaged/],
  ['no bounds', altered((file) => file.fill(0, 102, 118)), /which area/],
  ['no street level', streetMapFile({ maxZoom: 8 }), /stops at zoom 8/],
  ['another schema', streetMapFile({ roadFields: { highway: 'String' } }), /neither/],
])('refuses %s with the reason', async (_, bytes, reason) => {
  await expect(inspectStreetMap(fileOf(bytes))).rejects.toThrow(reason);
});

it('accepts a corrupted file or gives a reason, whichever bytes changed', async () => {
  const changes = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(changes, async (bytes) => {
    const file = altered((copy) => bytes.forEach(([at, value]) => (copy[at] = value)));
    const outcome = await inspectStreetMap(fileOf(file)).then(
      ({ schema }) => schema,
      ({ message }) => message,
    );
    expect(outcome).toMatch(/^(protomaps-4|Its? .*\.)$/);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

describe.skipIf(!hasRealData)('real extracts', () => {
  it.each([
    ['perth-protomaps-v4', 'protomaps-4'],
    ['wedel-protomaps-v3', 'protomaps-3'],
    ['wedel-openmaptiles', 'openmaptiles'],
  ])('%s is %s', async (name, schema) => {
    const bytes = readFileSync(realData('street-maps', `${name}.pmtiles`));
    expect(await inspectStreetMap(fileOf(bytes))).toMatchObject({ schema, fillsBounds: true });
  });
});
