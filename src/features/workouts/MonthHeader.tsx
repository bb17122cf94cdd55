import { StyleSheet, View } from 'react-native';
import { quantityText } from '@/core/library/format';
import type { Group } from '@/core/library/groups';
import { totalsOf } from '@/core/statistics/totals';
import { useFormat } from '@/state/preferences';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

export function MonthHeader({ month }: { month: Group }) {
  const format = useFormat();
  const { distanceM } = totalsOf(month.workouts);
  return (
    <View style={styles.header}>
      <Section title={format.month(month.from)}>{null}</Section>
      <Text variant="label" tone="muted" style={styles.total}>
        {quantityText(format.distance(distanceM))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.l,
    paddingHorizontal: SPACE.l,
  },
  total: { paddingBottom: SPACE.s },
});
