import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function showSuccessToast(text: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type: 'success', text1: text, visibilityTime: SUCCESS_DURATION_MS });
}

export function showErrorToast(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_DURATION_MS });
}
