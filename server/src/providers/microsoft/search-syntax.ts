import { splitSearchWords, type ProviderSearchQuery } from '../search-query';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_TIME_MS = Date.UTC(9999, 0);
/** KQL has no escape for a wildcard, and also takes typographic quotes as quotes. */
const KQL_SYNTAX_CHARACTERS = /["\\*\u201c-\u201f\uff02]/g;

/** Clamped, since a year of more than four digits is a syntax error. */
function formatTime(timeMs: number): string {
  return new Date(Math.min(Math.max(timeMs, 0), MAX_TIME_MS)).toISOString();
}

function formatDay(timeMs: number): string {
  return formatTime(timeMs).slice(0, 'YYYY-MM-DD'.length);
}

function quoteWords(text: string): string[] {
  return splitSearchWords(text).map(
    (word) => `"${word.replace(KQL_SYNTAX_CHARACTERS, ' ').trim()}"`,
  );
}

export function hasWords({ text, from = '' }: ProviderSearchQuery): boolean {
  return splitSearchWords(`${text} ${from}`).length > 0;
}

/**
 * The `$search` value, or null where a word has only syntax characters and so cannot match. KQL
 * compares days, in a time zone that is not documented, so its bounds are wider than the query's.
 */
export function buildSearch({
  text,
  from = '',
  hasAttachment,
  after,
  before,
}: ProviderSearchQuery): string | null {
  if (quoteWords(`${text} ${from}`).includes('""')) return null;
  const terms = [
    // A term without a property covers the sender, the subject and the body.
    ...quoteWords(text).map((phrase) => `(${phrase} OR recipients:${phrase})`),
    ...quoteWords(from).map((phrase) => `from:${phrase}`),
    hasAttachment && 'hasAttachments:true',
    after && `received>=${formatDay(after.getTime() - DAY_MS)}`,
    before && `received<${formatDay(before.getTime() + 2 * DAY_MS)}`,
  ];
  return `"${terms.filter(Boolean).join(' AND ').replaceAll('"', '\\"')}"`;
}

/** For a query without words. Graph requires the `$orderby` property to lead the filter. */
export function buildFilter({ hasAttachment, after, before }: ProviderSearchQuery): string {
  const conditions = [
    `receivedDateTime ge ${formatTime(after?.getTime() ?? 0)}`,
    before && `receivedDateTime lt ${formatTime(before.getTime())}`,
    hasAttachment && 'hasAttachments eq true',
  ];
  return conditions.filter(Boolean).join(' and ');
}
