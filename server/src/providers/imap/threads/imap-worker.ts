import { parentPort, workerData } from 'node:worker_threads';
import { lowerThreadPriority } from '../../../runtime/thread-priority';
import { toProviderError } from '../imap-errors';
import { createImapProvider } from '../imap-provider';
import { createHostResolver, type MailHostOptions } from '../mail-hosts';
import {
  createPortRpc,
  type ParentFunctions,
  type ProviderRequest,
  type RemoteMethods,
  type ThreadFunctions,
} from './port-rpc';

const resolveHost = createHostResolver(workerData as MailHostOptions);

function serveProvider({ login, port }: ProviderRequest): void {
  const provider = createImapProvider(login, resolveHost);
  const methods: Record<keyof RemoteMethods, (...args: never[]) => Promise<unknown>> = {
    ...provider,
    watchInbox: () => provider.watchInbox(() => void parent.onInboxChange.asEvent()),
  };
  const parent = createPortRpc<ParentFunctions, ThreadFunctions>(port, {
    async callProvider(method, args) {
      try {
        return { result: await methods[method](...(args as never[])) };
      } catch (error) {
        const { kind, message, retryAfterMs } = toProviderError(error);
        return { error: { kind, message, retryAfterMs } };
      }
    },
  });
}

lowerThreadPriority();
parentPort?.on('message', serveProvider);
parentPort?.postMessage('started');
