import { useMemo } from 'react';
import { boxOf } from '@/core/heat/camera';
import type { Scene } from '@/core/heat/heat-engine';
import type { HeatRoute } from '@/core/heat/track-shelf';
import type { RouteSummary } from '@/core/workout/summary';
import type { Workout } from '@/core/workout/workout';
import { useLibrary } from '@/state/library';
import { useMapRoutes, useMapScale } from '@/state/map';
import { usePreferences } from '@/state/preferences';
import { usePrivacy } from '@/state/privacy';

// A track is stored together with its route's summary, so a new summary means a new track.
const heatRoutes = new WeakMap<RouteSummary, HeatRoute>();
let revisions = 0;

function heatRouteOf({ id, start, type, route }: Workout): HeatRoute[] {
  if (!route) return [];
  let known = heatRoutes.get(route);
  if (known?.sport !== type) {
    known = { id, start, sport: type, box: boxOf(route.bounds), revision: ++revisions };
    heatRoutes.set(route, known);
  }
  return [known];
}

/** What the heat shows, or null until the library and any privacy zones are known. */
export function useScene(): Scene | null {
  const loading = useLibrary((library) => library.status === 'loading');
  const workouts = useMapRoutes();
  const scale = useMapScale();
  const lineWidth = usePreferences((preferences) => preferences.lineWidth);
  const zonesOnMap = usePreferences((preferences) => preferences.zonesOnMap);
  const { privacy } = usePrivacy(zonesOnMap);
  const routes = useMemo(() => workouts.flatMap(heatRouteOf), [workouts]);
  const known = !loading && (!zonesOnMap || privacy !== null);
  return useMemo(
    () => (known ? { routes, scale, lineWidth, privacy } : null),
    [known, routes, scale, lineWidth, privacy],
  );
}
