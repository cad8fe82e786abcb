import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'card';
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'error';
  /** A button such as Undo. Pressing it hides the toast. */
  action?: ToastAction;
  /** A second button, before `action`. */
  secondaryAction?: ToastAction;
  durationMs?: number;
}

/** Shows a toast, replacing the current one. */
export function showToast(content: ToastContent): void {
  const needsAttention = content.action || content.secondaryAction || content.tone === 'error';
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime: content.durationMs ?? (needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS),
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

export function hideToast(): void {
  Toast.hide();
}
