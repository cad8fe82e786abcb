import type { SyncContext } from './sync-context';

export interface SyncWorker {
  stop(): Promise<void>;
}

export function startSyncWorker(_context: SyncContext): Promise<SyncWorker> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
