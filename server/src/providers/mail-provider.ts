import type { Attachment, FolderRole } from '@letterdone/core';
import type { Readable } from 'node:stream';
import type { ParsedHeaders } from '../mime/headers';
import type { OutgoingMessage, SendResult } from './outgoing-mail';
import type { FolderPageQuery, ProviderSearchPage, ProviderSearchQuery } from './search-query';

export interface ProviderCapabilities {
  /** Whether `listMessages` and `listChanges` cover one folder or, on Gmail, the whole account. */
  syncScope: 'folder' | 'account';
  /** Whether a message can be in several folders. */
  labels: boolean;
}

export interface ProviderFolder {
  providerId: string;
  /** The full path for display, with "/" between levels. */
  name: string;
  role: FolderRole | null;
}

export interface ProviderMessage {
  /** Unique in the account. On IMAP it changes with every move. */
  providerId: string;
  providerThreadId: string | null;
  folderProviderIds: string[];
  headers: ParsedHeaders;
  receivedAt: Date;
  unread: boolean;
  /** An estimate while `snippet` is null. */
  hasAttachments: boolean;
  /** Null where it takes a call to `fetchPreviews`. */
  snippet: string | null;
}

export interface MessagePreview {
  snippet: string;
  hasAttachments: boolean;
  /** From a provider whose listing only estimates `headers.kind`. */
  kind?: ParsedHeaders['kind'];
}

export interface MessageListPage {
  messages: ProviderMessage[];
  nextPageToken: string | null;
  /** Where listing has a quota: `listMessages` rejects as `throttled` for this long. */
  nextPageDelayMs?: number;
  /** Where `listChanges` starts. A later page's cursor replaces an earlier one. */
  changeCursor: string | null;
}

export type ProviderChange =
  | { type: 'added'; message: ProviderMessage }
  /** Partial: it never creates a message. */
  | { type: 'updated'; providerId: string; unread?: boolean; folderProviderIds?: string[] }
  /** Deleted, or moved out of the sync scope. It can name a message that was never reported. */
  | { type: 'removed'; providerId: string };

export type ChangePage =
  | { status: 'ok'; changes: ProviderChange[]; cursor: string; hasMore: boolean }
  /** A changed UIDVALIDITY, a stale Gmail history id or Graph's 410: list the scope again. */
  | { status: 'cursorExpired' };

export interface FetchedMessage {
  /** RFC 5322 source. In a large message it holds only the text parts and inline pictures. */
  source: Buffer;
  /** The attachments left out of `source`, which `openAttachment` streams. */
  detachedAttachments: Attachment[];
}

export interface AttachmentContent {
  name: string;
  contentType: string;
  content: Readable;
}

/**
 * One mailbox at one provider. It connects on first use, and every method rejects with a
 * ProviderError. `folderProviderId` is null where `syncScope` is `account`.
 */
export interface MailProvider {
  readonly capabilities: ProviderCapabilities;
  listFolders(): Promise<ProviderFolder[]>;
  /** Returns the existing folder where the name is taken. */
  createFolder(name: string, role: FolderRole | null): Promise<ProviderFolder>;
  /** Newest first. The first page is small and has its snippets, so that a new account shows mail at once. */
  listMessages(folderProviderId: string | null, pageToken: string | null): Promise<MessageListPage>;
  /** Additions come oldest first and can repeat a known message. A missing folder is `refused`. */
  listChanges(folderProviderId: string | null, cursor: string): Promise<ChangePage>;
  /** With snippets. A message that is gone is left out. */
  fetchHeaders(providerIds: string[]): Promise<ProviderMessage[]>;
  /** Previews by provider id. A message that is gone is left out. */
  fetchPreviews(providerIds: string[]): Promise<Map<string, MessagePreview>>;
  /** Null where the message is gone. Never marks it read. */
  fetchMessage(providerId: string): Promise<FetchedMessage | null>;
  /** For an id in `detachedAttachments`. Null where the message or the attachment does not exist. */
  openAttachment(providerId: string, attachmentId: string): Promise<AttachmentContent | null>;
  /** Resolves with those of `providerIds` that still exist. */
  setUnread(providerIds: string[], unread: boolean): Promise<string[]>;
  /** Only where `capabilities.labels` is set. Resolves like `setUnread`. */
  setLabel?(providerIds: string[], folderProviderId: string, applied: boolean): Promise<string[]>;
  /** New provider ids by old ones: null where the provider reports none, absent where the message is gone. */
  moveMessages(
    providerIds: string[],
    targetFolderProviderId: string,
  ): Promise<Map<string, string | null>>;
  search(query: ProviderSearchQuery, limit: number): Promise<ProviderSearchPage>;
  /** Only where listing a whole mailbox costs too much: older mail is then indexed on demand. */
  listMessageIds?(query: FolderPageQuery, limit: number): Promise<ProviderSearchPage>;
  /** Makes one attempt. It rejects only where the message was certainly not sent. */
  send(message: OutgoingMessage): Promise<SendResult>;
  /** After `send`: saves a Sent copy unless the provider saves its own. Safe to repeat. */
  ensureSentCopy(message: OutgoingMessage, acceptedAt: Date): Promise<void>;
  /** The Sent copy of a send, by the Message-ID of the source that `send` was given. */
  findSentMessage(internetMessageId: string, sendStartedAt: Date): Promise<ProviderMessage | null>;
  /** Adds a draft, and resolves with its provider id. */
  saveDraft(message: OutgoingMessage): Promise<string>;
  /** Permanent. Does nothing where the message is gone or is not a draft. */
  deleteDraft(providerId: string): Promise<void>;
  /** Calls `onChange` when the inbox may have changed, until `close`. False where the caller has to poll. */
  watchInbox(onChange: () => void): Promise<boolean>;
  /** Calls in flight reject at once. */
  close(): Promise<void>;
}

/** What sync uses of a provider: everything but reading, searching and sending. */
export type SyncProvider = Pick<
  MailProvider,
  | 'capabilities'
  | 'listFolders'
  | 'createFolder'
  | 'listMessages'
  | 'listMessageIds'
  | 'listChanges'
  | 'fetchHeaders'
  | 'fetchPreviews'
  | 'setUnread'
  | 'setLabel'
  | 'moveMessages'
  | 'watchInbox'
  | 'close'
>;
