export interface TextSegment {
  text: string;
  /** Present when the segment is a link. */
  url?: string;
}

const LINK_PATTERN =
  /\b(?:https?:\/\/|www\.)[^\s<>"\u3000-\u303f\uff00-\uffef]{1,4000}|\b[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,8}/gi;
const TRAILING_PUNCTUATION = ".,;:!?'*’”»";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

export function isExternalUrl(url: string): boolean {
  return /^(https?|mailto|tel|sms):/i.test(url);
}

/** Removes the sentence's punctuation, but keeps a bracket that the link itself opened. */
function trimLink(match: string): string {
  let length = match.length;
  for (; length > 0; length -= 1) {
    const character = match.charAt(length - 1);
    const openingBracket = OPENING_BRACKETS[character];
    const isPartOfLink = openingBracket
      ? match.lastIndexOf(openingBracket, length - 1) > match.lastIndexOf(character, length - 2)
      : !TRAILING_PUNCTUATION.includes(character);
    if (isPartOfLink) break;
  }
  return match.slice(0, length);
}

function createUrl(link: string): string {
  if (/^https?:/i.test(link)) return link;
  return /^www\./i.test(link) ? `https://${link}` : `mailto:${link}`;
}

/** Splits plain text at its web and mail addresses. The segments concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    segments.push({ text: text.slice(offset, match.index) }, { text: link, url: createUrl(link) });
    offset = match.index + link.length;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
