import type { BundledAddresses } from '@/core/basemap/style';
import { worldAsset } from './bundled';
import { hostedSource } from './hosted-source.web';
import { GLYPHS_ADDRESS, serveArchive } from './protocols.web';

export async function locateBundled(): Promise<BundledAddresses> {
  return { tiles: serveArchive(hostedSource('world', worldAsset().uri)), glyphs: GLYPHS_ADDRESS };
}
