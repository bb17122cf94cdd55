import { DamagedStream, type Inflater } from '@/core/formats/archive/inflate';
import { KB } from '@/core/formats/limits';

/** Each piece expands all at once, and a bomb's a thousandfold. */
const PIECE_BYTES = 64 * KB;

/** Several times as fast as JavaScript's, but it may drop some good bytes just before damage. */
export const inflateNatively: Inflater = async function* (chunks, compression) {
  const { readable, writable } = new DecompressionStream(compression);
  const writer = writable.getWriter();
  const reader = readable.getReader();
  let readFailure: { error: unknown } | undefined;

  async function* source() {
    try {
      yield* chunks;
    } catch (error) {
      readFailure = { error };
      await writer.abort();
    }
  }
  async function feed() {
    for await (const chunk of source()) {
      for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
        await writer.write(chunk.subarray(at, at + PIECE_BYTES) as Uint8Array<ArrayBuffer>);
      }
    }
    await writer.close();
  }
  // Whatever stops the writing fails the reading too, and is dealt with there.
  feed().catch(() => {});

  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } catch (cause) {
    throw readFailure ? readFailure.error : new DamagedStream('Damaged data.', { cause });
  } finally {
    reader.cancel().catch(() => {});
  }
};
