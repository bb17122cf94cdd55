import { StyleSheet, View } from 'react-native';
import { totalsOf } from '@/core/statistics/totals';
import type { Workout } from '@/core/workout/workout';
import { useFormat } from '@/state/preferences';
import { Figure } from '@/ui/Figure';
import { SPACE } from '@/ui/theme';

export function TotalsBlock({ workouts }: { workouts: Workout[] }) {
  const format = useFormat();
  const { count, distanceM, durationS, energyKcal } = totalsOf(workouts);
  return (
    <View role="group" aria-label="Totals" style={styles.block}>
      <Figure
        label="Distance"
        variant="figureLarge"
        tone="accent"
        quantity={format.distance(distanceM)}
      />
      <View style={styles.others}>
        <Figure label="Workouts" quantity={{ value: format.count(count), unit: '' }} />
        <Figure label="Time" quantity={format.duration(durationS)} />
        <Figure label="Calories" quantity={format.energy(energyKcal)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.s, paddingTop: SPACE.m },
  others: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.s },
});
