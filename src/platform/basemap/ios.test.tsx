import { Directory, File, Paths } from 'expo-file-system';
import { storageDirectory } from '../../../modules/route-heatmap';
import { shelf } from './index.ios';

const map = {
  id: 'a-1',
  name: 'Home',
  bytes: 5,
  schema: 'protomaps-4',
  bounds: [1, 2, 3, 4],
  minZoom: 0,
  maxZoom: 15,
};
const folders = () => new Directory(storageDirectory(), 'street-maps').list();

function picked() {
  const file = new File(Paths.cache, 'picked.pmtiles');
  file.write('tiles');
  return { uri: file.uri };
}

afterEach(() => shelf.clear());

it('keeps a copy in private storage, at an address that MapLibre reads from disk', async () => {
  const file = picked();
  await shelf.add(map, file);
  new File(file.uri).delete();

  const uri = `${storageDirectory()}street-maps/a-1/tiles.pmtiles`;
  expect(await shelf.list()).toEqual([{ ...map, tiles: `pmtiles://${uri}` }]);
  expect(new File(uri).textSync()).toBe('tiles');

  await shelf.remove(map.id);
  expect(folders()).toEqual([]);
});

it('leaves nothing behind when the copy fails', async () => {
  await expect(shelf.add(map, { uri: new File(Paths.cache, 'gone').uri })).rejects.toThrow();
  expect(folders()).toEqual([]);
});

it('clears away a copy that the app was killed in the middle of', async () => {
  await shelf.add(map, picked());
  new File(folders()[0], 'map.json').delete();
  expect(await shelf.list()).toEqual([]);
  expect(folders()).toEqual([]);
});
