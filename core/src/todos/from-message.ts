import { removeUnstorableCharacters, truncateText } from '../api';
import type { MessageHeader } from '../messages';
import { MAX_TODO_TITLE_LENGTH, type TodoLink } from './schemas';

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** Turns `text`, such as a subject, into a valid title. Returns null if nothing visible is left. */
export function createTodoTitle(text: string): string | null {
  const line = removeUnstorableCharacters(text).replace(/\s+/g, ' ').trim();
  const title = truncateText(line, MAX_TODO_TITLE_LENGTH).trim();
  return VISIBLE_CHARACTER.test(title) ? title : null;
}

export function createTodoLink(message: MessageHeader): TodoLink {
  return {
    accountId: message.accountId,
    messageId: message.id,
    threadId: message.threadId,
    subject: message.subject,
    from: message.from,
    fromName: message.fromName,
    date: message.date,
    available: true,
    reply: null,
  };
}
