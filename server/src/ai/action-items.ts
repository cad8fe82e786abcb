import {
  MAX_TODO_TITLE_LENGTH,
  textSchema,
  timestampSchema,
  truncateText,
  type ActionItem,
} from '@letterdone/core';
import { z } from 'zod';
import { convertLocalTime } from './time-zones';

/** An object with no object inside it. Braces in its strings do not count. */
const FLAT_JSON_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;
const EMPTY_JSON_LIST = /\[\s*\]/;
const CHECKBOX = /^\s*[-*] \[ \]/m;

const localTimeSchema = z.iso.datetime({ local: true });
const proposalSchema = z.object({
  title: textSchema.trim().min(1),
  quote: textSchema.trim(),
  dueAt: z.string().catch(''),
});
type Proposal = z.infer<typeof proposalSchema>;

function parseProposal(json: string): Proposal[] {
  try {
    return [proposalSchema.parse(JSON.parse(json))];
  } catch {
    return [];
  }
}

/** Line wrapping, quote markers and typographic punctuation differ between a mail and its quote. */
function reduceToLetters(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function resolveDueTime(dueAt: string, timeZone: string | undefined): string | undefined {
  if (z.iso.date().safeParse(dueAt).success) return dueAt;
  const withSeconds = dueAt.replace(
    /[T ](\d\d:\d\d)(:\d\d)?/,
    (_match, time: string, seconds = ':00') => `T${time}${seconds}`,
  );
  if (timestampSchema.safeParse(withSeconds).success) return new Date(withSeconds).toISOString();
  if (!localTimeSchema.safeParse(withSeconds).success) return undefined;
  return convertLocalTime(withSeconds, timeZone).toISOString();
}

/**
 * Reads the items one by one, which also copes with a code fence, prose and a list that the output
 * cap cut off. Drops an item whose quote is not in `mailText`. Null where the answer is unusable.
 */
export function parseActionItems(
  answer: string,
  mailText: string,
  timeZone?: string,
): ActionItem[] | null {
  const proposals = (answer.match(FLAT_JSON_OBJECT) ?? []).flatMap(parseProposal);
  if (proposals.length === 0)
    return EMPTY_JSON_LIST.test(answer) && !CHECKBOX.test(answer) ? [] : null;

  const mailLetters = reduceToLetters(mailText);
  const items = proposals
    .filter(
      ({ quote }) => reduceToLetters(quote) !== '' && mailLetters.includes(reduceToLetters(quote)),
    )
    .map(({ title, quote, dueAt }) => ({
      title: truncateText(title.replace(/\s+/g, ' '), MAX_TODO_TITLE_LENGTH),
      dueAt: resolveDueTime(dueAt, timeZone),
      quote,
    }));
  return items.length > 0 ? items : null;
}
