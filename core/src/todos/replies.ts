import { getDeadline, getDueSection, isBareDate } from './order';
import type { Todo } from './schemas';

export type ReplyStatus = 'waiting' | 'newReply' | 'replied' | 'bounced';

type FollowedTodo = Pick<Todo, 'link' | 'waiting' | 'done' | 'dueAt' | 'createdAt'>;

/** What has happened in the conversation of an open to-do, or null if there is nothing to show. */
export function getReplyStatus({
  link,
  waiting,
  done,
  createdAt,
}: FollowedTodo): ReplyStatus | null {
  if (done) return null;
  const reply = link?.reply;
  if (!reply) return waiting ? 'waiting' : null;
  if (reply.kind === 'bounce') return 'bounced';
  if (reply.unread) return 'newReply';
  return waiting || Date.parse(reply.receivedAt) > Date.parse(createdAt) ? 'replied' : null;
}

/** Whether `todo` has fallen due without an answer to the mail that it waits on. */
export function needsFollowUp(todo: FollowedTodo, now: number): boolean {
  const { dueAt, link } = todo;
  if (!dueAt || !link?.available || getReplyStatus(todo) !== 'waiting') return false;
  return isBareDate(dueAt) ? getDueSection(dueAt, now) !== 'upcoming' : getDeadline(dueAt) <= now;
}
