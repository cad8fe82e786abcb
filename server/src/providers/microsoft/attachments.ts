import type { Attachment } from '@letterdone/core';
import type { FileAttachment } from '@microsoft/microsoft-graph-types';
import type { AttachmentContent } from '../mail-provider';
import type { VendorClient } from '../vendor-client';
import { allowNotFound } from '../vendor-errors';
import { getMessagePath } from './graph-client';

/** Without `$select`, each file comes with its bytes. `contentId` is valid only with its type. */
const ATTACHMENTS_EXPANSION =
  'attachments($select=id,name,contentType,size,microsoft.graph.fileAttachment/contentId)';

export type GraphAttachment = FileAttachment & { id: string; size: number; '@odata.type': string };

export function getAttachmentContentPath(messageId: string, attachment: GraphAttachment): string {
  return `${getMessagePath(messageId)}/attachments/${encodeURIComponent(attachment.id)}/$value`;
}

/** Null where the message is gone. A cloud link is left out: it has no bytes, and the body holds its URL. */
export async function listAttachments(
  client: VendorClient,
  messageId: string,
): Promise<GraphAttachment[] | null> {
  const message = await allowNotFound(
    client.requestJson<{ attachments?: GraphAttachment[] }>({
      path: getMessagePath(messageId),
      query: { $select: 'id', $expand: ATTACHMENTS_EXPANSION },
    }),
  );
  if (!message) return null;
  const { attachments = [] } = message;
  return attachments.filter(
    (item) => item['@odata.type'] !== '#microsoft.graph.referenceAttachment',
  );
}

export function describeAttachment(attachment: GraphAttachment): Attachment {
  const { id, size, name, contentType } = attachment;
  // An attached message is named by its subject, and its content is MIME.
  if (attachment['@odata.type'] === '#microsoft.graph.itemAttachment') {
    return { id, size, name: name ? `${name}.eml` : '', contentType: 'message/rfc822' };
  }
  return { id, size, name: name ?? '', contentType: contentType ?? '' };
}

export async function openAttachment(
  client: VendorClient,
  messageId: string,
  attachmentId: string,
): Promise<AttachmentContent | null> {
  const attachments = await listAttachments(client, messageId);
  const attachment = attachments?.find(({ id }) => id === attachmentId);
  if (!attachment) return null;
  const path = getAttachmentContentPath(messageId, attachment);
  const response = await allowNotFound(client.requestStream({ path }));
  const { name, contentType } = describeAttachment(attachment);
  return response && { name, contentType, content: response.body };
}
