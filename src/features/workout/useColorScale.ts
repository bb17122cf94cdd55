import { useMemo } from 'react';
import { createColorScale, type ColorScale } from '@/core/heat/colors';
import type { ColorMode } from '@/core/library/preferences';
import type { Workout } from '@/core/workout/workout';
import { usePreferences } from '@/state/preferences';

/** Spans this workout alone, so that its own high and low use every color. */
export function useColorScale({ type, distanceM, route }: Workout, mode: ColorMode): ColorScale {
  const palette = usePreferences((preferences) => preferences.palette);
  const colorBlindSlope = usePreferences((preferences) => preferences.colorBlindSlope);
  return useMemo(
    () => createColorScale([{ type, distanceM, route }], { mode, palette, colorBlindSlope }),
    [type, distanceM, route, mode, palette, colorBlindSlope],
  );
}
