import { Page } from '@/ui/Page';

export function WorkoutsScreen() {
  return <Page title="Workouts">{null}</Page>;
}
