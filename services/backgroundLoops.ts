import type { BackgroundLoop } from './createBackgroundLoop';
import { draftSyncLoop } from './compose/draftSync';
import { mailActionLoop } from './mail/mailActionQueue';
import { mailAlertLoop } from './mail/mailAlerts';
import { mailStatusLoop } from './mail/mailStatus';
import { connectionProbeLoop } from './device/network';
import { outboxLoop } from './compose/outboxLoop';
import { sendCancellationLoop } from './compose/scheduledSends';
import { reminderLoop } from './todos/todoReminders';
import { todoSyncLoop } from './todos/todos';
import { userRefreshLoop } from './account/userRefresh';

/** The loops that run while a user is signed in. */
export const backgroundLoops: BackgroundLoop[] = [
  connectionProbeLoop,
  todoSyncLoop,
  reminderLoop,
  mailActionLoop,
  mailStatusLoop,
  mailAlertLoop,
  outboxLoop,
  draftSyncLoop,
  sendCancellationLoop,
  userRefreshLoop,
];
