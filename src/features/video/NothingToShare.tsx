import RouteOff from 'lucide-react-native/icons/route-off';
import { router } from 'expo-router';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export const NO_ROUTES = 'There are no routes on the map. Change its filters, or import workouts.';

export function NothingToShare({ title, message }: { title: string; message: string }) {
  return (
    <Page title={title} back>
      <EmptyState icon={RouteOff} message={message}>
        <Button label="Go to the map" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
