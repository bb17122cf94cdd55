import { useEffect, useMemo, useState } from 'react';
import { achievementFeatures, visitedFeatures } from '@/core/heat/explorer';
import { WHOLE_ROUTES } from '@/core/heat/heat-counter';
import type { Scene } from '@/core/heat/scene';
import { stopsAfter } from '@/core/heat/timeline';
import { NOTHING } from '@/platform/map-view/overlay';
import type { MapSource } from '@/platform/map-view/types';
import { useImport } from '@/state/importing';
import { useMap } from '@/state/map';
import {
  drawSurroundings,
  isCurrent,
  emptyPictureUrl,
  useHeat,
  wantHeat,
  wantLatest,
} from '@/state/map-heat';
import { ACHIEVEMENT_LAYERS, heatLayer, VISITED_LAYERS } from './layers';
import { useExplorer } from './useExplorer';

/** Round ends and corners are costly to draw, and on a thinner line nobody sees them. */
const ROUNDED_FROM_WIDTH = 3;

/** The surroundings wait until the heat is on screen and the map has been left alone this long. */
const SURROUNDINGS_DELAY_MS = 600;

/** Keeps the heat up to date with the scene and the camera, and gives it to the map. */
export function useHeatSources(scene: Scene | null, active: boolean) {
  const { viewport, stop, motion } = useMap();
  const { picture, surroundings, latest } = useHeat();
  const importing = useImport((state) => state.progress !== null);
  const explorer = useExplorer();

  useEffect(() => {
    wantHeat(active && scene && viewport ? { scene, viewport } : null);
    return () => wantHeat(null);
  }, [active, scene, viewport]);

  const busy = !scene || !viewport || !isCurrent(picture, scene, viewport);
  const [drawnPicture, setDrawnPicture] = useState(picture);
  const atRest = active && !busy && !importing && picture === drawnPicture;
  useEffect(() => {
    if (!atRest) return;
    const timer = setTimeout(drawSurroundings, SURROUNDINGS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [atRest, viewport]);

  const latestStop = motion === 'still' ? null : stop;
  useEffect(() => wantLatest(latestStop), [latestStop]);

  const hiddenIds = useMemo(() => stopsAfter(stop), [stop]);
  const latestData = useMemo(() => (latest === null ? NOTHING : JSON.parse(latest)), [latest]);
  const { visits, exploration } = explorer ?? {};
  const visited = useMemo(() => (visits ? visitedFeatures(visits) : NOTHING), [visits]);
  const achieved = useMemo(
    () => (exploration ? achievementFeatures(exploration) : NOTHING),
    [exploration],
  );

  const empty = emptyPictureUrl();
  const drawn = picture?.scene;
  const rounded =
    !drawn || drawn.lineWidth >= ROUNDED_FROM_WIDTH || drawn.routes.length <= WHOLE_ROUTES;
  const sources: MapSource[] = [
    { id: 'visited', data: visited, layers: VISITED_LAYERS, hiddenIds: visits && hiddenIds },
    { id: 'achieved', data: achieved, layers: ACHIEVEMENT_LAYERS },
    {
      id: 'surroundings',
      data: surroundings ?? empty,
      layers: [heatLayer('surroundings', false)],
      hiddenIds,
    },
    { id: 'heat', data: picture?.url ?? empty, layers: [heatLayer('heat', rounded)], hiddenIds },
    { id: 'latest', data: latestData, layers: [heatLayer('latest', false)] },
  ];
  return { sources, busy, onDrawn: () => setDrawnPicture(picture) };
}
