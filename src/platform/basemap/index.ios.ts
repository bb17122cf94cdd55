import type { Asset } from 'expo-asset';
import { glyphsAsset, worldAsset } from './bundled';
import type { LocateBundled } from './types';

export { shelf } from './shelf.ios';

/** In a release build the file is in the app's bundle and nothing is downloaded. */
async function fileUrl(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return localUri ?? uri;
}

export const locateBundled: LocateBundled = async () => ({
  tiles: `pmtiles://${await fileUrl(worldAsset())}`,
  // With no {range} in it, every request reads this one file and keeps the range that it wanted.
  glyphs: await fileUrl(glyphsAsset()),
});
