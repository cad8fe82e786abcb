import type { BackgroundLoop } from './createBackgroundLoop';
import { connectionProbeLoop } from './network';
import { todoSyncLoop } from './todos';

/** The loops that run while a user is signed in. */
export const backgroundLoops: BackgroundLoop[] = [connectionProbeLoop, todoSyncLoop];
