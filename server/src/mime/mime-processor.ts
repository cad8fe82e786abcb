import type { MessageBody } from '@letterdone/core';
import { MessageChannel } from 'node:worker_threads';
import { Piscina } from 'piscina';
import type { BodyOptions } from './message-body';
import type { ExtractedAttachment, MimeOperation, MimeTask } from './mime-worker';
import type { FittedTexts } from './token-budget';

const TASK_TIMEOUT_MS = 5000;
const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MB = 384;
const IDLE_THREAD_TIMEOUT_MS = 60_000;

/**
 * Parses and sanitizes on worker threads, so that a large message does not block the API. A call
 * rejects where the message exceeds a size, nesting, time or memory limit.
 */
export interface MimeProcessor {
  /** Starts a thread in the background, so that the first call need not wait for one. */
  startThread(): void;
  parseBody(source: Buffer, options: BodyOptions): Promise<MessageBody>;
  /** Text and attachments only, for a message on which `parseBody` failed. */
  parseSimplifiedBody(source: Buffer): Promise<MessageBody>;
  parseDraftBody(source: Buffer): Promise<MessageBody>;
  extractAttachment(source: Buffer, attachmentId: string): Promise<ExtractedAttachment | null>;
  fitTokenBudget(texts: string[], maxTokens: number): Promise<FittedTexts>;
  close(): Promise<void>;
}

function createThreadPool(workerUrl: URL): Piscina<MimeTask, unknown> {
  const pool = new Piscina<MimeTask, unknown>({
    filename: workerUrl.href,
    minThreads: 1,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });
  // Emitted for a thread that fails between tasks. Piscina replaces it, and no call is affected.
  return pool.on('error', () => undefined);
}

/** Threads start with the first call, so a process that only syncs has none. */
export function createMimeProcessor(workerUrl: URL, timeoutMs = TASK_TIMEOUT_MS): MimeProcessor {
  let pool: Piscina<MimeTask, unknown> | undefined;
  const getPool = () => (pool ??= createThreadPool(workerUrl));

  /** The timeout excludes queueing and thread start-up. Piscina ends the thread of an aborted task. */
  async function runTask<Result>(operation: MimeOperation): Promise<Result> {
    const abortController = new AbortController();
    const { port1: startListener, port2: startPort } = new MessageChannel();
    let timer: NodeJS.Timeout | undefined;
    startListener.once('message', () => {
      timer = setTimeout(() => abortController.abort(), timeoutMs);
    });
    try {
      const runOptions = { signal: abortController.signal, transferList: [startPort] };
      return (await getPool().run({ operation, startPort }, runOptions)) as Result;
    } finally {
      startListener.removeAllListeners('message').close();
      clearTimeout(timer);
    }
  }

  return {
    startThread: () => void getPool(),
    parseBody: (source, options) => runTask({ type: 'parseBody', source, options }),
    parseSimplifiedBody: (source) => runTask({ type: 'parseSimplifiedBody', source }),
    parseDraftBody: (source) => runTask({ type: 'parseDraftBody', source }),
    extractAttachment: (source, attachmentId) =>
      runTask({ type: 'extractAttachment', source, attachmentId }),
    fitTokenBudget: (texts, maxTokens) => runTask({ type: 'fitTokenBudget', texts, maxTokens }),
    async close() {
      await pool?.destroy();
    },
  };
}
