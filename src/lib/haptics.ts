import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function confirmByTouch(): void {
  // A phone that can't vibrate has still done what was asked.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
