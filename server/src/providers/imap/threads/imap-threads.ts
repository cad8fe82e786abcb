import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import { SYNC_THREAD_LIMITS } from '../../../runtime/worker-thread';
import type { SyncProvider } from '../../mail-provider';
import type { ImapLogin } from '../imap-login';
import type { MailHostOptions } from '../mail-hosts';
import type { ProviderRequest } from './port-rpc';
import { createRemoteProvider } from './remote-provider';

/** Hold the IMAP connections of sync, since parsing their responses is most of a first sync's work. */
export interface ImapThreads {
  createProvider(login: ImapLogin): SyncProvider;
  stop(): Promise<void>;
}

/** `threadCount` is at least 1. An error in a thread ends the process. */
export async function startImapThreads(
  workerUrl: URL,
  threadCount: number,
  workerData: Pick<MailHostOptions, 'hostAllowlist'>,
): Promise<ImapThreads> {
  const threads = Array.from({ length: threadCount }, () => ({
    worker: new Worker(workerUrl, { workerData, resourceLimits: SYNC_THREAD_LIMITS }),
    providerCount: 0,
  }));
  await Promise.all(threads.map(({ worker }) => once(worker, 'message')));

  return {
    createProvider(login) {
      const thread = threads.reduce((first, second) =>
        second.providerCount < first.providerCount ? second : first,
      );
      const { port1: parentPort, port2: port } = new MessageChannel();
      thread.providerCount++;
      parentPort.once('close', () => thread.providerCount--);
      thread.worker.postMessage({ login, port } satisfies ProviderRequest, [port]);
      return createRemoteProvider(parentPort);
    },
    async stop() {
      await Promise.all(threads.map(({ worker }) => worker.terminate()));
    },
  };
}
