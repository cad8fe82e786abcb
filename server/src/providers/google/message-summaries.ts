import type { gmail_v1 } from '@googleapis/gmail';
import { parseHeaders } from '../../mime/headers';
import { createSnippet } from '../../mime/snippet';
import type { ProviderMessage } from '../mail-provider';
import { hasAttachments } from '../parts/body-structure';
import type { VendorRequest } from '../vendor-client';
import { allowNotFound } from '../vendor-errors';
import { getMessagePath, type GmailClient } from './gmail-client';
import { readLabels } from './labels';
import { buildHeaderBlock, toPartNode } from './payload';

const PART_FIELDS = 'partId,mimeType,filename,headers,body/attachmentId';
const PAYLOAD_FIELDS = `${PART_FIELDS},parts(${PART_FIELDS},parts(${PART_FIELDS},parts))`;

/** Only `full` has the part tree. The field mask leaves out the bodies of its first three levels. */
const SUMMARY_QUERY = {
  format: 'full',
  fields: `id,threadId,labelIds,snippet,internalDate,payload(${PAYLOAD_FIELDS})`,
};

/** Null where the message is gone. */
export function getMessage(client: GmailClient, messageId: string, query: VendorRequest['query']) {
  const request = { path: getMessagePath(messageId), query };
  return allowNotFound(client.requestJson<gmail_v1.Schema$Message>('getMessage', request));
}

function toProviderMessage(message: gmail_v1.Schema$Message): ProviderMessage {
  const payload = message.payload ?? {};
  // Gmail's snippet is HTML-escaped.
  const content = Buffer.from(message.snippet ?? '');
  return {
    providerId: message.id ?? '',
    providerThreadId: message.threadId ?? null,
    ...readLabels(message.labelIds ?? []),
    headers: parseHeaders(buildHeaderBlock(payload)),
    receivedAt: new Date(Number(message.internalDate ?? 0)),
    hasAttachments: hasAttachments(toPartNode(payload)),
    snippet: createSnippet({ content, contentType: 'text/html', charset: 'utf-8' }),
  };
}

/** In the order of `messageIds`, without the messages that are gone. */
export async function fetchSummaries(
  client: GmailClient,
  messageIds: string[],
): Promise<ProviderMessage[]> {
  const messages = await Promise.all(messageIds.map((id) => getMessage(client, id, SUMMARY_QUERY)));
  return messages.filter((message) => message !== null).map(toProviderMessage);
}
