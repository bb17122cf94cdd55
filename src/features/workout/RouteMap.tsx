import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { valueAt } from '@/core/analysis/profile';
import { buildTrack } from '@/core/heat/build-track';
import { fitCamera } from '@/core/heat/camera';
import { routeColorer } from '@/core/heat/colors';
import { decodeTrack, RANK_ZOOMS, rankAt } from '@/core/heat/track';
import type { MeasuredRoute } from '@/core/route/measured-route';
import type { RouteSummary } from '@/core/workout/summary';
import type { Workout } from '@/core/workout/workout';
import { Basemap } from '@/features/map/Basemap';
import type { MapMarker, MapSource } from '@/platform/map-view/types';
import { useColorMode } from '@/state/entitlement';
import { usePreferences } from '@/state/preferences';
import { DARK } from '@/ui/theme';
import type { Cursor } from './cursor';
import { colorRuns } from './route-lines';
import { useColorScale } from './useColorScale';

/** A lone route is drawn this much wider than the heat, and outlined by as much again. */
const EXTRA_WIDTH = 2;
/** Until the map reports its own. */
const USUAL_SIZE = { width: 340, height: 220 };
const LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

interface Props {
  workout: Workout;
  summary: RouteSummary;
  /** Null while it is being read. */
  route: MeasuredRoute | null;
  cursor: Cursor;
}

export function RouteMap({ workout, summary, route, cursor }: Props) {
  // The map leaves out runs of colour shorter than a pixel, so finer detail would draw as dashes.
  const [rank, setRank] = useState(() =>
    rankAt(fitCamera(summary.bounds, USUAL_SIZE, INSETS, Infinity).zoom),
  );
  const sources = useRouteSources(workout, route, RANK_ZOOMS[rank]);
  const { share } = useStore(cursor);
  // Loops end where they start, so the finish stands above its place and the start lies on it.
  const markers: MapMarker[] = [
    { id: 'start', position: summary.first, element: START },
    { id: 'finish', position: summary.last, element: FINISH, anchor: 'bottom' },
  ];
  if (route && share > 0) {
    const position = {
      lat: valueAt(route, route.lat, share),
      lon: valueAt(route, route.lon, share),
    };
    markers.push({ id: 'cursor', position, element: CURSOR });
  }
  return (
    <Basemap
      label="Map of this route"
      target={{ bounds: summary.bounds }}
      insets={INSETS}
      sources={sources}
      markers={markers}
      busy={!route}
      onViewportSettled={({ zoom }) => setRank(rankAt(zoom))}
    />
  );
}

function useRouteSources(workout: Workout, route: MeasuredRoute | null, zoom: number): MapSource[] {
  const scale = useColorScale(workout, useColorMode());
  const width = usePreferences((preferences) => preferences.lineWidth) + EXTRA_WIDTH;
  const track = useMemo(() => route && buildTrack(route), [route]);
  const data = useMemo(() => {
    const lines = track ? decodeTrack(track, { zoom, mode: scale.mode }) : [];
    return colorRuns(lines, zoom, routeColorer(scale, workout.type));
  }, [track, zoom, scale, workout.type]);
  return useMemo(
    () => [
      {
        id: 'route',
        data,
        layers: [
          {
            id: 'route-outline',
            type: 'line',
            layout: LAYOUT,
            paint: { 'line-color': DARK.ground, 'line-width': width + EXTRA_WIDTH },
          },
          {
            id: 'route',
            type: 'line',
            layout: LAYOUT,
            paint: { 'line-color': ['get', 'color'], 'line-width': width },
          },
        ],
      },
    ],
    [data, width],
  );
}

const FLAG_SIZE = 24;
const INSETS = { top: FLAG_SIZE / 2, right: 0, bottom: 0, left: 0 };

const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: DARK.ground,
    backgroundColor: DARK.text,
  },
  cursor: { borderWidth: 3, borderColor: DARK.text, backgroundColor: DARK.accent },
  // Brings the foot of the icon's pole to the middle of the marker.
  flag: { paddingLeft: (FLAG_SIZE * 2) / 3 },
});

const START = (
  <View accessible role="img" aria-label="Start" style={styles.dot}>
    <Play size={9} color={DARK.ground} fill={DARK.ground} />
  </View>
);
const FINISH = (
  <View accessible role="img" aria-label="Finish" style={styles.flag}>
    <Flag size={FLAG_SIZE} color={DARK.text} fill={DARK.text} />
  </View>
);
const CURSOR = (
  <View accessible role="img" aria-label="Profile position" style={[styles.dot, styles.cursor]} />
);
