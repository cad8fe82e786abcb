import type { ImapAccountInput } from '@letterdone/core';
import { ImapFlow } from 'imapflow';
import { randomBytes } from 'node:crypto';
import type { SMTPServerOptions } from 'smtp-server';
import type { AppendOptions } from '../../../dev/stand-ins/imap-server';
import { buildMessage } from './build-message';

export interface MailServerOptions {
  /** IMAP extensions that the server does not advertise, such as MOVE or CONDSTORE. */
  hiddenExtensions?: string[];
  /** Folders left out of a new mailbox, of Archive, Drafts, Junk, Sent and Trash. */
  omittedFolders?: string[];
  smtpOptions?: SMTPServerOptions;
}

/** The operations that IMAP has no command for. Each ends the mailbox's open sessions. */
interface MailboxControls {
  resetUidValidity(path?: string): Promise<void>;
  changePassword(password: string): Promise<void>;
  disconnectClients(): Promise<void>;
}

/** RFC 5322 source, or fields for `buildMessage`, whose `date` is also the arrival time. */
type TestMessage = string | Buffer | { date?: Date; [field: string]: unknown };

export const DEFAULT_PASSWORD = 'mailbox-password';

export function createAddress(): string {
  return `user-${randomBytes(5).toString('hex')}@mail.example`;
}

export type TestMailbox = ReturnType<typeof createTestMailbox>;

/** A mailbox as another mail client sees it. Every call uses a connection of its own. */
export function createTestMailbox(accountInput: ImapAccountInput, controls: MailboxControls) {
  const { address, imapHost, imapPort } = accountInput;
  let password = accountInput.password;

  async function withClient<Result>(operation: (client: ImapFlow) => Promise<Result>) {
    const client = new ImapFlow({
      host: imapHost,
      port: imapPort,
      secure: false,
      doSTARTTLS: false,
      auth: { user: address, pass: password },
      disableAutoIdle: true,
      logger: false,
    });
    // The pending command rejects with the same error.
    client.on('error', () => undefined);
    try {
      await client.connect();
      return await operation(client);
    } finally {
      client.close();
    }
  }

  function withFolder<Result>(path: string, operation: (client: ImapFlow) => Promise<Result>) {
    return withClient(async (client) => {
      await client.mailboxOpen(path);
      const result = await operation(client);
      if (result === false) throw new Error(`The IMAP command failed in folder "${path}"`);
      return result;
    });
  }

  async function appendMessage(
    client: ImapFlow,
    path: string,
    message: TestMessage,
    options: AppendOptions,
  ) {
    const isSource = typeof message === 'string' || Buffer.isBuffer(message);
    const source = isSource ? message : await buildMessage({ to: address, ...message });
    const date = options.date ?? (isSource ? undefined : message.date);
    const result = await client.append(path, source, options.flags, date);
    if (!result) throw new Error(`APPEND to folder "${path}" failed`);
    if (result.uid) return result.uid;
    const status = await client.status(path, { uidNext: true });
    if (!status || !status.uidNext) throw new Error(`STATUS of folder "${path}" failed`);
    return status.uidNext - 1;
  }

  return {
    ...controls,
    address,
    /** The body of `POST /accounts`. */
    accountInput,
    withClient,

    /** Resolves with the new message's UID. */
    append: (
      path: string,
      message: TestMessage = {},
      options: AppendOptions = {},
    ): Promise<number> => withClient((client) => appendMessage(client, path, message, options)),

    appendMany: (path: string, messages: TestMessage[], options: AppendOptions = {}) =>
      withClient(async (client) => {
        const uids: number[] = [];
        for (const message of messages) {
          uids.push(await appendMessage(client, path, message, options));
        }
        return uids;
      }),

    /** The folder's messages in UID order. */
    list: (path: string) =>
      withFolder(path, async (client) => {
        if (client.mailbox && client.mailbox.exists === 0) return [];
        const query = { uid: true, flags: true, envelope: true, source: true };
        const rows = await client.fetchAll('1:*', query, { uid: true });
        // A row without a source is an unsolicited flag update.
        return rows
          .filter((row) => row.source !== undefined)
          .map(({ uid, flags = [], envelope, source }) => ({
            uid,
            source,
            subject: envelope?.subject,
            messageId: envelope?.messageId,
            flags: [...flags].filter((flag) => flag !== '\\Recent'),
          }))
          .sort((first, second) => first.uid - second.uid);
      }),

    move: (path: string, uid: number, targetPath: string) =>
      withFolder(path, (client) => client.messageMove([uid], targetPath, { uid: true })),
    copy: (path: string, uid: number, targetPath: string) =>
      withFolder(path, (client) => client.messageCopy([uid], targetPath, { uid: true })),
    addFlags: (path: string, uid: number, flags: string[]) =>
      withFolder(path, (client) => client.messageFlagsAdd([uid], flags, { uid: true })),
    removeFlags: (path: string, uid: number, flags: string[]) =>
      withFolder(path, (client) => client.messageFlagsRemove([uid], flags, { uid: true })),
    expunge: (path: string, uid: number) =>
      withFolder(path, (client) => client.messageDelete([uid], { uid: true })),

    listFolders: () => withClient(async (client) => (await client.list()).map(({ path }) => path)),
    createFolder: (path: string | string[]) => withClient((client) => client.mailboxCreate(path)),
    renameFolder: (path: string, newPath: string) =>
      withClient((client) => client.mailboxRename(path, newPath)),
    deleteFolder: (path: string) => withClient((client) => client.mailboxDelete(path)),

    /** `accountInput` keeps the original password. */
    async changePassword(newPassword: string) {
      await controls.changePassword(newPassword);
      password = newPassword;
    },
  };
}
