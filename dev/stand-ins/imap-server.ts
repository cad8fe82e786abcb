import type { ImapAccountInput } from '@letterdone/core';
import imapkit, { type IMAPServer, type IMAPServerOptions } from 'imapkit';
import type { SMTPServerOptions } from 'smtp-server';
import { startSubmissionServer, type Delivery } from './submission-server';

const HOST = '127.0.0.1';

export const DEFAULT_EXTENSIONS = [
  'ID',
  'IDLE',
  'ENABLE',
  'NAMESPACE',
  'SASL-IR',
  'AUTH-PLAIN',
  'LITERAL+',
  'UNSELECT',
  'SPECIAL-USE',
  'ESEARCH',
  'UIDPLUS',
  'MOVE',
  'CONDSTORE',
  'QRESYNC',
];

export const DEFAULT_FOLDERS = {
  Archive: { 'special-use': '\\Archive' },
  Drafts: { 'special-use': '\\Drafts' },
  Junk: { 'special-use': '\\Junk' },
  Sent: { 'special-use': '\\Sent' },
  Trash: { 'special-use': '\\Trash' },
};

export interface ImapServerOptions {
  imapPort?: number;
  smtpPort?: number;
  /** Replaces the default extensions and folders, for example with a provider's `profile`. */
  imapkitOptions?: IMAPServerOptions;
  smtpOptions?: SMTPServerOptions;
  onDelivery?: (delivery: Delivery) => void;
}

export interface AppendOptions {
  /** The arrival time. Defaults to now. */
  date?: Date;
  flags?: string[];
}

export interface ImapServer {
  imapPort: number;
  smtpPort: number;
  imapkit: IMAPServer;
  /** Returns the body of the `POST /accounts` call that links the new mailbox. */
  addMailbox(address: string, password: string): ImapAccountInput;
  createFolder(address: string, path: string): void;
  appendMessage(
    address: string,
    path: string,
    source: string | Buffer,
    options?: AppendOptions,
  ): void;
  stop(): Promise<void>;
}

/** An in-memory IMAP and SMTP provider on loopback. Mail to one of its mailboxes is delivered. */
export async function startImapServer(options: ImapServerOptions = {}): Promise<ImapServer> {
  const server = imapkit({
    users: {},
    ...(options.imapkitOptions ?? {
      plugins: DEFAULT_EXTENSIONS,
      storage: { INBOX: {}, '': { separator: '/', folders: DEFAULT_FOLDERS } },
    }),
  });

  const appendMessage: ImapServer['appendMessage'] = (address, path, raw, { date, flags } = {}) => {
    server.control.account(address).addMessage(path, { raw, flags, internaldate: date });
  };

  const imapPort = await server.start(options.imapPort ?? 0, HOST);
  const submissionServer = await startSubmissionServer({
    port: options.smtpPort,
    smtpOptions: options.smtpOptions,
    isValidLogin(username, password) {
      const user = server.getUser(username);
      return user !== false && user.password === password;
    },
    onDelivery(delivery) {
      for (const recipient of delivery.to.map((address) => address.toLowerCase())) {
        if (server.getUser(recipient)) appendMessage(recipient, 'INBOX', delivery.source);
      }
      options.onDelivery?.(delivery);
    },
  });
  const smtpPort = submissionServer.port;

  return {
    imapPort,
    smtpPort,
    imapkit: server,
    appendMessage,
    addMailbox(address, password) {
      server.control.addUser(address, { password });
      const hosts = { imapHost: HOST, imapPort, smtpHost: HOST, smtpPort };
      return { kind: 'imap', address, password, ...hosts, tls: false };
    },
    createFolder(address, path) {
      server.control.account(address).createMailbox(path, { subscribed: true });
    },
    async stop() {
      await Promise.all([server.stop(), submissionServer.stop()]);
    },
  };
}
