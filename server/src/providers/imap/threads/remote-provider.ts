import type { MessagePort } from 'node:worker_threads';
import type { SyncProvider } from '../../mail-provider';
import { ProviderError } from '../../provider-error';
import { IMAP_CAPABILITIES } from '../imap-provider';
import {
  createPortRpc,
  type ParentFunctions,
  type RemoteMethods,
  type ThreadFunctions,
} from './port-rpc';

/** Forwards each call to the provider that imap-worker.ts serves on `port`. */
export function createRemoteProvider(port: MessagePort): SyncProvider {
  let onInboxChange: (() => void) | undefined;
  let closing: Promise<void> | undefined;
  const thread = createPortRpc<ThreadFunctions, ParentFunctions>(port, {
    onInboxChange: () => onInboxChange?.(),
  });
  const createClosedError = () => new ProviderError('unavailable', 'The provider is closed');

  function forwardMethod<Name extends keyof RemoteMethods>(method: Name): RemoteMethods[Name] {
    return (async (...args: unknown[]) => {
      if (thread.$closed) throw createClosedError();
      const outcome = await thread.callProvider(method, args);
      if ('result' in outcome) return outcome.result;
      throw new ProviderError(outcome.error.kind, outcome.error.message, outcome.error);
    }) as RemoteMethods[Name];
  }

  async function closeProvider(): Promise<void> {
    await forwardMethod('close')();
    thread.$close(createClosedError());
    port.close();
  }

  return {
    capabilities: IMAP_CAPABILITIES,
    listFolders: forwardMethod('listFolders'),
    createFolder: forwardMethod('createFolder'),
    listMessages: forwardMethod('listMessages'),
    listChanges: forwardMethod('listChanges'),
    fetchHeaders: forwardMethod('fetchHeaders'),
    fetchPreviews: forwardMethod('fetchPreviews'),
    setUnread: forwardMethod('setUnread'),
    moveMessages: forwardMethod('moveMessages'),
    watchInbox(onChange) {
      onInboxChange = onChange;
      return forwardMethod('watchInbox')();
    },
    close: () => (closing ??= closeProvider()),
  };
}
