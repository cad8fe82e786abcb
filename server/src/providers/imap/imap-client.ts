import { ImapFlow, type ImapFlowOptions } from 'imapflow';
import type { Credentials, MailServerAddress } from './imap-login';
import type { ResolvedHost } from './mail-hosts';

const MEBIBYTE = 1024 * 1024;

const BASE_OPTIONS: ImapFlowOptions = {
  clientInfo: { name: 'Letterdone', version: false, vendor: false, 'support-url': false },
  logger: false,
  disableAutoIdle: true,
  // A zlib context for each connection costs more memory than the connection itself.
  disableCompression: true,
  // Yahoo shows more than a folder's newest 10,000 messages only in UIDONLY mode (RFC 9586).
  uidOnly: 'auto',
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  // Closes a connection that has been unused for this long.
  socketTimeout: 5 * 60_000,
  // The defaults are gigabytes, and the user chooses the server.
  maxLineLength: 16 * MEBIBYTE,
  maxLiteralSize: 48 * MEBIBYTE,
  maxResponseSize: 64 * MEBIBYTE,
};

/** Creates a client that is not connected yet. A client cannot reconnect. */
export type ImapClientFactory = (options?: ImapFlowOptions) => Promise<ImapFlow>;

export function createImapClient(
  resolvedHost: ResolvedHost,
  { port, security }: MailServerAddress,
  { username, password }: Credentials,
  options: ImapFlowOptions = {},
): ImapFlow {
  const client = new ImapFlow({
    ...BASE_OPTIONS,
    ...options,
    ...resolvedHost,
    port,
    secure: security === 'implicitTls',
    // Left undefined, imapflow logs in over plaintext where STARTTLS is not offered.
    doSTARTTLS: security === 'startTls',
    auth: { user: username, pass: password },
  });
  // Pending commands reject and 'close' follows. Without a listener the event ends the process.
  client.on('error', () => undefined);
  return client;
}

/** Connects and logs in. The connection closes when `signal` aborts, also after this resolves. */
export async function connectImapClient(client: ImapFlow, signal: AbortSignal): Promise<ImapFlow> {
  signal.throwIfAborted();
  const closeClient = () => client.close();
  signal.addEventListener('abort', closeClient);
  client.once('close', () => signal.removeEventListener('abort', closeClient));
  try {
    await client.connect();
    return client;
  } catch (error) {
    client.close();
    throw error;
  }
}

/** After a BYE, `usable` stays true until the socket closes, and commands resolve with nothing. */
export function isConnected(client: ImapFlow): boolean {
  return client.usable && client.state !== client.states.LOGOUT;
}

/** IMAP4rev2 includes these extensions, so its servers need not list them (RFC 9051, appendix E). */
export function hasExtension(client: ImapFlow, name: 'IDLE' | 'MOVE' | 'UIDPLUS'): boolean {
  const { capabilities, enabled } = client;
  const isOnlyRev2 = capabilities.has('IMAP4rev2') && !capabilities.has('IMAP4rev1');
  return capabilities.has(name) || enabled.has('IMAP4REV2') || isOnlyRev2;
}
