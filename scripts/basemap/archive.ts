import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';
import type { Bounds } from '@/core/geo/position';

export interface Tile {
  z: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

const HEADER_BYTES = 127;
/** Readers expect the root directory in the first 16 kB, so entries go in leaves of this many. */
const LEAF_ENTRIES = 2048;

const compress = (bytes: Uint8Array | string) => gzipSync(bytes, { level: 9 });

/** Writes vector tiles as PMTiles version 3, which the `pmtiles` package can only read. */
export function writeArchive(tiles: Tile[], bounds: Bounds, metadata: object): Buffer {
  const { entries, contents } = packTiles(tiles);
  const leaves: Buffer[] = [];
  const root: Entry[] = [];
  for (let first = 0, offset = 0; first < entries.length; first += LEAF_ENTRIES) {
    const leaf = writeDirectory(entries.slice(first, first + LEAF_ENTRIES));
    root.push({ tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  const sections = [
    writeDirectory(root),
    compress(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(contents),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  const extents = sections.flatMap(({ length }, i) => [
    sections.slice(0, i).reduce((offset, before) => offset + before.length, HEADER_BYTES),
    length,
  ]);
  [...extents, tiles.length, entries.length, contents.length].forEach((value, i) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * i),
  );
  const zooms = [...new Set(tiles.map(({ z }) => z))];
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  const clustered = 1;
  header.set([clustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom], 96);
  const writeDegrees = (degrees: number, at: number) =>
    header.writeInt32LE(Math.round(degrees * 1e7), at);
  bounds.forEach((degrees, i) => writeDegrees(degrees, 102 + 4 * i));
  header[118] = minZoom;
  writeDegrees((bounds[0] + bounds[2]) / 2, 119);
  writeDegrees((bounds[1] + bounds[3]) / 2, 123);
  return Buffer.concat([header, ...sections]);
}

/** Stores tiles that are alike, such as the open sea's, once. */
function packTiles(tiles: Tile[]) {
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const offsets = new Map<string, number>();
  let end = 0;
  const ordered = tiles
    .map(({ z, x, y, bytes }) => ({ tileId: zxyToTileId(z, x, y), bytes }))
    .sort((a, b) => a.tileId - b.tileId);
  for (const { tileId, bytes } of ordered) {
    const content = compress(bytes);
    const key = content.toString('latin1');
    const offset = offsets.get(key) ?? end;
    if (offset === end) {
      offsets.set(key, offset);
      contents.push(content);
      end += content.length;
    }
    const last = entries.at(-1);
    if (last?.offset === offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, offset, length: content.length, runLength: 1 });
  }
  return { entries, contents };
}

function writeDirectory(entries: Entry[]): Buffer {
  const numbers = [
    entries.length,
    ...entries.map(({ tileId }, i) => tileId - (entries[i - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, i) =>
      i > 0 && offset === entries[i - 1].offset + entries[i - 1].length ? 0 : offset + 1,
    ),
  ];
  const writer = new PbfWriter();
  for (const value of numbers) writer.writeVarint(value);
  return compress(writer.finish());
}
