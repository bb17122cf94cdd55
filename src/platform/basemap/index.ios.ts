import type { Asset } from 'expo-asset';
import type { BundledAddresses } from '@/core/basemap/style';
import { glyphsAsset, worldAsset } from './bundled';

/** In a release build the file is in the app's bundle and nothing is downloaded. */
async function fileUrl(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return localUri ?? uri;
}

export async function locateBundled(): Promise<BundledAddresses> {
  return {
    tiles: `pmtiles://${await fileUrl(worldAsset())}`,
    // With no {range} in it, every request reads this one file and keeps the range that it wanted.
    glyphs: await fileUrl(glyphsAsset()),
  };
}
