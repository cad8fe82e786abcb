import type { MailAccount } from '@letterdone/core';
import { removeAlertCursor } from '../../store/mailAlerts';
import { backgroundLoops } from '../backgroundLoops';
import { clearFileCache } from '../device/fileStore';
import { queryClient } from '../api/queryClient';
import { ACCOUNTS_QUERY_KEY } from '../api/queryKeys';

/** Shows the new list at once, and refreshes what depends on it: mail, queued work and links. */
function applyAccountListChange(updateList: (accounts: MailAccount[]) => MailAccount[]): void {
  queryClient.setQueryData<MailAccount[]>(
    ACCOUNTS_QUERY_KEY,
    (accounts) => accounts && updateList(accounts),
  );
  void queryClient.invalidateQueries();
  for (const loop of backgroundLoops) void loop.requestRun();
}

/** Applies an account that the server has linked or changed. */
export function applySavedAccount(savedAccount: MailAccount): void {
  applyAccountListChange((accounts) =>
    accounts.some(({ id }) => id === savedAccount.id)
      ? accounts.map((account) => (account.id === savedAccount.id ? savedAccount : account))
      : [...accounts, savedAccount],
  );
}

export function applyRemovedAccount(accountId: string): void {
  // The removed account's mail must not stay readable in the device's caches.
  queryClient.removeQueries({ type: 'inactive' });
  void clearFileCache();
  removeAlertCursor(accountId);
  applyAccountListChange((accounts) => accounts.filter(({ id }) => id !== accountId));
}
