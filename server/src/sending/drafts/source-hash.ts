import type { FetchedMessage } from '../../providers/mail-provider';
import type { MimeProcessor } from '../../mime/mime-processor';
import { parseHeaders } from '../../mime/headers';
import { hashValues } from '../../sync/store/message-identity';

/** Hashes the parsed content, because a provider can generate new MIME boundaries on each fetch. */
export async function computeSourceHash(
  mime: MimeProcessor,
  { source, detachedAttachments }: FetchedMessage,
): Promise<string> {
  const { to, subject } = parseHeaders(source);
  const detachedFiles = detachedAttachments.map(({ name, size }) => ({ name, size }));
  return hashValues(to, subject, await mime.parseDraftBody(source), detachedFiles);
}
