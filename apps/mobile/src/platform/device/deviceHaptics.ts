import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from '../haptics';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playFeedback(event) {
    FEEDBACK_BY_EVENT[event]().catch(console.warn);
  },
};
