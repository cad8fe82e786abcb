import { ApiError, type OutgoingContent } from '@letterdone/core';
import { domainToASCII } from 'node:url';
import type { ServerContext } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import { getUserMessage } from '../messages/message-headers';
import { readFromProvider } from '../messages/read-from-provider';
import { composeMessage } from '../mime/compose-message';
import { createForwardBody, type ComposedBody } from '../mime/forward-body';
import type { Mailbox } from '../mime/headers';
import type { OutgoingMessage } from '../providers/outgoing-mail';
import { loadMessage } from '../reading/message-content';
import { copyAttachments, copyMessageSource } from './uploads/copy-attachments';
import { openUpload, renewUploads } from './uploads/uploads';
import { assertMessageSize, findAnsweredMessage } from './validate-content';

interface ThreadPosition {
  referenceIds: string[];
  providerThreadId: string | null;
}

export interface BuiltMessage extends OutgoingMessage {
  /** The user's uploads, and the copies of a forward's attachments. */
  uploadIds: string[];
}

export function createInternetMessageId(uniqueId: string, account: MailAccountRow): string {
  return `<${uniqueId}@${account.address.split('@').at(-1)}>`;
}

/** Punycode spares the SMTP server the need for SMTPUTF8. */
function encodeDomain(address: string): string {
  return address.replace(/[^@]+$/, (domain) => domainToASCII(domain) || domain);
}

function listUniqueAddresses(mailboxes: Mailbox[]): string[] {
  return [...new Map(mailboxes.map(({ address }) => [address.toLowerCase(), address])).values()];
}

/** Where the answered message is gone or out of reach, its Message-ID in the index has to do. */
async function findThreadPosition(
  context: ServerContext,
  account: MailAccountRow,
  { inReplyTo }: OutgoingContent,
): Promise<ThreadPosition> {
  const row = inReplyTo && (await findAnsweredMessage(context.db, account.user_id, inReplyTo));
  if (!row) return { referenceIds: [], providerThreadId: null };
  const original = await readFromProvider(context, row, async (provider, providerId) => {
    const [message] = await provider.fetchHeaders([providerId]);
    return message ?? null;
  }).catch((error: unknown) => {
    if (error instanceof ApiError) return null;
    throw error;
  });
  const earlierIds = original?.headers.referenceIds ?? [];
  return {
    referenceIds: row.internet_message_id ? [...earlierIds, row.internet_message_id] : earlierIds,
    providerThreadId: row.account_id === account.id ? (original?.providerThreadId ?? null) : null,
  };
}

async function buildBody(
  context: ServerContext,
  userId: string,
  { body: text, forwardOf, omittedAttachmentIds }: OutgoingContent,
): Promise<{ body: ComposedBody; copiedUploadIds: string[] }> {
  if (!forwardOf) return { body: { text }, copiedUploadIds: [] };
  const original = await loadMessage(context, userId, forwardOf, { showRemoteImages: true });
  const { row } = await getUserMessage(context.db, userId, forwardOf);
  const attachments = original.attachments.filter(({ id }) => !omittedAttachmentIds.includes(id));
  const copiedUploadIds = await copyAttachments(context, row, attachments);
  if (original.simplified) copiedUploadIds.push(await copyMessageSource(context, row));
  return { body: createForwardBody(text, original), copiedUploadIds };
}

/** Builds the MIME message of a send or a draft. Throws `too_large` above the account's limit. */
export async function buildMessage(
  context: ServerContext,
  account: MailAccountRow,
  content: OutgoingContent,
  { internetMessageId, date }: { internetMessageId: string; date: Date },
): Promise<BuiltMessage> {
  const { referenceIds, providerThreadId } = await findThreadPosition(context, account, content);
  const { body, copiedUploadIds } = await buildBody(context, account.user_id, content);
  const uploadIds = [...copiedUploadIds, ...content.attachmentIds];
  const uploads = await renewUploads(context, account.user_id, uploadIds);

  const toMailbox = (address: string) => ({
    address: encodeDomain(address),
    name: content.names[address] ?? '',
  });
  const recipients = {
    to: content.to.map(toMailbox),
    cc: content.cc.map(toMailbox),
    bcc: content.bcc.map(toMailbox),
  };
  const composed = await composeMessage({
    ...recipients,
    from: { address: account.address, name: account.sender_name },
    subject: content.subject,
    date,
    internetMessageId,
    referenceIds,
    body,
    attachments: uploads.map((upload) => ({
      ...upload,
      openContent: () => openUpload(context, upload),
    })),
  });
  assertMessageSize(account, composed.sourceBytes);
  return {
    ...composed,
    internetMessageId,
    providerThreadId,
    recipients: listUniqueAddresses(Object.values(recipients).flat()),
    uploadIds,
  };
}
