import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect } from 'react';
import { create } from 'zustand';
import { mapCredit, type StoredStreetMap } from '@/core/basemap/street-map';
import { basemapStyle } from '@/core/basemap/style';
import { locateBundled } from '@/platform/basemap';

const useBasemap = create<{ style: StyleSpecification | null; streetMaps: StoredStreetMap[] }>(
  () => ({ style: null, streetMaps: [] }),
);

let opened: Promise<void> | undefined;

async function open(): Promise<void> {
  useBasemap.setState({ style: basemapStyle(await locateBundled(), []) });
}

/** Null until the map's files are ready. The same object until a street map comes or goes. */
export function useBasemapStyle(): StyleSpecification | null {
  useEffect(() => void (opened ??= open()), []);
  return useBasemap(({ style }) => style);
}

/** The credit that must be shown wherever the map is; null where its data needs none. */
export function useMapCredit(): string | null {
  return useBasemap(({ streetMaps }) => mapCredit(streetMaps));
}
