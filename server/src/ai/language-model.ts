import OpenAI from 'openai';
import { z } from 'zod';
import type { Settings } from '../runtime/settings';

const IDLE_TIMEOUT_MS = 60_000;
/** Ends the stream of an endpoint that ignores `max_tokens`. */
const MAX_CHARACTERS_PER_TOKEN = 40;

const tokenCountSchema = z.int().min(0).max(100_000_000).optional().catch(undefined);

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  messages: PromptMessage[];
  maxOutputTokens: number;
}

export interface ModelAnswer {
  text: string;
  reachedOutputCap: boolean;
  /** Undefined where the endpoint gives no usable count. */
  tokensIn?: number;
  tokensOut?: number;
}

export interface LanguageModel {
  /** Makes one attempt. Rejects on an error, a timeout or a stream that ends early. */
  generateAnswer(request: ModelRequest, onText: (text: string) => void): Promise<ModelAnswer>;
}

/** Some endpoints fill `usage` with zeros in place of leaving it out. */
function readTokenCounts(usage: OpenAI.CompletionUsage | null | undefined) {
  const tokensIn = tokenCountSchema.parse(usage?.prompt_tokens);
  const tokensOut = tokenCountSchema.parse(usage?.completion_tokens);
  return tokensIn || tokensOut ? { tokensIn, tokensOut } : {};
}

async function readAnswer(
  chunks: AsyncIterable<Partial<OpenAI.ChatCompletionChunk>>,
  maxLength: number,
  onText: (text: string) => void,
): Promise<ModelAnswer> {
  let text = '';
  let finishReason: string | null | undefined;
  let usage: OpenAI.CompletionUsage | null | undefined;
  for await (const chunk of chunks) {
    const choice = chunk.choices?.[0];
    finishReason ??= choice?.finish_reason;
    usage = chunk.usage ?? usage;
    if (!choice?.delta?.content) continue;
    text += choice.delta.content;
    onText(choice.delta.content);
    if (text.length > maxLength) return { text, reachedOutputCap: true };
  }
  // The client ends an aborted or cut stream without an error.
  if (!finishReason || finishReason === 'content_filter' || finishReason === 'error') {
    throw new Error(`The stream ended with finish_reason ${finishReason}`);
  }
  return { text, reachedOutputCap: finishReason === 'length', ...readTokenCounts(usage) };
}

/** Null where no model is configured. */
export function createLanguageModel(
  { AI_BASE_URL, AI_MODEL, AI_API_KEY }: Pick<Settings, 'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY'>,
  idleTimeoutMs = IDLE_TIMEOUT_MS,
): LanguageModel | null {
  if (!AI_BASE_URL || !AI_MODEL) return null;
  // The client insists on a key, and would read what is left unset from OPENAI_* variables.
  const client = new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: AI_API_KEY ?? 'unused',
    defaultHeaders: AI_API_KEY ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async generateAnswer({ messages, maxOutputTokens }, onText) {
      const abortController = new AbortController();
      const idleTimer = setTimeout(() => abortController.abort(), idleTimeoutMs);
      try {
        const chunks = await client.chat.completions.create(
          {
            model: AI_MODEL,
            messages,
            max_tokens: maxOutputTokens,
            stream: true,
            stream_options: { include_usage: true },
          },
          { signal: abortController.signal },
        );
        return await readAnswer(chunks, maxOutputTokens * MAX_CHARACTERS_PER_TOKEN, (text) => {
          idleTimer.refresh();
          onText(text);
        });
      } finally {
        clearTimeout(idleTimer);
      }
    },
  };
}
