import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

/** Has the screen reader speak `text`. VoiceOver cuts off an announcement unless the next is queued. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showSuccessToast(text: string): void {
  playSuccessHaptic();
  announceText(text);
  Toast.show({ type: 'success', text1: text, visibilityTime: SUCCESS_DURATION_MS });
}

export function showErrorToast(text: string): void {
  announceText(text);
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_DURATION_MS });
}
