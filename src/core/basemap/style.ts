import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

export function basemapStyle(): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#17141c' } }],
  };
}
