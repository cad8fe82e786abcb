import type { Message } from '@microsoft/microsoft-graph-types';
import { parseHeaders } from '../../mime/headers';
import { createSnippet } from '../../mime/snippet';
import type { MessagePreview, ProviderMessage } from '../mail-provider';
import { allowNotFound } from '../vendor-errors';
import { getMessagePath, requestEach, type GraphMailbox } from './graph-client';
import {
  collectHeaders,
  formatHeaderLines,
  HEADER_PROPERTIES,
  REFERENCES_EXPANSION,
} from './message-headers';

export const SUMMARY_PROPERTIES = `${HEADER_PROPERTIES},parentFolderId,conversationId,receivedDateTime,isRead,hasAttachments,bodyPreview`;
/** A bounce from the user's own organization is not a multipart/report, but has this header. */
const EXCHANGE_BOUNCE_HEADER = 'x-ms-exchange-message-is-ndr';

/** A message with `SUMMARY_PROPERTIES`. */
export type GraphSummary = Message & {
  id: string;
  parentFolderId: string;
  receivedDateTime: string;
};

export function convertSummary(
  summary: GraphSummary,
  mailboxAddress: string,
): ProviderMessage & MessagePreview {
  const headerLines = formatHeaderLines(collectHeaders(summary, mailboxAddress));
  const headers = parseHeaders(Buffer.from(headerLines.join('\r\n')));
  const isBounce = summary.internetMessageHeaders?.some(
    ({ name }) => name?.toLowerCase() === EXCHANGE_BOUNCE_HEADER,
  );
  const preview = Buffer.from(summary.bodyPreview ?? '');
  return {
    providerId: summary.id,
    providerThreadId: summary.conversationId ?? null,
    folderProviderIds: [summary.parentFolderId],
    headers: isBounce ? { ...headers, kind: 'bounce' } : headers,
    receivedAt: new Date(summary.receivedDateTime),
    unread: !summary.isRead,
    hasAttachments: summary.hasAttachments === true,
    snippet: createSnippet({ content: preview, contentType: 'text/plain', charset: 'utf-8' }),
  };
}

export function fetchSummaries({ client, address }: GraphMailbox, providerIds: string[]) {
  const query = { $select: SUMMARY_PROPERTIES, $expand: REFERENCES_EXPANSION };
  return requestEach(providerIds, async (providerId) => {
    const request = { path: getMessagePath(providerId), query };
    const summary = await allowNotFound(client.requestJson<GraphSummary>(request));
    return summary && convertSummary(summary, address);
  });
}

export async function fetchPreviews(
  mailbox: GraphMailbox,
  providerIds: string[],
): Promise<Map<string, MessagePreview>> {
  const summaries = await fetchSummaries(mailbox, providerIds);
  return new Map(
    summaries.map(({ providerId, snippet, hasAttachments }) => [
      providerId,
      { snippet, hasAttachments },
    ]),
  );
}
