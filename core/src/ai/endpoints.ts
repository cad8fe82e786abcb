import { z } from 'zod';
import { idParamsSchema, idSchema, textSchema, type Endpoint } from '../api';
import { aiLanguageSchema } from '../users';
import {
  actionItemSchema,
  aiAnswerSchema,
  chatThreadSchema,
  chatThreadSummarySchema,
  MAX_CHAT_MESSAGE_COUNT,
  MAX_INSTRUCTION_LENGTH,
  MAX_QUESTION_LENGTH,
  messageAiSchema,
  toneSchema,
} from './schemas';

/** A repeated `id` returns the first answer and is charged once. */
const messageRequestSchema = z.object({ id: idSchema, messageId: idSchema });

/** An IANA name, in which the model is told the mail's date. The default is UTC. */
const timeZoneSchema = z.string().max(100).optional();
const instructionSchema = textSchema.trim().max(MAX_INSTRUCTION_LENGTH).default('');
const questionSchema = textSchema.trim().max(MAX_QUESTION_LENGTH);

/** With `threadId`, the thread's own messages are used and `messageIds` adds to them. */
const chatScopeFields = {
  messageIds: z.array(idSchema).max(MAX_CHAT_MESSAGE_COUNT).default([]),
  threadId: idSchema.nullish(),
};

/** Each streams `aiStreamEventSchema` events to a caller that accepts `text/event-stream`. */
export const aiToolEndpoints = {
  summarizeMessage: {
    method: 'POST',
    path: '/ai/summarize',
    summary: "Summarize a message, in `language` or the message's own",
    body: messageRequestSchema.extend({ language: aiLanguageSchema.optional() }),
    response: aiAnswerSchema,
  },
  extractActions: {
    method: 'POST',
    path: '/ai/extract',
    summary: 'Propose to-dos from a message',
    body: messageRequestSchema.extend({ timeZone: timeZoneSchema }),
    response: aiAnswerSchema.extend({ items: z.array(actionItemSchema) }),
  },
  translateMessage: {
    method: 'POST',
    path: '/ai/translate',
    summary: "Translate a message into `language` or the user's default",
    body: messageRequestSchema.extend({ language: aiLanguageSchema.optional() }),
    response: aiAnswerSchema,
  },
  draftReply: {
    method: 'POST',
    path: '/ai/draft',
    summary: 'Draft a reply to a message',
    body: messageRequestSchema.extend({ instruction: instructionSchema }),
    response: aiAnswerSchema,
  },
  improveWriting: {
    method: 'POST',
    path: '/ai/improve',
    summary: "Rewrite the user's text in a tone",
    body: z.object({
      id: idSchema,
      text: textSchema.trim().min(1),
      tone: toneSchema.default('neutral'),
    }),
    response: aiAnswerSchema,
  },
  askQuestion: {
    method: 'POST',
    path: '/ai/chat',
    summary: 'Ask about messages, in a new thread or in `threadId`',
    body: z
      .object({
        id: idSchema,
        ...chatScopeFields,
        question: questionSchema.min(1),
        timeZone: timeZoneSchema,
      })
      .refine(({ messageIds, threadId }) => threadId || messageIds.length > 0, {
        path: ['messageIds'],
        message: 'A new thread needs at least one message',
      }),
    response: aiAnswerSchema.extend({ threadId: idSchema }),
  },
} as const satisfies Record<string, Endpoint>;

export const aiEndpoints = {
  ...aiToolEndpoints,
  getMessageAi: {
    method: 'GET',
    path: '/messages/:id/ai',
    summary: "Get a message's estimates and stored results, without calling the model",
    params: idParamsSchema,
    response: messageAiSchema,
  },
  estimateCredits: {
    method: 'POST',
    path: '/ai/estimate',
    summary: 'Estimate a call whose input the user types, without calling the model',
    body: z.discriminatedUnion('feature', [
      z.object({
        feature: z.literal('improve'),
        text: textSchema.trim(),
        tone: toneSchema.default('neutral'),
      }),
      z.object({
        feature: z.literal('draft'),
        messageId: idSchema,
        instruction: instructionSchema,
      }),
      z.object({
        feature: z.literal('chat'),
        ...chatScopeFields,
        question: questionSchema.default(''),
      }),
    ]),
    response: z.object({ credits: z.int() }),
  },
  listChatThreads: {
    method: 'GET',
    path: '/ai/threads',
    summary: 'List the 200 latest chat threads, or those about one message',
    query: z.object({ messageId: idSchema.optional() }),
    response: z.object({ threads: z.array(chatThreadSummarySchema) }),
  },
  getChatThread: {
    method: 'GET',
    path: '/ai/threads/:id',
    summary: 'Get a chat thread with its turns',
    params: idParamsSchema,
    response: chatThreadSchema,
  },
  deleteChatThread: {
    method: 'DELETE',
    path: '/ai/threads/:id',
    summary: 'Delete a chat thread',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
