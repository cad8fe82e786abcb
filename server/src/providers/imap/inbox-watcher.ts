import type { ImapFlow, ImapFlowOptions } from 'imapflow';
import { setTimeout } from 'node:timers/promises';
import { connectImapClient, type ImapClientFactory } from './imap-client';
import { toProviderError } from './imap-errors';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 60_000;

const IDLE_OPTIONS: ImapFlowOptions = {
  disableAutoIdle: false,
  autoIdleDelay: 1,
  // Restarting IDLE keeps NAT mappings alive and detects a dead socket.
  maxIdleTime: 4 * 60_000,
};

interface InboxWatcherOptions {
  createClient: ImapClientFactory;
  /** Ends the watch. */
  signal: AbortSignal;
  onChange: () => void;
  /** The watch has ended because a reconnect's login was refused. */
  onLoginRefused: () => void;
}

async function openIdleClient({ createClient, signal, onChange }: InboxWatcherOptions) {
  const client = await connectImapClient(await createClient(IDLE_OPTIONS), signal);
  for (const event of ['exists', 'expunge', 'flags']) client.on(event, () => onChange());
  try {
    await client.mailboxOpen('INBOX', { readOnly: true });
    return client;
  } catch (error) {
    client.close();
    throw error;
  }
}

async function waitUntilClosed(client: ImapFlow): Promise<void> {
  if (!client.isClosed) await new Promise<void>((resolve) => client.once('close', resolve));
}

async function keepConnected(firstClient: ImapFlow, options: InboxWatcherOptions): Promise<void> {
  const { signal } = options;
  let delayMs = MIN_RECONNECT_DELAY_MS;
  await waitUntilClosed(firstClient);
  while (!signal.aborted) {
    try {
      // The jitter spreads the logins of all accounts after a server restart.
      await setTimeout(delayMs * (1 + Math.random()), undefined, { signal });
      delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
      const client = await openIdleClient(options);
      const connectedAt = Date.now();
      // Mail may have arrived while there was no connection.
      options.onChange();
      await waitUntilClosed(client);
      if (Date.now() - connectedAt > MAX_RECONNECT_DELAY_MS) delayMs = MIN_RECONNECT_DELAY_MS;
    } catch (error) {
      if (toProviderError(error).kind === 'needsSignIn') return options.onLoginRefused();
    }
  }
}

/** Holds a connection in IDLE (RFC 2177) on INBOX. Rejects if the first attempt fails. */
export async function startInboxWatcher(options: InboxWatcherOptions): Promise<void> {
  try {
    void keepConnected(await openIdleClient(options), options);
  } catch (error) {
    throw toProviderError(error);
  }
}
