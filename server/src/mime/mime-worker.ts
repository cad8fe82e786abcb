import type { MessageBody } from '@letterdone/core';
import type { MessagePort } from 'node:worker_threads';
import { lowerThreadPriority } from '../runtime/thread-priority';
import { parseBody, parseDraftBody, parseSimplifiedBody, type BodyOptions } from './message-body';
import { parseMessageParts } from './message-parts';
import { fitTokenBudget, loadEncoder, type FittedTexts } from './token-budget';

lowerThreadPriority();

/** A Buffer crosses a thread boundary as a plain Uint8Array. */
export type MimeOperation =
  | { type: 'parseBody'; source: Uint8Array; options: BodyOptions }
  | { type: 'parseSimplifiedBody'; source: Uint8Array }
  | { type: 'parseDraftBody'; source: Uint8Array }
  | { type: 'extractAttachment'; source: Uint8Array; attachmentId: string }
  | { type: 'fitTokenBudget'; texts: string[]; maxTokens: number };

export interface MimeTask {
  operation: MimeOperation;
  /** Receives one message when a thread starts the task. */
  startPort: MessagePort;
}

export interface ExtractedAttachment {
  name: string;
  contentType: string;
  content: Uint8Array;
}

async function extractAttachment(source: Buffer, id: string): Promise<ExtractedAttachment | null> {
  const { files } = await parseMessageParts(source);
  return files.find((file) => file.id === id) ?? null;
}

function toBuffer({ buffer, byteOffset, byteLength }: Uint8Array): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}

export default function runMimeTask({
  operation,
  startPort,
}: MimeTask): Promise<MessageBody | ExtractedAttachment | null> | FittedTexts {
  // Loading the vocabulary is start-up, which must not count towards the task's timeout.
  if (operation.type === 'fitTokenBudget') loadEncoder();
  startPort.postMessage('started');
  switch (operation.type) {
    case 'parseBody':
      return parseBody(toBuffer(operation.source), operation.options);
    case 'parseSimplifiedBody':
      return parseSimplifiedBody(toBuffer(operation.source));
    case 'parseDraftBody':
      return parseDraftBody(toBuffer(operation.source));
    case 'extractAttachment':
      return extractAttachment(toBuffer(operation.source), operation.attachmentId);
    case 'fitTokenBudget':
      return fitTokenBudget(operation.texts, operation.maxTokens);
  }
}
