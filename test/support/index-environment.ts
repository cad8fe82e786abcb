import { linkMailbox, listAllPages, listMessages } from './mail-account';
import { startImapkit } from './mail-servers';
import { startTestServer } from './test-server';

export const getDate = (day: number) => new Date(Date.UTC(2026, 0, day));

export const listSubjects = async (client, query = {}) =>
  (await listMessages(client, query)).map((message) => message.subject);

export const listAllSubjects = async (client, query: string, path = '/messages') =>
  (await listAllPages(client, `${path}?${query}`)).map((message) => message.subject);

/** A server and an IMAP server, for tests of the header index. */
export async function startIndexEnvironment() {
  const [server, mailServer] = await Promise.all([startTestServer(), startImapkit()]);
  return {
    server,
    /** Links a new mailbox whose inbox has `messages`. `ids` are theirs, newest first. */
    async createAccount(messages, existingClient?) {
      const client = existingClient ?? (await server.signIn());
      const mailbox = await mailServer.createMailbox();
      await mailbox.appendMany('INBOX', messages);
      const account = await linkMailbox(client, mailbox);
      const headers = await listMessages(client, { accountId: account.id });
      return { client, mailbox, account, ids: headers.map((header) => header.id) };
    },
    async stop() {
      await server.stop();
      await mailServer.stop();
    },
  };
}
