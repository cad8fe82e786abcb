import type { AlertCursor } from '../utils/mailAlerts';
import { createPreferenceStore } from './createPreferenceStore';

interface MailAlertState {
  /** By account id. An account has alerts on this device if it has a cursor. */
  cursors: Record<string, AlertCursor>;
}

export const useMailAlertStore = createPreferenceStore<MailAlertState>('mailAlerts', {
  cursors: {},
});

export function saveAlertCursor(accountId: string, cursor: AlertCursor): void {
  useMailAlertStore.setState(({ cursors }) => ({ cursors: { ...cursors, [accountId]: cursor } }));
}

export function removeAlertCursor(accountId: string): void {
  const { [accountId]: removedCursor, ...cursors } = useMailAlertStore.getState().cursors;
  useMailAlertStore.setState({ cursors });
}
