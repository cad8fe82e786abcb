import { removeUnstorableCharacters, type Attachment, type MessageBody } from '@letterdone/core';
import { readBodyHeaders } from './body-headers';
import { readHeaderFields } from './header-fields';
import { readSubject } from './headers';
import { extractText } from './html/extract-text';
import { ImageResolver } from './html/image-resolver';
import { sanitizeHtml } from './html/sanitize-html';
import { createVisibilityTracker } from './html/visibility';
import { removeInvisibleCharacters } from './invisible-characters';
import { parseMessageParts, type FilePart, type MessageParts } from './message-parts';
import { readRawBody } from './raw-body';

const MAX_SIMPLIFIED_HTML_LENGTH = 4 * 1024 * 1024;
/** Clients mark a forwarded message up like a quotation, but it is the content. */
const FORWARD_SUBJECT = /^(?:\[[^\]]*\] ?)?(?:fwd?|wg|tr|rv|enc|i|vb|pd|转发|転送) ?[:：]/i;

export interface BodyOptions {
  showRemoteImages: boolean;
}

type BodyContent = Pick<MessageBody, 'html' | 'text' | 'blockedImages' | 'attachments'>;

function describeFile({ id, name, contentType, content }: FilePart): Attachment {
  return { id, name, contentType, size: content.length };
}

function normalizeBodyText(text: string): string {
  return removeInvisibleCharacters(text).replace(/^\n+/, '').trimEnd();
}

function createPlainContent(text: string, files: FilePart[]): BodyContent {
  return {
    html: null,
    text: normalizeBodyText(text),
    blockedImages: 0,
    attachments: files.map(describeFile),
  };
}

/** `text` comes from the HTML, because a plain alternative can say what the reader never sees. */
function createHtmlContent(
  parts: MessageParts,
  subject: string,
  options: BodyOptions,
): BodyContent {
  const images = new ImageResolver(parts.files, options.showRemoteImages);
  const { styleSheet, markup } = sanitizeHtml(removeUnstorableCharacters(parts.html), {
    images,
    foldQuotation: !FORWARD_SUBJECT.test(subject),
  });
  const text = normalizeBodyText(extractText(markup, createVisibilityTracker(styleSheet)));
  const isBlank = text === '' && !markup.includes('<img');
  if (isBlank && parts.text.trim() !== '') return createPlainContent(parts.text, parts.files);
  return {
    html: styleSheet === '' ? markup : `<style>${styleSheet}</style>${markup}`,
    text,
    blockedImages: images.blockedUrls.size,
    attachments: parts.files
      .filter((file) => file.hasAttachmentDisposition || !images.inlinedParts.has(file))
      .map(describeFile),
  };
}

export async function parseBody(source: Buffer, options: BodyOptions): Promise<MessageBody> {
  const fields = readHeaderFields(source);
  const parts = await parseMessageParts(source);
  if (parts.isBoundaryMissing) return readRawBody(source);
  const content =
    parts.html === ''
      ? createPlainContent(parts.text, parts.files)
      : createHtmlContent(parts, readSubject(fields), options);
  return { ...readBodyHeaders(fields), ...content };
}

/** For a message on which `parseBody` failed: its text and attachments, without HTML. */
export async function parseSimplifiedBody(source: Buffer): Promise<MessageBody> {
  const { html, text, files } = await parseMessageParts(source);
  const readableText = extractText(html.slice(0, MAX_SIMPLIFIED_HTML_LENGTH)) || text;
  return {
    ...readBodyHeaders(readHeaderFields(source)),
    ...createPlainContent(readableText, files),
    simplified: true,
  };
}

/** For editing as plain text. It prefers the plain alternative, which spells out the links. */
export async function parseDraftBody(source: Buffer): Promise<MessageBody> {
  const { html, text, files } = await parseMessageParts(source);
  return {
    ...readBodyHeaders(readHeaderFields(source)),
    ...createPlainContent(text.trim() === '' ? extractText(html) : text, files),
    simplified: html !== '',
  };
}
