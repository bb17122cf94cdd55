import { openDB, type DBSchema } from 'idb';
import { FileSource } from 'pmtiles';
import type { StreetMap } from '@/core/basemap/street-map';
import { onceUnlessFailed } from '@/core/once';
import { serveArchive } from './protocols.web';
import type { StreetMapShelf } from './types';

// The browser keeps a stored blob on disk, and reads only the slices that are asked for.
interface Shelf extends DBSchema {
  maps: { key: string; value: { map: StreetMap; blob: Blob } };
}

const database = onceUnlessFailed(() =>
  openDB<Shelf>('route-heatmap-streets', 1, {
    upgrade: (created) => created.createObjectStore('maps', { keyPath: 'map.id' }),
  }),
);

export const shelf: StreetMapShelf = {
  async list() {
    const stored = await (await database()).getAll('maps');
    return stored.map(({ map, blob }) => ({
      ...map,
      tiles: serveArchive(new FileSource(new File([blob], map.id))),
    }));
  },
  async add(map, { file }) {
    try {
      await (await database()).put('maps', { map, blob: file as File });
    } catch (cause) {
      if ((cause as DOMException).name !== 'QuotaExceededError') throw cause;
      throw new Error('The browser has no room for it. Extract a smaller area.', { cause });
    }
  },
  remove: async (id) => (await database()).delete('maps', id),
  clear: async () => (await database()).clear('maps'),
};
