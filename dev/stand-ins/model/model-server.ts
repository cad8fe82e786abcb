import express, { type Response } from 'express';
import { setTimeout } from 'node:timers/promises';
import type { PromptMessage } from '../../../server/src/ai/language-model';
import { startHttpListener } from '../listen';
import { deriveAnswer } from './derive-answer';

const CHARACTERS_PER_TOKEN = 4;
const CHUNK = /[^]{1,16}/gu;

export interface CompletionRequest {
  messages: PromptMessage[];
  max_tokens: number;
  stream_options?: { include_usage?: boolean };
}

/** Overrides for one answer. */
export interface ModelScript {
  /** `brokenStream` ends after the first chunk, and `silence` never answers. */
  failure?: 'error' | 'brokenStream' | 'silence';
  text?: string;
  /** Null leaves the counts out. */
  usage?: { tokensIn: number; tokensOut: number } | null;
  /** The answer pauses after its first chunk until this resolves. */
  pauseUntil?: Promise<unknown>;
}

function createUsage(request: CompletionRequest, text: string, script: ModelScript) {
  const countTokens = (value: string) => Math.ceil(value.length / CHARACTERS_PER_TOKEN);
  const { tokensIn, tokensOut } = script.usage ?? {
    tokensIn: countTokens(request.messages.map((message) => message.content).join('')),
    tokensOut: countTokens(text),
  };
  return {
    prompt_tokens: tokensIn,
    completion_tokens: tokensOut,
    total_tokens: tokensIn + tokensOut,
  };
}

async function streamAnswer(
  response: Response,
  request: CompletionRequest,
  script: ModelScript,
  chunkDelayMs: number,
): Promise<void> {
  const fullText = script.text ?? deriveAnswer(request.messages);
  const text = fullText.slice(0, request.max_tokens * CHARACTERS_PER_TOKEN);
  const sendChunk = (fields: object) =>
    response.write(`data: ${JSON.stringify({ object: 'chat.completion.chunk', ...fields })}\n\n`);

  response.type('text/event-stream');
  for (const content of text.match(CHUNK) ?? []) {
    sendChunk({ choices: [{ index: 0, delta: { content }, finish_reason: null }] });
    if (script.failure === 'brokenStream') return;
    await script.pauseUntil;
    if (chunkDelayMs > 0) await setTimeout(chunkDelayMs);
  }
  sendChunk({
    choices: [{ index: 0, delta: {}, finish_reason: text === fullText ? 'stop' : 'length' }],
  });
  if (request.stream_options?.include_usage && script.usage !== null) {
    sendChunk({ choices: [], usage: createUsage(request, text, script) });
  }
  response.write('data: [DONE]\n\n');
}

/** A streaming chat-completions endpoint on loopback. */
export async function startModelServer({ chunkDelayMs = 0 } = {}) {
  const requests: CompletionRequest[] = [];
  let currentScript: ModelScript = {};

  const app = express();
  app.post('/v1/chat/completions', express.json({ limit: '5mb' }), async (request, response) => {
    const script = currentScript;
    const body = request.body as CompletionRequest;
    requests.push(body);
    if (script.failure === 'silence') return;
    if (script.failure === 'error') {
      response.status(500).json({ error: { message: 'Scripted failure', type: 'server_error' } });
      return;
    }
    await streamAnswer(response, body, script, chunkDelayMs);
    response.end();
  });
  const { url, stop } = await startHttpListener(app);

  return {
    settings: { AI_BASE_URL: `${url}/v1`, AI_MODEL: 'stand-in' },
    requests,
    /** Applies to every answer from now on. `{}` restores the derived answers. */
    setScript(script: ModelScript) {
      currentScript = script;
    },
    stop,
  };
}

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;
