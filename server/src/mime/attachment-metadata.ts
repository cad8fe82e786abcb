import { truncateText } from '@letterdone/core';
import libmime from 'libmime';
import { extname } from 'node:path/posix';

/** Sets the attachments inside a source apart from those that a provider streams by its own ids. */
export const SOURCE_ATTACHMENT_PREFIX = 'source-';

const DEFAULT_CONTENT_TYPE = 'application/octet-stream';
/** The limit of the file systems on iOS and Android. */
const MAX_FILE_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 16;

const CONTENT_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;
/** A bidirectional override can show "fdp.exe" as "exe.pdf". */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Surrogate}]/gu;
const RESERVED_CHARACTERS = /[/\\<>:"|?*]/g;

const DEFAULT_NAMES = new Map([
  ['message/rfc822', 'message.eml'],
  ['text/calendar', 'invite.ics'],
  ['text/rfc822-headers', 'headers.txt'],
]);

/** Versions of the body for other clients (AMP, Apple Watch), which are not attachments. */
export const ALTERNATIVE_BODY_TYPES = new Set(['text/x-amp-html', 'text/watch-html']);

function normalizeContentType(contentType: string): string {
  return CONTENT_TYPE.test(contentType) ? contentType.toLowerCase() : DEFAULT_CONTENT_TYPE;
}

function truncateFileName(name: string): string {
  if (Buffer.byteLength(name) <= MAX_FILE_NAME_BYTES) return name;
  const extension = truncateText(extname(name), MAX_EXTENSION_LENGTH);
  const stemBuffer = new Uint8Array(MAX_FILE_NAME_BYTES - Buffer.byteLength(extension));
  const { read: stemLength } = new TextEncoder().encodeInto(name, stemBuffer);
  return name.slice(0, stemLength) + extension;
}

function createFileName(fileName: string, contentType: string): string {
  const name = fileName
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[\s./\\]+/, '')
    .replace(RESERVED_CHARACTERS, '_')
    .trim();
  if (name !== '') return truncateFileName(name);
  return DEFAULT_NAMES.get(contentType) ?? `attachment.${libmime.detectExtension(contentType)}`;
}

/** Makes `name` safe as one path segment, and derives it from the type where it is empty. */
export function normalizeAttachmentMetadata<Metadata extends { name: string; contentType: string }>(
  metadata: Metadata,
): Metadata {
  const contentType = normalizeContentType(metadata.contentType);
  return { ...metadata, contentType, name: createFileName(metadata.name, contentType) };
}

export function isSourceAttachmentId(attachmentId: string): boolean {
  return attachmentId.startsWith(SOURCE_ATTACHMENT_PREFIX);
}
