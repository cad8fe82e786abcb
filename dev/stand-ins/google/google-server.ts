import imapkit, { type IMAPServer } from 'imapkit';
import type { VendorEndpoints } from '../../../server/src/providers/vendor-endpoints';
import { DEFAULT_FOLDERS, type ImapServer } from '../imap-server';
import { encodeMailboxName } from '../mailbox-names';
import { startHttpListener } from '../listen';
import { createGmailApp, type GmailAppOptions } from './gmail-app';

const HOST = '127.0.0.1';
const CLIENT_ID = 'letterdone-google';
const CLIENT_SECRET = 'stand-in-secret';

/** imapkit keeps the mail that has no label in the \All folder. */
const FOLDERS = { ...DEFAULT_FOLDERS, Archive: { 'special-use': '\\All' } };

export interface GoogleServerOptions extends GmailAppOptions {
  /** The server's PUBLIC_URL. Loopback addresses are accepted without it, on any port. */
  publicUrl?: string;
}

export interface GoogleServer extends Pick<ImapServer, 'createFolder' | 'appendMessage'> {
  endpoints: VendorEndpoints;
  settings: { GOOGLE_CLIENT_ID: string; GOOGLE_CLIENT_SECRET: string };
  imapkit: IMAPServer;
  /** With the folders INBOX, Archive, Drafts, Junk, Sent and Trash. Any other folder is a label. */
  addMailbox(address: string, displayName?: string): { control: IMAPServer['control'] };
  revokeTokens(address: string): void;
  stop(): Promise<void>;
}

/** Google's OAuth endpoints and the Gmail API on loopback, in memory. */
export async function startGoogleServer(options: GoogleServerOptions = {}): Promise<GoogleServer> {
  const redirectUris = [options.publicUrl, `http://${HOST}`, 'http://localhost']
    .filter(Boolean)
    .map((url) => `${url}/oauth/callback`);
  const server = imapkit({
    users: {},
    plugins: ['SPECIAL-USE', 'OBJECTID', 'MOVE'],
    storage: { INBOX: {}, '': { separator: '/', folders: FOLDERS } },
    oauth: {
      port: 0,
      google: true,
      refreshTokens: 'always',
      clients: { [CLIENT_ID]: { name: 'Letterdone', secret: CLIENT_SECRET, redirectUris } },
    },
  });
  await server.start(0, HOST);
  const { control } = server;
  const { issuer } = control.getOAuthInfo();
  const listener = await startHttpListener(createGmailApp(issuer, options));

  return {
    endpoints: {
      authorizationUrl: `${issuer}/o/oauth2/v2/auth`,
      tokenUrl: `${issuer}/token`,
      keysUrl: `${issuer}/jwks`,
      issuers: [issuer],
      apiOrigin: listener.url,
    },
    settings: { GOOGLE_CLIENT_ID: CLIENT_ID, GOOGLE_CLIENT_SECRET: CLIENT_SECRET },
    imapkit: server,
    addMailbox(address, displayName) {
      control.addUser(address, { password: 'unused', displayName });
      return { control: control.account(address) };
    },
    createFolder(address, path) {
      control.account(address).createMailbox(encodeMailboxName(path), { subscribed: true });
    },
    appendMessage(address, path, raw, { date, flags } = {}) {
      control
        .account(address)
        .addMessage(encodeMailboxName(path), { raw, flags, internaldate: date });
    },
    revokeTokens(address) {
      control.revokeOAuthTokens({ user: address });
    },
    async stop() {
      await Promise.all([listener.stop(), server.stop()]);
    },
  };
}
