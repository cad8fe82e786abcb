import type { MailProvider } from '../mail-provider';
import { ProviderError } from '../provider-error';
import { openAttachment } from './attachments';
import { listChanges, listMessages } from './delta';
import { createDraft, deleteDraft } from './drafts';
import { fetchMessage } from './fetch-message';
import { GraphFolders } from './folders';
import type { GraphMailbox } from './graph-client';
import { moveMessages, setUnread } from './message-actions';
import { fetchPreviews, fetchSummaries } from './message-summaries';
import { searchMessages } from './search';
import { findSentMessage, sendMessage } from './send-message';

function requireFolderId(folderProviderId: string | null): string {
  if (folderProviderId !== null) return folderProviderId;
  throw new ProviderError('refused', 'folderProviderId is required where syncScope is "folder"');
}

export function createGraphProvider(mailbox: GraphMailbox): MailProvider {
  const { client } = mailbox;
  const folders = new GraphFolders(client);
  return {
    capabilities: { syncScope: 'folder', labels: false },
    listFolders: () => folders.listFolders(),
    createFolder: (name, role) => folders.createFolder(name, role),
    listMessages: async (folderId, pageToken) =>
      listMessages(mailbox, requireFolderId(folderId), pageToken),
    listChanges: async (folderId, cursor) =>
      listChanges(mailbox, requireFolderId(folderId), cursor),
    fetchHeaders: (providerIds) => fetchSummaries(mailbox, providerIds),
    fetchPreviews: (providerIds) => fetchPreviews(mailbox, providerIds),
    fetchMessage: (providerId) => fetchMessage(mailbox, providerId),
    openAttachment: (providerId, attachmentId) => openAttachment(client, providerId, attachmentId),
    setUnread: (providerIds, unread) => setUnread(client, providerIds, unread),
    moveMessages: (providerIds, folderId) => moveMessages(client, providerIds, folderId),
    search: (query, limit) => searchMessages(client, folders, query, limit),
    send: (message) => sendMessage(mailbox, message),
    // Exchange saves the Sent copy.
    ensureSentCopy: async () => undefined,
    findSentMessage: (internetMessageId) => findSentMessage(mailbox, internetMessageId),
    saveDraft: async (message) => (await createDraft(mailbox, message)).id,
    deleteDraft: (providerId) => deleteDraft(mailbox, providerId),
    // Change notifications need an address that Microsoft can reach, so the inbox is polled.
    watchInbox: async () => false,
    close: async () => client.close(),
  };
}
