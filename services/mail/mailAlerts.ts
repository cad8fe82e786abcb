import { ApiError, type MessageHeader } from '@letterdone/core';
import { i18n } from '../../locales';
import { removeAlertCursor, saveAlertCursor, useMailAlertStore } from '../../store/mailAlerts';
import { registerUserStore } from '../../store/userStores';
import { findNewMail } from '../../utils/mailAlerts';
import { getSenderName } from '../../utils/people';
import type { Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { getNotificationPermission, showNotification } from '../device/notifications';
import { getServerTime } from '../api/serverClock';

const CHECK_INTERVAL_MS = 10_000;
/** For each account and check. The last alert counts the remaining mail. */
const MAX_ALERT_COUNT = 4;

let checkedRevision: string | null = null;
registerUserStore({
  reset() {
    checkedRevision = null;
  },
});

async function announceMessages(messages: MessageHeader[]): Promise<void> {
  const omittedCount = messages.length - MAX_ALERT_COUNT;
  // Oldest first, so that the newest is on top.
  for (const [index, message] of messages.slice(0, MAX_ALERT_COUNT).reverse().entries()) {
    const sender = getSenderName(message);
    await showNotification({
      id: message.id,
      channel: 'mail',
      title:
        index === 0 && omittedCount > 0
          ? i18n.t('settings:notifications.senderAndMore', { sender, count: omittedCount })
          : sender,
      body: message.subject || message.snippet,
      target: { messageId: message.id },
    });
  }
}

async function checkAccount(
  backend: Backend,
  accountId: string,
  signal?: AbortSignal,
): Promise<void> {
  try {
    const page = await backend.listMessages({ query: { accountId, folder: 'inbox' }, signal });
    // Read after the call, during which another check or browser tab may have advanced it.
    const cursor = useMailAlertStore.getState().cursors[accountId];
    if (!cursor) return;
    const { newMessages, nextCursor } = findNewMail(cursor, page, getServerTime());
    saveAlertCursor(accountId, nextCursor);
    await announceMessages(newMessages);
  } catch (error) {
    const isAccountRemoved = error instanceof ApiError && error.code === 'not_found';
    if (!isAccountRemoved) throw error;
    removeAlertCursor(accountId);
  }
}

/** Announces the new unread inbox mail of each account that has alerts. */
export async function checkNewMail(backend: Backend, signal?: AbortSignal): Promise<void> {
  const accountIds = Object.keys(useMailAlertStore.getState().cursors);
  if (accountIds.length === 0 || (await getNotificationPermission()) !== 'granted') return;
  const { revision } = await backend.getMailStatus({ signal });
  if (revision === checkedRevision) return;
  await Promise.all(accountIds.map((accountId) => checkAccount(backend, accountId, signal)));
  checkedRevision = revision;
}

/** Unlike the status poll, this also runs in a hidden browser tab. */
export const mailAlertLoop = createBackgroundLoop(async ({ backend, signal }) => {
  await checkNewMail(backend, signal);
  return CHECK_INTERVAL_MS;
});

/** Alerts start from now, so mail that a first sync indexes later is not announced. */
export function enableMailAlerts(accountId: string): void {
  saveAlertCursor(accountId, { startTime: getServerTime(), seenTimes: {} });
}
