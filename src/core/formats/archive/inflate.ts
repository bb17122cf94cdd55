import { Gunzip, Inflate } from 'fflate';
import { KB } from '../limits';

export type Chunks = AsyncIterable<Uint8Array>;
type Compression = 'gzip' | 'deflate-raw';

/** Throws `DamagedStream`, after yielding what came before the damage. */
export type Inflater = (chunks: Chunks, compression: Compression) => Chunks;

export class DamagedStream extends Error {}

/** Small enough for what it expands to to be one slice of the phone's time. */
const PIECE_BYTES = 8 * KB;

export const inflateInPieces: Inflater = async function* (chunks, compression) {
  const output: Uint8Array[] = [];
  const stream = new (compression === 'gzip' ? Gunzip : Inflate)(
    (bytes) => void output.push(bytes),
  );
  function* push(piece: Uint8Array, isLast: boolean) {
    let damage;
    try {
      stream.push(piece, isLast);
    } catch (cause) {
      damage = new DamagedStream('The compressed data is damaged.', { cause });
    }
    yield* output.splice(0).filter((bytes) => bytes.length > 0);
    if (damage) throw damage;
  }
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      yield* push(chunk.subarray(at, at + PIECE_BYTES), false);
    }
  }
  yield* push(new Uint8Array(0), true);
};
