import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../locales';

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

let visibleToast: ToastContent | undefined;

/** Shows a toast, replacing the current one. */
export function showToast(content: ToastContent): void {
  const needsAttention = content.action || content.secondaryAction || content.tone === 'error';
  visibleToast = content;
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    onHide() {
      if (visibleToast === content) visibleToast = undefined;
    },
    visibilityTime: content.durationMs ?? (needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS),
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

export function hideToast(): void {
  visibleToast = undefined;
  Toast.hide();
}

/** Presses the visible toast's Undo button, if it has one. */
export function pressToastUndo(): void {
  const actions = [visibleToast?.action, visibleToast?.secondaryAction];
  const undoAction = actions.find((action) => action?.label === i18n.t('undo'));
  if (!undoAction) return;
  hideToast();
  undoAction.onPress();
}
