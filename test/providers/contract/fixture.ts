import type { FolderRole } from '@letterdone/core';
import { expect, onTestFinished } from 'vitest';
import type { MailProvider, ProviderMessage } from '../../../server/src/providers/mail-provider';

/** A new, empty mailbox: the adapter under test, and what another client can do to the mail. */
export interface ProviderFixture {
  provider: MailProvider;
  /** The server cannot search text, which the adapter has to report as `truncated`. */
  lacksTextSearch?: boolean;
  discardsSentCopies?: boolean;
  /** Adds a message to the inbox, and returns the handle that the other methods take. */
  deliver(source: Buffer, options: { receivedAt?: Date; isRead?: boolean }): Promise<unknown>;
  setRead(handle: unknown, isRead: boolean): Promise<unknown>;
  moveToTrash(handle: unknown): Promise<unknown>;
  deletePermanently(handle: unknown): Promise<unknown>;
  /** Invalidates the change cursors of the inbox. */
  expireCursors(): Promise<unknown>;
}

export type FixtureFactory = () => Promise<ProviderFixture>;

/** The fixture, with the steps that a caller of MailProvider takes in either sync scope. */
export async function openMailbox(createFixture: FixtureFactory) {
  const fixture = await createFixture();
  const { provider } = fixture;
  onTestFinished(() => provider.close());

  const folders = await provider.listFolders();
  const getFolderId = (role: FolderRole) => folders.find((item) => item.role === role).providerId;
  const getScope = (folderId) => (provider.capabilities.syncScope === 'folder' ? folderId : null);
  const inboxId = getFolderId('inbox');

  /** A copy of one folder that is kept current by `listChanges` alone, as the index is. */
  async function createMirror(folderId = inboxId) {
    const messagesById = new Map<string, ProviderMessage>();
    let cursor = null;
    let pageToken = null;
    do {
      const page = await provider.listMessages(getScope(folderId), pageToken);
      for (const message of page.messages) messagesById.set(message.providerId, message);
      cursor = page.changeCursor ?? cursor;
      pageToken = page.nextPageToken;
    } while (pageToken !== null);

    function applyChange({ type, message, providerId, ...fields }) {
      if (type === 'added') messagesById.set(message.providerId, message);
      else if (type === 'removed') messagesById.delete(providerId);
      else Object.assign(messagesById.get(providerId) ?? {}, fields);
    }

    const getMessages = () =>
      [...messagesById.values()].filter((message) => message.folderProviderIds.includes(folderId));
    const listChanges = () => provider.listChanges(getScope(folderId), cursor);

    async function refresh() {
      let page;
      do {
        page = await listChanges();
        expect(page.status).toBe('ok');
        page.changes.forEach(applyChange);
        cursor = page.cursor;
      } while (page.hasMore);
      return getMessages();
    }

    return { getMessages, listChanges, refresh };
  }

  const listMessages = async (folderId = inboxId) => (await createMirror(folderId)).getMessages();
  return { ...fixture, folders, inboxId, getFolderId, createMirror, listMessages };
}

export function getSubjects(messages: ProviderMessage[]): string[] {
  return messages.map((message) => message.headers.subject);
}
