import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { basemapStyle } from '@/core/basemap/style';

const style = basemapStyle();

/** Null until the map's files are ready. The same object until a street map comes or goes. */
export function useBasemapStyle(): StyleSpecification | null {
  return style;
}

/** The credit that must be shown wherever the map is; null where its data needs none. */
export function useMapCredit(): string | null {
  return null;
}
