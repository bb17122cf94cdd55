import FunnelX from 'lucide-react-native/icons/funnel-x';
import Route from 'lucide-react-native/icons/route';
import { ImportButtons } from '@/features/importing/ImportButtons';
import { clearFilters } from '@/state/filters';
import { useLibrary } from '@/state/library';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

/** Says why the shared filters leave nothing: the library is empty, or has no match. */
export function NoWorkouts() {
  const empty = useLibrary(({ workouts }) => workouts.length === 0);
  return empty ? (
    <EmptyState
      icon={Route}
      message="No workouts with routes yet. Record an outdoor activity and it will appear here."
    >
      <ImportButtons />
    </EmptyState>
  ) : (
    <EmptyState icon={FunnelX} message="No workouts match these filters.">
      <Button kind="secondary" label="Clear filters" onPress={clearFilters} />
    </EmptyState>
  );
}
