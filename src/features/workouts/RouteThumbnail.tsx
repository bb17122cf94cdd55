import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Workout } from '@/core/workout/workout';
import { useColors } from '@/ui/theme';

const SIZE = 48;

export function RouteThumbnail({ workout: { route } }: { workout: Workout }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surface }]}>
      {route ? (
        <Svg width={SIZE} height={SIZE} viewBox="-14 -14 128 128">
          <Path
            d={route.thumbnail}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <MapPinOff size={16} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
