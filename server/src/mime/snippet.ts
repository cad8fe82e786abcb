import { truncateText } from '@letterdone/core';
import { decode as decodeCharset } from 'libmime/lib/charset';
import { decode as decodeQuotedPrintable } from 'libqp';
import { extractText } from './html/extract-text';
import { removeInvisibleCharacters } from './invisible-characters';

export const MAX_SNIPPET_LENGTH = 200;
/** How much of a part to fetch. HTML often has many kilobytes of CSS before its first word. */
export const SNIPPET_TEXT_BYTES = 2 * 1024;
export const SNIPPET_HTML_BYTES = 32 * 1024;

const MAX_SCANNED_TEXT_LENGTH = 4000;

/** With the attribution line above it, which ends in a colon and which Gmail can wrap. */
const QUOTATION = /^(?:(?:On .*\n)?.*[\d@].*:\n+|On .*\n?.{0,80}wrote:\n+)?>.*$/gm;
const OUTLOOK_QUOTATION = /^(?:-{2,8} ?Original Message ?-{2,8}$|_{20,80}\n\S+ ?: )[^]*/im;
/** Gmail's and Graph's previews have no line breaks, and can end inside the attribution. */
const FLATTENED_QUOTATION = / On .{4,25}\d{4}.{1,80}?(?: <\S| wrote:).*/;
const URL_REFERENCE = /[<([] ?(?:https?:\/\/|cid:|mailto:)[^\s>)\]]* ?[>)\]]?|https?:\/\/\S*/gi;
const IMAGE_PLACEHOLDER = /\[image:[^\]\n]{0,200}\]/g;
const HORIZONTAL_RULE = /[-=_*~#]{4,}/g;

export interface SnippetPart {
  /** The start of the part's body, still in its transfer encoding. It can end at any byte. */
  content: Buffer;
  /** `text/html`, or any other type for plain text. */
  contentType: string;
  transferEncoding?: string;
  charset?: string;
}

function decodeTransferEncoding(content: Buffer, transferEncoding = ''): Buffer {
  switch (transferEncoding.toLowerCase()) {
    case 'base64':
      return Buffer.from(content.toString('latin1'), 'base64');
    case 'quoted-printable':
      return decodeQuotedPrintable(content.toString('latin1').replace(/=[\dA-F\r]?$/i, ''));
    default:
      return content;
  }
}

/** Drops the character, entity or tag that the truncation cut in two. */
function decodePart({ content, contentType, transferEncoding, charset }: SnippetPart): string {
  const bytes = decodeTransferEncoding(content.subarray(0, SNIPPET_HTML_BYTES), transferEncoding);
  const text = decodeCharset(bytes, charset).replace(/\ufffd$/, '');
  if (contentType.toLowerCase() !== 'text/html') return text;
  return extractText(text.replace(/(?:&#?\w{0,10}|<\/?)$/, ''));
}

function condenseText(text: string): string {
  return text
    .replace(URL_REFERENCE, ' ')
    .replace(IMAGE_PLACEHOLDER, ' ')
    .replace(HORIZONTAL_RULE, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the first words of a part, without URLs, and without quoted text unless there is no
 * other. A hidden preheader is kept, because the sender wrote it for the message list.
 */
export function createSnippet(part: SnippetPart): string {
  const text = truncateText(removeInvisibleCharacters(decodePart(part)), MAX_SCANNED_TEXT_LENGTH);
  const unquotedText = text.replace(OUTLOOK_QUOTATION, '').replace(QUOTATION, '');
  const snippet =
    condenseText(unquotedText).replace(FLATTENED_QUOTATION, '') ||
    condenseText(text.replace(/^[> ]+/gm, ''));
  return truncateText(snippet, MAX_SNIPPET_LENGTH).trimEnd();
}
