import { afterAll, beforeAll } from 'vitest';
import { createImapAdapter } from '../../server/src/providers/imap/imap-adapter';
import type { TestMailbox } from '../support/mail-servers';
import { describeProviderContract } from './contract';
import type { ProviderFixture } from './contract/fixture';

export const LOGIN_COMMANDS = ['LOGIN', 'AUTHENTICATE PLAIN'];

const adapter = createImapAdapter({ hostAllowlist: ['127.0.0.1'] });

export function getImapLogin(mailbox: TestMailbox) {
  const { address, password, imapHost, imapPort, smtpHost, smtpPort } = mailbox.accountInput;
  return {
    address,
    username: address,
    password,
    imap: { host: imapHost, port: imapPort, security: 'none' },
    smtp: { host: smtpHost, port: smtpPort, security: 'none' },
  };
}

export function createImapFixture(mailbox: TestMailbox): ProviderFixture {
  const provider = adapter.createProvider(getImapLogin(mailbox));

  return {
    provider,
    deliver: (source, { receivedAt, isRead }) =>
      mailbox.append('INBOX', source, { date: receivedAt, flags: isRead ? ['\\Seen'] : [] }),
    setRead: (uid: number, isRead) =>
      isRead
        ? mailbox.addFlags('INBOX', uid, ['\\Seen'])
        : mailbox.removeFlags('INBOX', uid, ['\\Seen']),
    async moveToTrash(uid: number) {
      const trash = (await provider.listFolders()).find(({ role }) => role === 'trash');
      await mailbox.move('INBOX', uid, trash.providerId);
    },
    deletePermanently: (uid: number) => mailbox.expunge('INBOX', uid),
    expireCursors: () => mailbox.resetUidValidity('INBOX'),
  };
}

export function describeContractOn(startServer, limitations = {}) {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  describeProviderContract(async () => ({
    ...createImapFixture(await server.createMailbox()),
    ...limitations,
  }));
}
