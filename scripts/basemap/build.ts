import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WORLD_MAX_ZOOM } from '@/core/basemap/world-layers';
import { writeArchive, type Tile } from './archive';
import { writeGlyphs } from './glyphs';
import { readNaturalEarth, type RankedFeature } from './natural-earth';
import { smooth } from './smooth';
import { cutTiles } from './tiles';

const ARCHIVO = 'node_modules/@expo-google-fonts/archivo/500Medium/Archivo_500Medium.ttf';

/** The last level is stretched down to the street, so it keeps about 100 m of detail. */
const CLOSE_UP = { extent: 8192, tolerance: 3 };
const OVERVIEW = { extent: 2048, tolerance: 2 };

function tilesAt(zoom: number, layers: Map<string, RankedFeature[]>): Tile[] {
  const last = zoom === WORLD_MAX_ZOOM;
  const select = (features: RankedFeature[]) =>
    last
      ? features.map((feature) => ({ ...feature, geometry: smooth(feature.geometry) }))
      : features.filter(({ minZoom }) => minZoom <= zoom);
  const selected = Object.fromEntries([...layers].map(([name, all]) => [name, select(all)]));
  return cutTiles(selected, zoom, last ? CLOSE_UP : OVERVIEW);
}

function save(name: string, bytes: Uint8Array): void {
  writeFileSync(join('assets/basemap', name), bytes);
  console.log(`${name}: ${(bytes.length / 1e6).toFixed(1)} MB`);
}

async function build(sources: string): Promise<void> {
  save('glyphs.pbf', writeGlyphs([ARCHIVO, join(sources, 'NotoSans-Regular.ttf')]));

  const layers = await readNaturalEarth(sources);
  const zooms = Array.from({ length: WORLD_MAX_ZOOM + 1 }, (_, zoom) => zoom);
  const tiles = zooms.flatMap((zoom) => tilesAt(zoom, layers));
  const metadata = {
    name: 'World',
    description: 'Made with Natural Earth',
    vector_layers: [...layers.keys()].map((id) => ({ id, fields: {} })),
  };
  save('world.pmtiles', writeArchive(tiles, [-180, -85.051129, 180, 85.051129], metadata));
}

if (process.argv.length === 3) {
  void build(process.argv[2]);
} else {
  console.error('Usage: npm run basemap -- FOLDER (docs/maps.md lists what the folder holds)');
  process.exitCode = 2;
}
