import { prepareMapView } from '@/platform/map-view';
import { openBasemap } from '@/state/basemap';
import { prepareHeat } from '@/state/map-heat';

/** Call it at launch, before the library opens: the map's slow parts then start beside it. */
export function prepareMap(): void {
  prepareMapView();
  prepareHeat();
  // The first map tries again, and shows the failure.
  openBasemap().catch(() => {});
}
