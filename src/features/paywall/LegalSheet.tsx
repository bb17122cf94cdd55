import { Linking } from 'react-native';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const APPLE_TERMS = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

const TEXTS = {
  'Terms of Use': [
    'Pro is a subscription for one year. Apple charges your Apple Account when you confirm, and again each year, unless you cancel at least 24 hours before the year ends.',
    'Cancel under Settings › Manage Subscription. Pro then lasts until the end of the year that you paid for. Apple handles refunds.',
    'When Pro ends you lose nothing: every workout, favorite and setting stays.',
    'The app is licensed to you under Apple’s Standard End User License Agreement.',
  ],
  'Privacy Policy': [
    'The app collects nothing. It has no account, no analytics, no ads and no server.',
    'With your permission it reads workouts, routes, distance and active energy from Health, and keeps a copy on this iPhone only, outside iCloud backup. It never writes to Health.',
    'Something leaves the phone only when you share or export it yourself. Payment is between you and Apple; the app learns only whether you subscribe, and until when.',
    'Settings › Delete all data removes the copy, and so does deleting the app.',
  ],
};

export type LegalText = keyof typeof TEXTS;
export const LEGAL_TEXTS = Object.keys(TEXTS) as LegalText[];

export function LegalSheet({ title, onClose }: { title: LegalText; onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {TEXTS[title].map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {title === 'Terms of Use' && (
        <Button
          kind="secondary"
          role="link"
          label="Read it on apple.com"
          onPress={() => void Linking.openURL(APPLE_TERMS)}
        />
      )}
    </Sheet>
  );
}
