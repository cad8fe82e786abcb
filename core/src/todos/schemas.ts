import { z } from 'zod';
import { idSchema, textSchema, timestampSchema, truncateText } from '../api';

export const MAX_TODO_TITLE_LENGTH = 200;
export const MAX_TODO_NOTES_LENGTH = 20_000;
export const MAX_TODO_COUNT = 50_000;
const MAX_SNAPSHOT_TEXT_LENGTH = 1000;

export const todoPrioritySchema = z.enum(['none', 'low', 'high']);
export type TodoPriority = z.infer<typeof todoPrioritySchema>;

/** The limit counts code points, so that an emoji is one character. */
export const todoTitleSchema = textSchema
  .trim()
  .min(1)
  .refine((title) => [...title].length <= MAX_TODO_TITLE_LENGTH, {
    error: `Too long: expected at most ${MAX_TODO_TITLE_LENGTH} characters`,
  });

/** The sender chose this text, so an excess is cut and never makes the to-do invalid. */
const snapshotTextSchema = textSchema.overwrite((text) =>
  truncateText(text, MAX_SNAPSHOT_TEXT_LENGTH),
);

const todoLinkInputSchema = z.object({
  accountId: idSchema,
  messageId: idSchema,
  subject: snapshotTextSchema,
  from: snapshotTextSchema,
  fromName: snapshotTextSchema.default(''),
  date: timestampSchema,
});
export type TodoLinkInput = z.infer<typeof todoLinkInputSchema>;

export const todoInputSchema = z.object({
  title: todoTitleSchema,
  notes: textSchema.max(MAX_TODO_NOTES_LENGTH).nullable().default(null),
  /** A timestamp, or a bare date that keeps its day in every time zone. */
  dueAt: z.union([timestampSchema, z.iso.date()]).nullable().default(null),
  priority: todoPrioritySchema,
  done: z.boolean(),
  doneAt: timestampSchema.nullable().default(null),
  source: z.enum(['manual', 'fromEmail', 'aiExtract']),
  link: todoLinkInputSchema.nullable().default(null),
  /** The linked mail is the user's own, and the to-do waits for an answer to it. */
  waiting: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type TodoInput = z.infer<typeof todoInputSchema>;

const todoReplySchema = z.object({
  messageId: idSchema,
  kind: z.enum(['person', 'bounce']),
  from: z.string(),
  fromName: z.string(),
  receivedAt: timestampSchema,
  unread: z.boolean(),
});
export type TodoReply = z.infer<typeof todoReplySchema>;

/** The server derives the added fields from the mail index. They never change `updatedAt`. */
const todoLinkSchema = todoLinkInputSchema.extend({
  available: z.boolean(),
  threadId: idSchema.nullable(),
  /** The newest answer in the conversation of an open to-do. Auto-replies do not count. */
  reply: todoReplySchema.nullable(),
});
export type TodoLink = z.infer<typeof todoLinkSchema>;

export const todoSchema = todoInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  /** Empty only for a purged to-do. */
  title: z.string(),
  link: todoLinkSchema.nullable(),
});
export type Todo = z.infer<typeof todoSchema>;
