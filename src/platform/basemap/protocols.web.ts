import type { AddProtocolAction } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

const archives = new Protocol();

/** Teaches maplibre-gl the addresses that the style uses. Call it before the first map. */
export function registerProtocols(addProtocol: (name: string, load: AddProtocolAction) => void) {
  addProtocol('pmtiles', archives.tile);
}
