import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Past these a zip needs Zip64, which not every program reads.
const MAX_FILES = 65_000;
const MAX_BYTES = 4e9;
const TOO_LARGE = 'The library is too large for one backup, which holds 65,000 files and 4 GB.';

/** Writes files one after another, passing the zip's bytes on as they are made. */
export function createZipWriter(write: (bytes: Uint8Array) => void, pause: () => Promise<void>) {
  let [files, size] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    size += bytes.length;
    if (size > MAX_BYTES) throw new Error(TOO_LARGE);
    write(bytes);
  });

  async function add(file: ZipDeflate | ZipPassThrough, pieces: Iterable<string | Uint8Array>) {
    if (++files > MAX_FILES) throw new Error(TOO_LARGE);
    zip.add(file);
    for (const piece of pieces) {
      file.push(typeof piece === 'string' ? strToU8(piece) : piece);
      await pause();
    }
    file.push(new Uint8Array(0), true);
  }

  return {
    addText: (name: string, pieces: Iterable<string>) =>
      add(new ZipDeflate(name, { level: 1, mem: 4 }), pieces),
    addBytes: (name: string, pieces: Uint8Array[]) => add(new ZipPassThrough(name), pieces),
    end: () => zip.end(),
  };
}
