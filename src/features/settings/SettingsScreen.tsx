import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Shield from 'lucide-react-native/icons/shield';
import { HealthSection } from '@/features/health/HealthSection';
import { ProSection } from '@/features/paywall/ProSection';
import { StreetMapsSection } from '@/features/street-maps/StreetMapsSection';
import { Page } from '@/ui/Page';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useColors } from '@/ui/theme';
import { BackupRows } from './BackupRows';
import { Credits } from './Credits';
import { DeleteAllRow } from './DeleteAllRow';
import { LookSection } from './LookSection';
import { RemovedWorkouts } from './RemovedWorkouts';
import { StorageRows } from './StorageRows';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <LookSection />
      <ProSection />
      <HealthSection />
      <StreetMapsSection />
      <Section title="Your data">
        <StorageRows />
        <Row
          icon={Shield}
          label="Privacy zones"
          detail="Places that videos and posters hide"
          onPress={() => router.push('/privacy')}
        >
          <ChevronRight size={20} color={useColors().muted} />
        </Row>
        <RemovedWorkouts />
        <BackupRows />
        <DeleteAllRow />
      </Section>
      <Section title="About">
        <Credits />
      </Section>
    </Page>
  );
}
