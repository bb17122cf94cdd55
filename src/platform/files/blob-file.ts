import type { PickedFile } from './types';

export function fileOfBlob(path: string, file: File): PickedFile {
  return {
    path,
    file,
    // The browser asks the disk and waits, which for thousands of files would freeze the page.
    get size() {
      return file.size;
    },
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
