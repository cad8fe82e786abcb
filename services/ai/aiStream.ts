import { aiStreamEventSchema, ApiError, type AiAnswer } from '@letterdone/core';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { UnreachableError, type TransferTarget } from '../api/backend';
import { createResponseError } from '../api/serverCall';
import { runWithStallTimeout } from '../api/stallTimeout';

function throwConnectionError(cause: unknown): never {
  throw new UnreachableError('The connection of the event stream failed', { cause });
}

async function readAnswer(
  stream: ReadableStream<Uint8Array>,
  onDelta: (text: string) => void,
  reportProgress: () => void,
): Promise<AiAnswer> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  const payloads: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => payloads.push(data) });

  for (;;) {
    const { done, value } = await reader.read().catch(throwConnectionError);
    if (done) throw new UnreachableError('The event stream ended before its answer event');
    reportProgress();
    parser.feed(decoder.decode(value, { stream: true }));
    for (const payload of payloads.splice(0)) {
      const event = aiStreamEventSchema.parse(JSON.parse(payload));
      if (event.type === 'answer') return event;
      if (event.type === 'error')
        throw new ApiError(event.error.code, event.error.message, event.error.details);
      onDelta(event.text);
    }
  }
}

/**
 * Posts `body` and reads the answer as server-sent events. It uses expo/fetch, because axios
 * streams only where the global Response has a `body`, which React Native's lacks.
 */
export function fetchAiStream(
  { url, headers }: TransferTarget,
  body: unknown,
  onDelta: (text: string) => void,
): Promise<AiAnswer> {
  return runWithStallTimeout(async ({ signal, reportProgress }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal,
    }).catch(throwConnectionError);

    const isEventStream = response.headers.get('Content-Type')?.startsWith('text/event-stream');
    if (isEventStream && response.body) return readAnswer(response.body, onDelta, reportProgress);
    throw createResponseError(response.status, await response.json().catch(() => null));
  });
}
