import type { ParsedResult } from 'chrono-node';
import { casual as german } from 'chrono-node/de';
import { casual as americanEnglish, GB as britishEnglish } from 'chrono-node/en';
import { casual as spanish } from 'chrono-node/es';
import { casual as french } from 'chrono-node/fr';
import { casual as japanese } from 'chrono-node/ja';
import { toBareDate } from './dateParts';

/** By language tag, or else by language. English outside the US writes the day before the month. */
const PARSERS = new Map([
  ['en-US', americanEnglish],
  ['de', german],
  ['es', spanish],
  ['fr', french],
  ['ja', japanese],
]);

/** The words that join a date to its sentence, and that chrono leaves out of its match. */
const PRECEDING_CONNECTORS =
  /(?:\s(?:by|before|until|due|on|at|bis|zum|am|para|el|avant|pour|le))+\s*$/i;
const FOLLOWING_CONNECTOR = /^(?:までに|まで|に)/;

export interface DuePhrase {
  dueAt: string;
  /** The text without the phrase, or all of it if nothing else is left. */
  remainingText: string;
}

/** False for a past date, for "now", and for a month alone, as in "December receipts". */
function isUpcomingDate({ start }: ParsedResult, now: Date): boolean {
  if (start.isCertain('hour')) return start.date() > now;
  const hasDay = start.isCertain('day') || start.isCertain('weekday');
  return hasDay && toBareDate(start.date()) >= toBareDate(now);
}

/** Finds the last upcoming date in words in `text`, such as "friday 5pm". */
export function findDuePhrase(text: string, languageTag: string, now: Date): DuePhrase | null {
  const parser = PARSERS.get(languageTag) ?? PARSERS.get(languageTag.slice(0, 2)) ?? britishEnglish;
  const match = parser
    .parse(text, now, { forwardDate: true })
    .filter((result) => isUpcomingDate(result, now))
    .at(-1);
  if (!match) return null;

  const textBefore = text.slice(0, match.index).replace(PRECEDING_CONNECTORS, '');
  const textAfter = text.slice(match.index + match.text.length).replace(FOLLOWING_CONNECTOR, '');
  return {
    dueAt: match.start.isCertain('hour') ? match.date().toISOString() : toBareDate(match.date()),
    remainingText: (textBefore.trimEnd() + textAfter).trim() || text,
  };
}
