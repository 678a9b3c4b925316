import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from './Haptics';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
};

export function createNativeHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // Feedback is decorative, so its failure must not interrupt the action that it accompanies.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}
