import FunnelX from 'lucide-react-native/icons/funnel-x';
import Route from 'lucide-react-native/icons/route';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { clearFilters } from '@/state/filters';
import { useLibrary } from '@/state/library';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SPACE, useColors } from '@/ui/theme';

/** Says why the shared filters leave nothing: the library is opening, is empty, or has no match. */
export function NoWorkouts() {
  const { accent } = useColors();
  const loading = useLibrary(({ status }) => status === 'loading');
  const empty = useLibrary(({ workouts }) => workouts.length === 0);
  if (loading) {
    return (
      <ActivityIndicator aria-label="Opening your workouts" color={accent} style={styles.wait} />
    );
  }
  return empty ? (
    <EmptyState
      icon={Route}
      message="No workouts with routes yet. Record an outdoor activity and it will appear here."
    ></EmptyState>
  ) : (
    <EmptyState icon={FunnelX} message="No workouts match these filters.">
      <Button kind="secondary" label="Clear filters" onPress={clearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ wait: { padding: SPACE.xxl } });
