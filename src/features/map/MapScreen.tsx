import { Page } from '@/ui/Page';

export function MapScreen() {
  return <Page title="Map">{null}</Page>;
}
