import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { onSessionEnd } from './auth/session-store';
import { feelSuccess } from './device/haptics';

interface ToastContent {
  type: 'success' | 'error';
  title: string;
  body?: string;
  onPress?: () => void;
}

export function showToast({ type, title, body = '', onPress }: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  Toast.show({
    type,
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showSuccess(title: string, body?: string): void {
  feelSuccess();
  showToast({ type: 'success', title, body });
}

onSessionEnd(() => Toast.hide());
