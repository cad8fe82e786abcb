import type { Message } from '@microsoft/microsoft-graph-types';
import type { FetchedMessage } from '../mail-provider';
import { withOpenTimeout } from '../open-timeout';
import type { VendorClient } from '../vendor-client';
import { allowNotFound } from '../vendor-errors';
import {
  describeAttachment,
  getAttachmentContentPath,
  listAttachments,
  type GraphAttachment,
} from './attachments';
import { getMessagePath, requestEach, type GraphMailbox } from './graph-client';
import {
  collectHeaders,
  formatHeaderLines,
  HEADER_PROPERTIES,
  REFERENCES_EXPANSION,
} from './message-headers';
import { rebuildSource } from './rebuild-source';

/** A message whose attachments total less than this is fetched whole. */
const MAX_EMBEDDED_BYTES = 256 * 1024;
/** Inline images beyond these limits are offered as attachments. Each costs a request. */
const MAX_INLINE_IMAGE_BYTES = 9 * 1024 * 1024;
const MAX_INLINE_IMAGE_COUNT = 30;

/** Graph shows all the parts of a signed message as one attachment, so only its source has them. */
function shouldFetchWhole(attachments: GraphAttachment[]): boolean {
  const totalBytes = attachments.reduce((sum, { size }) => sum + size, 0);
  const isSigned = attachments.some(({ contentType }) => contentType === 'multipart/signed');
  return totalBytes < MAX_EMBEDDED_BYTES || isSigned;
}

function selectInlineImages(attachments: GraphAttachment[], html: string): GraphAttachment[] {
  const candidates = attachments.filter(
    ({ contentId }) => contentId && html.includes(`cid:${contentId}`),
  );
  const images: GraphAttachment[] = [];
  let remainingBytes = MAX_INLINE_IMAGE_BYTES;
  for (const candidate of candidates.slice(0, MAX_INLINE_IMAGE_COUNT)) {
    if (candidate.size > remainingBytes) continue;
    images.push(candidate);
    remainingBytes -= candidate.size;
  }
  return images;
}

async function fetchByParts(
  { client, address }: GraphMailbox,
  providerId: string,
  attachments: GraphAttachment[],
): Promise<FetchedMessage> {
  const message = await client.requestJson<Message>({
    path: getMessagePath(providerId),
    query: { $select: `${HEADER_PROPERTIES},body`, $expand: REFERENCES_EXPANSION },
  });
  const content = message.body?.content ?? '';
  const body = message.body?.contentType === 'html' ? { html: content } : { text: content };
  const inlineImages = selectInlineImages(attachments, body.html ?? '');
  const imageParts = await requestEach(inlineImages, async (image) => ({
    filename: image.name ?? '',
    contentType: image.contentType ?? '',
    cid: image.contentId ?? '',
    content: await client.requestBuffer({ path: getAttachmentContentPath(providerId, image) }),
  }));

  const headerLines = formatHeaderLines(collectHeaders(message, address));
  return {
    source: await rebuildSource(headerLines, { ...body, attachments: imageParts }),
    detachedAttachments: attachments
      .filter((item) => !inlineImages.includes(item))
      .map(describeAttachment),
  };
}

/** It lists the attachments first, because `hasAttachments` ignores inline images of any size. */
async function fetchWholeOrByParts(
  mailbox: GraphMailbox,
  providerId: string,
): Promise<FetchedMessage | null> {
  const attachments = await listAttachments(mailbox.client, providerId);
  if (!attachments) return null;
  if (!shouldFetchWhole(attachments)) {
    return allowNotFound(fetchByParts(mailbox, providerId, attachments));
  }
  const path = `${getMessagePath(providerId)}/$value`;
  const source = await allowNotFound(mailbox.client.requestBuffer({ path }));
  return source && { source, detachedAttachments: [] };
}

export function fetchMessage(
  mailbox: GraphMailbox,
  providerId: string,
): Promise<FetchedMessage | null> {
  return withOpenTimeout((signal) => {
    const client: VendorClient = {
      ...mailbox.client,
      requestJson: (request) => mailbox.client.requestJson({ ...request, signal }),
      requestBuffer: (request) => mailbox.client.requestBuffer({ ...request, signal }),
    };
    return fetchWholeOrByParts({ ...mailbox, client }, providerId);
  });
}
