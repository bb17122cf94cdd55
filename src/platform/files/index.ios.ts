import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { OnFilesDropped, PickedFile, PickFiles, PickFolder } from './types';

export type { PickedFile };

function picked(uri: string, path: string): PickedFile {
  const file = new File(uri);
  return {
    path,
    uri,
    size: file.size,
    // A handle per read, because an import may hold more files than iOS lets an app keep open.
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}

export const pickFiles: PickFiles = async ({ multiple }) => {
  // The picker already hands over a copy, and a second copy of a large export can fill the phone.
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name }) => picked(uri, name));
};

export const pickFolder: PickFolder | null = null;

export const onFilesDropped: OnFilesDropped = () => () => {};
