import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../core';

const EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // A device without a vibrator rejects, which must not affect the action.
    EFFECTS[kind]().catch(() => undefined);
  },
};
