import { ApiError } from '@letterdone/core';
import type { MailProvider } from '../mail-provider';
import type { MailboxProfile, OAuthAdapter } from '../oauth-adapter';
import { withOpenTimeout } from '../open-timeout';
import { hasStatus } from '../vendor-errors';
import { deleteDraft, saveDraft } from './drafts';
import { fetchMessage, openAttachment } from './fetch-message';
import { bindSignal, createGmailClient, type GmailClient, type GmailOptions } from './gmail-client';
import { createFolder, listFolders } from './labels';
import { listChanges } from './list-changes';
import { fetchProfile, listMessages } from './list-messages';
import { moveMessages, setLabel } from './message-actions';
import { fetchSummaries } from './message-summaries';
import { listFolderPage, searchMessages } from './search';
import { findSentMessage, sendMessage } from './send-message';
import { MAX_MESSAGE_BYTES } from './upload';

async function testConnection(client: GmailClient): Promise<MailboxProfile> {
  try {
    const { emailAddress } = await fetchProfile(client);
    return { address: (emailAddress ?? '').toLowerCase(), maxMessageBytes: MAX_MESSAGE_BYTES };
  } catch (error) {
    // A Google account without Gmail, or one whose administrator has turned the API off.
    if (hasStatus(error, 400, 403) && (error.kind === 'refused' || error.code === 'domainPolicy')) {
      throw new ApiError('mailbox_unavailable', error.message);
    }
    throw error;
  } finally {
    client.close();
  }
}

function createGmailProvider(client: GmailClient): MailProvider {
  return {
    capabilities: { syncScope: 'account', labels: true },
    listFolders: () => listFolders(client),
    createFolder: (name, role) => createFolder(client, name, role),
    listMessages: (_folderId, pageToken) => listMessages(client, pageToken),
    listMessageIds: (query, limit) => listFolderPage(client, query, limit),
    listChanges: (_folderId, cursor) => listChanges(client, cursor),
    fetchHeaders: (messageIds) => fetchSummaries(client, messageIds),
    async fetchPreviews(messageIds) {
      const messages = await fetchSummaries(client, messageIds);
      return new Map(
        messages.map(({ providerId, snippet, hasAttachments }) => [
          providerId,
          { snippet: snippet ?? '', hasAttachments },
        ]),
      );
    },
    fetchMessage: (messageId) =>
      withOpenTimeout((signal) => fetchMessage(bindSignal(client, signal), messageId)),
    openAttachment: (messageId, attachmentId) => openAttachment(client, messageId, attachmentId),

    setUnread: (messageIds, unread) => setLabel(client, messageIds, 'UNREAD', unread),
    setLabel: (messageIds, labelId, applied) => setLabel(client, messageIds, labelId, applied),
    async moveMessages(messageIds, targetFolderId) {
      const movedIds = await moveMessages(client, messageIds, targetFolderId);
      return new Map(movedIds.map((id) => [id, id]));
    },
    search: (query, limit) => searchMessages(client, query, limit),

    send: (message) => sendMessage(client, message),
    ensureSentCopy: () => Promise.resolve(),
    findSentMessage: (internetMessageId, sendStartedAt) =>
      findSentMessage(client, internetMessageId, sendStartedAt),
    saveDraft: (message) => saveDraft(client, message),
    deleteDraft: (messageId) => deleteDraft(client, messageId),

    // Gmail pushes changes only through Cloud Pub/Sub.
    watchInbox: () => Promise.resolve(false),
    close: () => Promise.resolve(client.close()),
  };
}

export function createGmailAdapter(options: GmailOptions): OAuthAdapter {
  return {
    testConnection: (getAccessToken) => testConnection(createGmailClient(options, getAccessToken)),
    createProvider: ({ getAccessToken }) =>
      createGmailProvider(createGmailClient(options, getAccessToken)),
  };
}
