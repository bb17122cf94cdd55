import type { SourceFile } from '@/core/importing/source-file';

export function fileOfBlob(path: string, blob: Blob): SourceFile {
  return {
    path,
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
