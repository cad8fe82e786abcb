import { parse as parseDates } from 'chrono-node';
import dayjs from 'dayjs';
import type { PromptMessage } from '../../../server/src/ai/language-model';

const LIST_MARKER = /^(?:[-*•]|\d+[.)]) +/;
const REQUEST_OPENING = /^(?:.*?\b(?:could|can|would|will) you(?: please)?|.*?\bplease),? /i;
const MAX_ITEM_COUNT = 10;

interface Task {
  instructions: string;
  sender: string;
  mailDate: Date;
  text: string;
  sentences: string[];
  question: string;
}

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function splitSentences(text: string): string[] {
  return text
    .replace(/^>.*$/gm, '')
    .split(/\n\s*\n|\n(?= *(?:[-*•]|\d+[.)]) )/)
    .flatMap((block) =>
      block
        .replace(/\s+/g, ' ')
        .trim()
        .split(/(?<=[.!?。])(?<!^\d+\.) /),
    )
    .filter((sentence) => sentence.length > 10 && !sentence.endsWith(','));
}

function parseTask(messages: PromptMessage[]): Task {
  const emails = messages[1]?.content.match(/(?<=<email>\n)[^]*?(?=\n<\/email>)/g) ?? [];
  const text = emails
    .map((email) => email.replace(/^From: .*\nDate: .*\nSubject: .*\n\n/, ''))
    .join('\n\n');
  return {
    instructions: messages[0]?.content ?? '',
    sender: /^From: ([^\s@]+)/.exec(emails[0] ?? '')?.[1] ?? 'there',
    mailDate: dayjs(/^Date: \w+, (.*)$/m.exec(emails[0] ?? '')?.[1]).toDate(),
    text,
    sentences: splitSentences(text),
    question: messages.at(-1)?.content.split('</email>').at(-1) ?? '',
  };
}

/** The opening sentence, and the first few that hold a number or a request. */
function summarizeEmail({ sentences: [first, ...others], text }: Task): string {
  const facts = others.filter((sentence) => /\d/.test(sentence) || REQUEST_OPENING.test(sentence));
  return [first ?? text, ...facts.slice(0, 3)]
    .map((sentence) => sentence.replace(LIST_MARKER, '').slice(0, 300))
    .join(' ');
}

function findDueTime(sentence: string, mailDate: Date): string | null {
  const start = parseDates(sentence, mailDate, { forwardDate: true })[0]?.start;
  if (!start?.isCertain('day') && !start?.isCertain('weekday')) return null;
  return dayjs(start.date()).format(start.isCertain('hour') ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD');
}

/** The items of a list or, where there is none, the sentences that ask for something. */
function extractActions({ sentences, mailDate }: Task): string {
  const listItems = sentences.filter((sentence) => LIST_MARKER.test(sentence));
  const requests =
    listItems.length > 0
      ? listItems
      : sentences.filter((sentence) => REQUEST_OPENING.test(sentence));
  const items = requests.slice(0, MAX_ITEM_COUNT).map((sentence) => {
    const quote = sentence.replace(LIST_MARKER, '');
    const title = capitalize(quote.replace(REQUEST_OPENING, '').replace(/[.!?]$/, ''));
    return { title, quote, dueAt: findDueTime(quote, mailDate) };
  });
  return JSON.stringify({ items });
}

/** It knows no languages, so it names the target and repeats the text. */
function translateEmail({ instructions, text }: Task): string {
  return `[${/into (.*)\./.exec(instructions)?.[1]}] ${text}`;
}

function draftReply({ instructions, sender }: Task): string {
  const instruction = /instruction: (?!none$)(.*?)\.?$/m.exec(instructions)?.[1];
  const reply = capitalize(
    instruction?.replace(/^(?:say|tell \w+)(?: that)? /i, '') ?? 'I will get back to you soon',
  );
  return `Hi ${sender},\n\nThanks for your message. ${reply}.`;
}

function rewriteText({ instructions, text, sentences }: Task): string {
  const tidyText = capitalize(
    text
      .replace(/ +/g, ' ')
      .replace(/\bi\b/g, 'I')
      .replace(/\p{L}$/u, '$&.'),
  );
  if (instructions.includes('is formal')) return `Good day,\n\n${tidyText}\n\nKind regards`;
  if (instructions.includes('is friendly')) return `${tidyText} Thanks so much!`;
  if (!instructions.includes('is shorter') || sentences.length < 2) return tidyText;
  return sentences.slice(0, Math.ceil(sentences.length / 2)).join(' ');
}

/** For the questions that the app suggests, which share no words with their answers. */
function findSuggestedAnswer({ question, sentences, mailDate }: Task): string | undefined {
  const requests = sentences.filter((sentence) => REQUEST_OPENING.test(sentence));
  if (/asked of me/i.test(question)) return requests[0];
  if (!/deadline/i.test(question)) return undefined;
  return [...requests, ...sentences].find((sentence) => findDueTime(sentence, mailDate));
}

/** Quotes the sentence that shares the most words with the question. */
function answerQuestion(task: Task): string {
  const suggestedAnswer = findSuggestedAnswer(task);
  if (suggestedAnswer) return `The email says: “${suggestedAnswer.replace(LIST_MARKER, '')}”`;

  const { question, sentences } = task;
  const words = question.toLowerCase().match(/[\p{L}\d]{4,}/gu) ?? [];
  const countMatches = (sentence: string) =>
    words.filter((word) => sentence.toLowerCase().includes(word)).length;
  const [best] = sentences.toSorted((first, second) => countMatches(second) - countMatches(first));
  if (!best) return 'The email does not say.';
  const introduction =
    countMatches(best) > 0 ? 'The email says' : 'The email does not say. It begins';
  return `${introduction}: “${best.replace(LIST_MARKER, '')}”`;
}

const RULE_BY_FIRST_WORD: Record<string, (task: Task) => string> = {
  Summarize: summarizeEmail,
  Extract: extractActions,
  Translate: translateEmail,
  Draft: draftReply,
  Rewrite: rewriteText,
};

/** Answers the server's prompts by fixed rules. It is no language model. */
export function deriveAnswer(messages: PromptMessage[]): string {
  const task = parseTask(messages);
  const [firstWord = ''] = task.instructions.split(' ');
  return (RULE_BY_FIRST_WORD[firstWord] ?? answerQuestion)(task);
}
