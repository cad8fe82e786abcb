import type { Attachment } from '@letterdone/core';
import { Readable } from 'node:stream';
import type { ServerContext } from '../../context';
import type { MessageRow } from '../../db/tables/mail-index';
import { streamAttachment } from '../../reading/attachments';
import { fetchMessageSource } from '../../reading/message-content';
import { hashValues } from '../../sync/store/message-identity';
import { storeUpload } from './store-upload';

/** Copies attachments of `message` from its provider into uploads, and returns their ids. */
export async function copyAttachments(
  context: ServerContext,
  message: MessageRow,
  attachments: Attachment[],
): Promise<string[]> {
  const uploadIds: string[] = [];
  for (const attachment of attachments) {
    // A draft that another client edits can keep its ids while its attachments change.
    const sourceKey = hashValues(message.id, message.provider_id, attachment);
    const earlierCopy = await context.db
      .selectFrom('uploads')
      .select('id')
      .where('user_id', '=', message.user_id)
      .where('source_key', '=', sourceKey)
      .where('is_complete', '=', true)
      .executeTakeFirst();
    if (earlierCopy) {
      uploadIds.push(earlierCopy.id);
      continue;
    }
    await streamAttachment(context, message, attachment.id, async (content) => {
      const upload = await storeUpload(context, message.user_id, { ...content, sourceKey });
      uploadIds.push(upload.id);
    });
  }
  return uploadIds;
}

/** For a message that could not be parsed in full, so that its forward loses nothing. */
export async function copyMessageSource(
  context: ServerContext,
  message: MessageRow,
): Promise<string> {
  const { source } = await fetchMessageSource(context, message);
  const upload = await storeUpload(context, message.user_id, {
    name: 'message.eml',
    contentType: 'message/rfc822',
    content: Readable.from([source]),
  });
  return upload.id;
}
