import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { COLOR_MODES, type ColorMode } from '@/core/library/preferences';
import { useAccess, useColorMode } from '@/state/entitlement';
import { setPreferences } from '@/state/preferences';
import { Segmented } from '@/ui/Segmented';

const NAMES: Record<ColorMode, string> = {
  plain: 'Plain',
  slope: 'Slope',
  elevation: 'Elevation',
  pace: 'Pace',
};

/** Sets the one colour mode that every map shares. A locked mode opens the paywall. */
export function ColorModePicker() {
  const { colorModes } = useAccess();
  const options = COLOR_MODES.map((value) => ({
    value,
    label: NAMES[value],
    ...(!colorModes.includes(value) && { icon: Lock, spoken: `${NAMES[value]}, needs Pro` }),
  }));
  const choose = (colorMode: ColorMode) => {
    // Saved even when locked, so that it is showing when the user comes back as a subscriber.
    setPreferences({ colorMode });
    if (!colorModes.includes(colorMode)) router.push('/paywall');
  };
  return <Segmented label="Colour" options={options} value={useColorMode()} onChange={choose} />;
}
