import { StyleSheet, View } from 'react-native';
import { SLANT, useColors } from './theme';

/** `fraction` is null while the size of the job is unknown. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number | null }) {
  const colors = useColors();
  const percent = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.rule }]}
    >
      <View style={[styles.done, { width: `${percent ?? 0}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, ...SLANT }, done: { flex: 1 } });
