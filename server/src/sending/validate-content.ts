import {
  ApiError,
  estimateMessageBytes,
  getMessageSizeLimit,
  type OutgoingContent,
} from '@letterdone/core';
import { getAccountRow } from '../accounts/account-queries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { MailAccountRow } from '../db/tables/accounts';
import type { MessageRow } from '../db/tables/mail-index';
import { getUserMessage } from '../messages/message-headers';
import { renewUploads } from './uploads/uploads';

export function assertMessageSize(account: MailAccountRow, messageBytes: number): void {
  const maxBytes = getMessageSizeLimit(account.max_message_bytes);
  if (messageBytes <= maxBytes) return;
  const message = `The message has ${messageBytes} bytes, and the account accepts ${maxBytes}`;
  throw new ApiError('too_large', message, { maxBytes });
}

/** Also finds a message that is gone: it can be deleted while the reply waits in the Outbox. */
export function findAnsweredMessage(
  db: Database,
  userId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

/** Checks that every id in `content` is the user's and that the size fits. Returns the account. */
export async function validateContent(
  context: ServerContext,
  userId: string,
  content: OutgoingContent,
): Promise<MailAccountRow> {
  const { db } = context;
  const { inReplyTo, forwardOf } = content;
  const account = await getAccountRow(db, userId, content.accountId);
  if (inReplyTo && !(await findAnsweredMessage(db, userId, inReplyTo))) {
    throw new ApiError('not_found', `inReplyTo: message ${inReplyTo} does not exist`, {
      field: 'inReplyTo',
    });
  }
  if (forwardOf) await getUserMessage(db, userId, forwardOf);
  const uploads = await renewUploads(context, userId, content.attachmentIds);
  const uploadSizes = uploads.map((upload) => upload.size);
  assertMessageSize(account, estimateMessageBytes(content.body, uploadSizes));
  return account;
}
