import imapkit, { type IMAPServer } from 'imapkit';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { VendorEndpoints } from '../../../server/src/providers/vendor-endpoints';
import { DEFAULT_FOLDERS, type ImapServer } from '../imap-server';
import { encodeMailboxName } from '../mailbox-names';
import type { Delivery } from '../submission-server';
import { createGraphApp } from './graph-app';
import { GraphMailbox } from './graph-mailbox';

const HOST = '127.0.0.1';
const CLIENT_ID = 'letterdone-microsoft';
const CLIENT_SECRET = 'stand-in-secret';

export interface MicrosoftServerOptions {
  /** The server's PUBLIC_URL. Loopback addresses are accepted without it, on any port. */
  publicUrl?: string;
  /** Called for each sent message. Mail to this server's own mailboxes is already delivered. */
  onDelivery?: (delivery: Delivery) => void;
}

export interface MicrosoftServer extends Pick<ImapServer, 'createFolder' | 'appendMessage'> {
  endpoints: VendorEndpoints;
  settings: { MICROSOFT_CLIENT_ID: string; MICROSOFT_CLIENT_SECRET: string };
  imapkit: IMAPServer;
  /** With the folders INBOX, Archive, Drafts, Junk, Sent and Trash. */
  addMailbox(address: string, displayName?: string): GraphMailbox;
  getMailbox(address: string): GraphMailbox;
  revokeTokens(address: string): void;
  stop(): Promise<void>;
}

/** Entra ID and Graph mail on loopback, in memory. */
export async function startMicrosoftServer(
  options: MicrosoftServerOptions = {},
): Promise<MicrosoftServer> {
  const redirectUris = [options.publicUrl, `http://${HOST}`, 'http://localhost']
    .filter(Boolean)
    .map((url) => `${url}/oauth/callback`);
  const server = imapkit({
    users: {},
    plugins: ['SPECIAL-USE', 'OBJECTID', 'MOVE'],
    storage: { INBOX: {}, '': { separator: '/', folders: DEFAULT_FOLDERS } },
    oauth: {
      port: 0,
      microsoft: true,
      rotateRefreshTokens: true,
      clients: { [CLIENT_ID]: { name: 'Letterdone', secret: CLIENT_SECRET, redirectUris } },
    },
  });
  await server.start(0, HOST);
  const { issuer } = server.control.getOAuthInfo();

  const mailboxes = new Map<string, GraphMailbox>();
  function getMailbox(address: string): GraphMailbox {
    const mailbox = mailboxes.get(address);
    if (!mailbox) throw new Error(`address ${address} has no Microsoft mailbox`);
    return mailbox;
  }

  const listener = createServer();
  await once(listener.listen(0, HOST), 'listening');
  const apiOrigin = `http://${HOST}:${(listener.address() as AddressInfo).port}`;
  const { onDelivery } = options;
  listener.on(
    'request',
    createGraphApp({ apiOrigin, imapkitOrigin: issuer, getMailbox, onDelivery }),
  );

  return {
    endpoints: {
      authorizationUrl: `${issuer}/common/oauth2/v2.0/authorize`,
      tokenUrl: `${issuer}/common/oauth2/v2.0/token`,
      keysUrl: `${issuer}/jwks`,
      issuers: [issuer],
      apiOrigin,
    },
    settings: { MICROSOFT_CLIENT_ID: CLIENT_ID, MICROSOFT_CLIENT_SECRET: CLIENT_SECRET },
    imapkit: server,
    getMailbox,
    addMailbox(address, displayName) {
      server.control.addUser(address, { password: 'unused', displayName });
      mailboxes.set(address, new GraphMailbox(address, server.control.account(address)));
      return getMailbox(address);
    },
    createFolder(address, path) {
      getMailbox(address).control.createMailbox(encodeMailboxName(path), { subscribed: true });
    },
    appendMessage(address, path, raw, { date, flags } = {}) {
      const { control } = getMailbox(address);
      control.addMessage(encodeMailboxName(path), { raw, flags, internaldate: date });
    },
    revokeTokens(address) {
      server.control.revokeOAuthTokens({ user: address });
    },
    async stop() {
      listener.close().closeAllConnections();
      await Promise.all([once(listener, 'close'), server.stop()]);
    },
  };
}
