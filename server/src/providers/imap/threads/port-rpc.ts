import { createBirpc } from 'birpc';
import type { MessagePort } from 'node:worker_threads';
import type { SyncProvider } from '../../mail-provider';
import type { ProviderError } from '../../provider-error';
import type { ImapLogin } from '../imap-login';

/** Asks a thread to serve the provider of `login` on `port`. */
export interface ProviderRequest {
  login: ImapLogin;
  port: MessagePort;
}

/** Their arguments and results are plain data, which can cross a thread boundary. */
export type RemoteMethods = Omit<
  SyncProvider,
  'capabilities' | 'setLabel' | 'listMessageIds' | 'watchInbox'
> & {
  watchInbox(): Promise<boolean>;
};

/** A cloned error would lose its class and its own fields. */
export type CallOutcome =
  { result: unknown } | { error: Pick<ProviderError, 'kind' | 'message' | 'retryAfterMs'> };

export interface ThreadFunctions {
  callProvider(method: keyof RemoteMethods, args: unknown[]): Promise<CallOutcome>;
}

export interface ParentFunctions {
  onInboxChange(): void;
}

/** No timeout applies here, since the provider has its own. */
export function createPortRpc<Remote extends object, Local extends object>(
  port: MessagePort,
  functions: Local,
) {
  return createBirpc<Remote, Local>(functions, {
    post: (data) => port.postMessage(data),
    on: (listener) => port.on('message', listener),
    timeout: -1,
  });
}
