import type { MessageBody } from '@letterdone/core';
import { readBodyHeaders } from './body-headers';
import { readHeaderFields } from './header-fields';
import { removeInvisibleCharacters } from './invisible-characters';

const MAX_RAW_SOURCE_BYTES = 128 * 1024;

/** The last resort for a source whose MIME structure is unreadable: its start, undecoded. */
export function readRawBody(source: Buffer): MessageBody {
  const sourceStart = source.subarray(0, MAX_RAW_SOURCE_BYTES);
  const sourceText = removeInvisibleCharacters(sourceStart.toString());
  const bodyIndex = sourceText.indexOf('\n\n');
  return {
    ...readBodyHeaders(readHeaderFields(sourceStart)),
    html: null,
    text: bodyIndex === -1 ? '' : sourceText.slice(bodyIndex).trim(),
    blockedImages: 0,
    attachments: [],
    simplified: true,
  };
}
