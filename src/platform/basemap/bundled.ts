import { Asset } from 'expo-asset';
import glyphs from '../../../assets/basemap/glyphs.pbf';
import world from '../../../assets/basemap/world.pmtiles';

export const worldAsset = () => Asset.fromModule(world);
export const glyphsAsset = () => Asset.fromModule(glyphs);
