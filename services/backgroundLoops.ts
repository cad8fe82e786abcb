import type { BackgroundLoop } from './createBackgroundLoop';
import { draftSyncLoop } from './draftSync';
import { mailActionLoop } from './mailActionQueue';
import { mailAlertLoop } from './mailAlerts';
import { mailStatusLoop } from './mailStatus';
import { connectionProbeLoop } from './network';
import { outboxLoop } from './outboxLoop';
import { sendCancellationLoop } from './scheduledSends';
import { reminderLoop } from './todoReminders';
import { todoSyncLoop } from './todos';
import { userRefreshLoop } from './userRefresh';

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
