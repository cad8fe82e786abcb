import { removeUnstorableCharacters } from '@letterdone/core';
import { stripVTControlCharacters } from 'node:util';

/** Soft hyphen, combining grapheme joiner, zero-width space, word joiner and byte order mark. */
const PADDING_CHARACTERS = /\u034f|[\u00ad\u200b\u2060\ufeff]/g;
/** Joiners have a meaning only inside a word (Persian) or an emoji sequence. */
const DETACHED_JOINERS = /(?<=^|\s)\p{Join_Control}+|\u200c(?=\s|\u200c|$)/gu;
/** Tag characters mirror ASCII invisibly. Their one visible use is in a subdivision flag. */
const FLAG_OR_TAG_CHARACTER =
  /(\u{1f3f4}[\u{e0061}-\u{e007a}]{5}\u{e007f})|[\u{e0000}-\u{e007f}]/gu;
const CONTROL_CHARACTERS = /[^\P{Cc}\t\n]/gu;

/** Drops preheader padding, control characters and text that only a program could read. */
export function removeInvisibleCharacters(text: string): string {
  return removeUnstorableCharacters(stripVTControlCharacters(text))
    .replace(CONTROL_CHARACTERS, '')
    .replace(PADDING_CHARACTERS, '')
    .replace(DETACHED_JOINERS, '')
    .replace(FLAG_OR_TAG_CHARACTER, '$1');
}
