import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptic } from './types';

const PLAY: Record<Haptic, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function haptic(kind: Haptic): void {
  void PLAY[kind]();
}
