import type { BackgroundLoop } from './createBackgroundLoop';
import { mailActionLoop } from './mailActionQueue';
import { mailStatusLoop } from './mailStatus';
import { connectionProbeLoop } from './network';
import { reminderLoop } from './todoReminders';
import { todoSyncLoop } from './todos';

/** The loops that run while a user is signed in. */
export const backgroundLoops: BackgroundLoop[] = [
  connectionProbeLoop,
  todoSyncLoop,
  reminderLoop,
  mailActionLoop,
  mailStatusLoop,
];
