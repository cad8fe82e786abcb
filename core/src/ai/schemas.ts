import { z } from 'zod';
import { errorResponseSchema, idSchema, timestampSchema } from '../api';
import { creditWalletSchema, usageEntrySchema } from '../credits';

export const MAX_AI_INPUT_TOKENS = 12_000;
export const MAX_CHAT_MESSAGE_COUNT = 20;
export const MAX_QUESTION_LENGTH = 2000;
export const MAX_INSTRUCTION_LENGTH = 1000;

const MAX_SHORT_TEXT_LENGTH = 1500;

/** Whether the app offers Summarize for a message with this visible text. */
export function isLongText(text: string): boolean {
  return text.length > MAX_SHORT_TEXT_LENGTH;
}

export const toneSchema = z.enum(['neutral', 'formal', 'friendly', 'shorter']);
export type Tone = z.infer<typeof toneSchema>;

export const actionItemSchema = z.object({
  title: z.string(),
  /** A bare date, or a timestamp where the mail names a time. */
  dueAt: z.string().optional(),
  /** The sentence of the mail that asks for it. */
  quote: z.string(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export const aiResultSchema = z.object({
  text: z.string(),
  /** The input was cut to MAX_AI_INPUT_TOKENS. */
  truncated: z.boolean(),
  /** The answer ends at the output cap. */
  outputTruncated: z.boolean(),
  /** `usage.feature` tells which tool gave the result. */
  usage: usageEntrySchema,
  /** From extract. */
  items: z.array(actionItemSchema).optional(),
  /** From translate. */
  language: z.string().optional(),
  /** From chat. */
  threadId: idSchema.optional(),
});
export type AiResult = z.infer<typeof aiResultSchema>;

export const aiAnswerSchema = aiResultSchema.extend({ wallet: creditWalletSchema });
export type AiAnswer = z.infer<typeof aiAnswerSchema>;

/** The `data` of a server-sent event: any number of `delta`, then one `answer` or `error`. */
export const aiStreamEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('delta'), text: z.string() }),
  aiAnswerSchema.extend({ type: z.literal('answer') }),
  errorResponseSchema.extend({ type: z.literal('error') }),
]);
export type AiStreamEvent = z.infer<typeof aiStreamEventSchema>;

export const messageAiSchema = z.object({
  /** In credits. Null where the tool does not apply: the text is short, or there is none. */
  estimates: z.object({
    summarize: z.int().nullable(),
    extract: z.int().nullable(),
    translate: z.int().nullable(),
    draft: z.int(),
    chat: z.int(),
  }),
  /** The last day's summaries, extractions and translations of the message, newest first. */
  results: z.array(aiResultSchema),
});
export type MessageAi = z.infer<typeof messageAiSchema>;

const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Zero on the user's turns. */
  credits: z.int(),
  truncated: z.boolean().optional(),
  outputTruncated: z.boolean().optional(),
});
export type ChatTurn = z.infer<typeof chatTurnSchema>;

export const chatThreadSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Message ids. */
  messageRefs: z.array(idSchema),
  /** The first question. */
  title: z.string(),
  updatedAt: timestampSchema,
});
export type ChatThreadSummary = z.infer<typeof chatThreadSummarySchema>;

export const chatThreadSchema = chatThreadSummarySchema.extend({ turns: z.array(chatTurnSchema) });
export type ChatThread = z.infer<typeof chatThreadSchema>;
