import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../api';

export const MAX_TODO_TITLE_LENGTH = 200;

const todoLinkSchema = z.object({
  accountId: idSchema,
  messageId: idSchema,
  subject: textSchema.max(2000),
  from: textSchema.max(1000),
  date: timestampSchema,
});

export const todoInputSchema = z.object({
  title: textSchema.trim().min(1).max(MAX_TODO_TITLE_LENGTH),
  notes: textSchema.max(20_000).nullish(),
  /** A timestamp, or a bare date that keeps its day in every time zone. */
  dueAt: z.union([timestampSchema, z.iso.date()]).nullish(),
  priority: z.enum(['none', 'low', 'high']),
  done: z.boolean(),
  doneAt: timestampSchema.nullish(),
  source: z.enum(['manual', 'fromEmail', 'aiExtract']),
  link: todoLinkSchema.nullish(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const todoSchema = todoInputSchema.extend({
  id: idSchema,
  userId: idSchema,
  link: todoLinkSchema.extend({ available: z.boolean() }).nullish(),
});
export type Todo = z.infer<typeof todoSchema>;
