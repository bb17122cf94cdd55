import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { READING_WIDTH, SPACE, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, message, children }: Props) {
  return (
    <View style={styles.empty}>
      <Icon size={36} color={useColors().accent} />
      <Text style={styles.message}>{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.l, padding: SPACE.xl },
  message: { textAlign: 'center', maxWidth: READING_WIDTH },
});
