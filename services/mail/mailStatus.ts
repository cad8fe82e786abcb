import type { MailAccount, MailStatus } from '@letterdone/core';
import { focusManager } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { i18n } from '../../locales';
import { useMailRevisionStore, useMailStatusStore } from '../../store/mailStatus';
import { pendingMailActions } from '../../store/pendingMailActions';
import { joinAccountNames } from '../../utils/people';
import { showToast } from '../../utils/toast';
import type { Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { mailActionLoop } from './mailActionQueue';
import { queryClient } from '../api/queryClient';
import { ACCOUNTS_QUERY_KEY, MAIL_QUERY_KEY } from '../api/queryKeys';

const POLL_INTERVAL_MS = 3000;
/** Changes come in bursts, such as a first sync, so the poll after a change follows sooner. */
const POLL_INTERVAL_AFTER_CHANGE_MS = 1000;

function reportFailedActions(failedActions: MailStatus['failedActions']): void {
  const { reportedFailureIds } = useMailStatusStore.getState();
  const newFailures = failedActions.filter(({ id }) => !reportedFailureIds.includes(id));
  if (newFailures.length === 0) return;
  useMailStatusStore.setState({ reportedFailureIds: failedActions.map(({ id }) => id) });
  const count = newFailures.reduce((sum, { messageCount }) => sum + messageCount, 0);
  showToast({
    tone: 'error',
    title: i18n.t('mail:actionFailed.title', { count }),
    message: i18n.t('mail:actionFailed.rolledBack'),
  });
}

function reportFailedAccounts(accountIds: string[]): void {
  const accounts = queryClient.getQueryData<MailAccount[]>(ACCOUNTS_QUERY_KEY) ?? [];
  const names = joinAccountNames(accounts, accountIds);
  if (names) showToast({ tone: 'error', title: i18n.t('mail:refreshFailed', { accounts: names }) });
}

/** Refetches the mail queries that a screen observes, and marks the others stale. */
async function refetchMailQueries(): Promise<void> {
  // Invalidation alone would reuse a query's first request, which may predate the change.
  await queryClient.cancelQueries({ queryKey: MAIL_QUERY_KEY });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: MAIL_QUERY_KEY }),
    queryClient.invalidateQueries({ queryKey: ACCOUNTS_QUERY_KEY }),
  ]);
}

/** Polls GET /status while the app is in the foreground. */
export const mailStatusLoop = createBackgroundLoop(async ({ backend, signal }) => {
  if (!focusManager.isFocused()) return;
  const queueBeforeRequest = pendingMailActions.useStore.getState().records;
  const { revision, unreadCounts, failedActions } = await backend.getMailStatus({ signal });
  const queue = pendingMailActions.useStore.getState().records;

  // Otherwise the counts may include an action that the screens would subtract a second time.
  const wasQueueIdle = queue === queueBeforeRequest && queue.size === 0;
  if (wasQueueIdle && !shallow(unreadCounts, useMailStatusStore.getState().unreadCounts)) {
    useMailStatusStore.setState({ unreadCounts });
  }
  reportFailedActions(failedActions);

  if (revision === useMailRevisionStore.getState().revision) return POLL_INTERVAL_MS;
  useMailRevisionStore.setState({ revision });
  await refetchMailQueries();
  return POLL_INTERVAL_AFTER_CHANGE_MS;
});

/** Sends the pending actions, has the server check every account, and loads the result. */
export async function refreshMail(backend: Backend): Promise<void> {
  await mailActionLoop.requestRun();
  const { failedAccounts = [] } = await backend.syncAccounts();
  useMailRevisionStore.setState({ revision: null });
  await mailStatusLoop.requestRun();
  reportFailedAccounts(failedAccounts);
}
