import type { MailProvider, ProviderCapabilities } from '../mail-provider';
import { openAttachment } from './attachments';
import { fetchMessage } from './fetch-message';
import { createFolder, listFolders } from './folders';
import { createImapClient, hasExtension, type ImapClientFactory } from './imap-client';
import { ImapConnection, INTERACTIVE } from './imap-connection';
import type { ImapLogin } from './imap-login';
import { startInboxWatcher } from './inbox-watcher';
import { listChanges } from './list-changes';
import { listMessages } from './list-messages';
import type { HostResolver } from './mail-hosts';
import { moveMessages, setUnread } from './message-actions';
import { fetchHeaders } from './message-summaries';
import { searchMessages } from './search';
import { sendMessage } from './send-message';
import { deleteDraft, ensureSentCopy, findSentMessage, saveDraft } from './sent-and-drafts';
import { openSmtpSession } from './smtp-session';
import { fetchPreviews } from './snippets';

export const IMAP_CAPABILITIES: ProviderCapabilities = { syncScope: 'folder', labels: false };

function requirePath(folderProviderId: string | null): string {
  if (folderProviderId === null) throw new TypeError('folderProviderId must not be null on IMAP');
  return folderProviderId;
}

/** Sync uses a second connection for IDLE, and the API one for searches and uploads. */
export function createImapProvider(login: ImapLogin, resolveHost: HostResolver): MailProvider {
  const createClient: ImapClientFactory = async (options) =>
    createImapClient(await resolveHost(login.imap.host), login.imap, login, options);
  const connection = new ImapConnection(createClient);
  // A message that the user opens must not wait for these.
  const slowConnection = new ImapConnection(createClient);
  const smtpController = new AbortController();
  let watchController: AbortController | undefined;

  return {
    capabilities: IMAP_CAPABILITIES,
    listFolders: () => connection.run(listFolders),
    createFolder: (name, role) => connection.run((client) => createFolder(client, name, role)),
    listMessages: (path, pageToken) =>
      connection.run((client) => listMessages(client, requirePath(path), pageToken)),
    listChanges: (path, cursor) =>
      connection.run((client) => listChanges(client, requirePath(path), cursor)),
    fetchHeaders: (providerIds) => connection.run((client) => fetchHeaders(client, providerIds)),
    fetchPreviews: (providerIds) => connection.run((client) => fetchPreviews(client, providerIds)),
    fetchMessage: (providerId) =>
      connection.run((client) => fetchMessage(client, providerId), INTERACTIVE),
    openAttachment: (providerId, attachmentId) =>
      openAttachment(connection, providerId, attachmentId),
    setUnread: (providerIds, unread) =>
      connection.run((client) => setUnread(client, providerIds, unread)),
    moveMessages: (providerIds, targetPath) =>
      connection.run((client) => moveMessages(client, providerIds, targetPath)),
    search: (query, limit) => searchMessages(slowConnection, query, limit),

    async send(message) {
      const host = await resolveHost(login.smtp.host);
      const session = await openSmtpSession(host, login.smtp, login, smtpController.signal);
      return sendMessage(session, login.address, message).finally(() => session.close());
    },
    ensureSentCopy: (message, acceptedAt) =>
      ensureSentCopy(slowConnection, login.smtp.host, message, acceptedAt),
    findSentMessage: (internetMessageId, sendStartedAt) =>
      connection.run((client) => findSentMessage(client, internetMessageId, sendStartedAt)),

    saveDraft: (message) => saveDraft(slowConnection, message),
    deleteDraft: (providerId) => connection.run((client) => deleteDraft(client, providerId)),

    async watchInbox(onChange) {
      watchController?.abort();
      watchController = new AbortController();
      const { signal } = watchController;
      const canIdle = await connection.run((client) =>
        Promise.resolve(hasExtension(client, 'IDLE')),
      );
      if (!canIdle) return false;
      await startInboxWatcher({
        createClient,
        signal,
        onChange,
        onLoginRefused() {
          // The caller's next request then logs in, and rejects with `needsSignIn`.
          connection.disconnect();
          onChange();
        },
      });
      return true;
    },

    close() {
      watchController?.abort();
      smtpController.abort();
      connection.close();
      slowConnection.close();
      return Promise.resolve();
    },
  };
}
