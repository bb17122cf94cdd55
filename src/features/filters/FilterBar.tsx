import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityChips } from './ActivityChips';
import { PeriodPicker } from './PeriodPicker';

/** The filters that Map, Workouts and Stats share, in one row unless the type is large. */
export function FilterBar({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.bar, style]}>
      <ActivityChips />
      <PeriodPicker />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
