import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Confirms a meaningful action. A device without haptics does nothing. */
export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
