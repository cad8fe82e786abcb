import {
  simpleParser,
  type Attachment as ParsedAttachment,
  type ParsedMail,
  type StructuredHeader,
} from 'mailparser';
import {
  ALTERNATIVE_BODY_TYPES,
  normalizeAttachmentMetadata,
  SOURCE_ATTACHMENT_PREFIX,
} from './attachment-metadata';
import type { EmbeddedPart } from './html/image-resolver';

export interface FilePart extends EmbeddedPart {
  id: string;
  name: string;
  hasAttachmentDisposition: boolean;
}

export interface MessageParts {
  /** All HTML parts joined, not yet sanitized. */
  html: string;
  text: string;
  files: FilePart[];
  /** A multipart message without its boundary is all preamble, which the parser discards. */
  isBoundaryMissing: boolean;
}

function createFilePart(attachment: ParsedAttachment, index: number): FilePart {
  const urls = [
    attachment.cid && `cid:${attachment.cid}`,
    attachment.headers.get('content-location'),
  ];
  return normalizeAttachmentMetadata({
    id: SOURCE_ATTACHMENT_PREFIX + index,
    name: attachment.filename ?? '',
    contentType: attachment.contentType || '',
    content: attachment.content,
    urls: urls.filter((url) => typeof url === 'string'),
    hasAttachmentDisposition: attachment.contentDisposition === 'attachment',
  });
}

function isBoundaryMissing(mail: ParsedMail, source: Buffer): boolean {
  const contentType = mail.headers.get('content-type') as StructuredHeader | undefined;
  if (!contentType || !/^multipart\//i.test(contentType.value)) return false;
  const { boundary } = contentType.params;
  return !boundary || !source.includes(`\n--${boundary.trimEnd()}`);
}

/** Rejects where `source` exceeds mailparser's limits of 1,000 parts and 1 MB of headers a part. */
export async function parseMessageParts(source: Buffer): Promise<MessageParts> {
  const mail = await simpleParser(source, {
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextLinks: true,
    checksumAlgo: false,
  });
  return {
    html: mail.html || '',
    text: mail.text ?? '',
    files: mail.attachments
      .map(createFilePart)
      .filter((file) => !ALTERNATIVE_BODY_TYPES.has(file.contentType)),
    isBoundaryMissing: isBoundaryMissing(mail, source),
  };
}
