import { ApiError, type OpenedDraft, type OutgoingContent } from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { MessageRow } from '../../db/tables/mail-index';
import type { DraftRow } from '../../db/tables/sending';
import { getUserMessage } from '../../messages/message-headers';
import { normalizeAttachmentMetadata } from '../../mime/attachment-metadata';
import { parseHeaders } from '../../mime/headers';
import type { FetchedMessage } from '../../providers/mail-provider';
import { fetchMessageSource } from '../../reading/message-content';
import { decryptContent } from '../stored-content';
import { copyAttachments } from '../uploads/copy-attachments';
import { renewUploads } from '../uploads/uploads';
import { validateContent } from '../validate-content';
import { computeSourceHash } from './source-hash';

type DraftContent = OutgoingContent & Pick<OpenedDraft, 'formattingRemoved'>;

async function findOrCreateDraft(
  { db, clock }: ServerContext,
  { user_id, account_id, provider_id }: MessageRow,
): Promise<DraftRow> {
  const draft = await db
    .selectFrom('drafts')
    .selectAll()
    .where('account_id', '=', account_id)
    .where('provider_id', '=', provider_id)
    .executeTakeFirst();
  if (draft) return draft;
  return db
    .insertInto('drafts')
    .values({ id: randomUUID(), user_id, account_id, provider_id, saved_at: clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Null where another client wrote the draft, or an upload or a forwarded message is gone. */
async function readStoredContent(
  context: ServerContext,
  draft: DraftRow,
  fetched: FetchedMessage,
): Promise<DraftContent | null> {
  if (!draft.encrypted_content) return null;
  if (draft.source_hash !== (await computeSourceHash(context.mime, fetched))) return null;
  const content = decryptContent(context.secrets, draft);
  try {
    await validateContent(context, draft.user_id, content);
    return { ...content, formattingRemoved: false };
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

async function findMessageId(
  db: Database,
  accountId: string,
  internetMessageId: string | undefined,
): Promise<string | undefined> {
  if (!internetMessageId) return undefined;
  const message = await db
    .selectFrom('messages')
    .select('id')
    .where('account_id', '=', accountId)
    .where('internet_message_id', '=', internetMessageId)
    .executeTakeFirst();
  return message?.id;
}

async function parseContent(
  context: ServerContext,
  message: MessageRow,
  { source, detachedAttachments }: FetchedMessage,
): Promise<DraftContent> {
  const { to, subject, referenceIds } = parseHeaders(source);
  const { cc, bcc, names, text, attachments, simplified } =
    await context.mime.parseDraftBody(source);
  const allAttachments = [...attachments, ...detachedAttachments.map(normalizeAttachmentMetadata)];
  return {
    accountId: message.account_id,
    to: to.map((mailbox) => mailbox.address),
    cc,
    bcc,
    names,
    subject,
    body: text,
    attachmentIds: await copyAttachments(context, message, allAttachments),
    inReplyTo: await findMessageId(context.db, message.account_id, referenceIds.at(-1)),
    omittedAttachmentIds: [],
    formattingRemoved: simplified === true,
  };
}

export async function openDraft(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<OpenedDraft> {
  const { row: indexedMessage, header } = await getUserMessage(context.db, userId, messageId);
  if (header.folder !== 'drafts')
    throw new ApiError('not_found', `Message ${messageId} is not a draft`);
  const fetched = await fetchMessageSource(context, indexedMessage);
  // The fetch follows a draft that another client has just replaced, which changes its provider id.
  const { row: message } = await getUserMessage(context.db, userId, messageId);

  const draft = await findOrCreateDraft(context, message);
  const content =
    (await readStoredContent(context, draft, fetched)) ??
    (await parseContent(context, message, fetched));
  const attachments = await renewUploads(context, userId, content.attachmentIds);
  return { ...content, attachments, draftId: draft.id };
}
