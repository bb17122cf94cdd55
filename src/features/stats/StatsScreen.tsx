import { Page } from '@/ui/Page';

export function StatsScreen() {
  return <Page title="Stats">{null}</Page>;
}
