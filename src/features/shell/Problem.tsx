import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

interface Props {
  message: string;
  cause?: string | null;
  /** The way on. */
  children: ReactNode;
}

/** Takes the place of a screen that cannot be shown. */
export function Problem({ message, cause, children }: Props) {
  return (
    <ScrollView
      role="alert"
      style={{ backgroundColor: useColors().ground }}
      contentContainerStyle={styles.centred}
    >
      <EmptyState icon={TriangleAlert} message={message}>
        {cause ? (
          <Text variant="caption" tone="muted" selectable style={styles.cause}>
            {cause}
          </Text>
        ) : null}
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  cause: { textAlign: 'center' },
});
