import type { MessageBody } from '@letterdone/core';
import type { MessagePort } from 'node:worker_threads';
import { parseBody, parseDraftBody, parseSimplifiedBody, type BodyOptions } from './message-body';
import { parseMessageParts } from './message-parts';

export type MimeOperation =
  | { type: 'parseBody'; options: BodyOptions }
  | { type: 'parseSimplifiedBody' }
  | { type: 'parseDraftBody' }
  | { type: 'extractAttachment'; attachmentId: string };

export interface MimeTask {
  operation: MimeOperation;
  /** A Buffer crosses a thread boundary as a plain Uint8Array. */
  source: Uint8Array;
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

export default function runMimeTask(
  task: MimeTask,
): Promise<MessageBody | ExtractedAttachment | null> {
  const { operation, startPort } = task;
  startPort.postMessage('started');
  const source = Buffer.from(task.source.buffer, task.source.byteOffset, task.source.byteLength);
  switch (operation.type) {
    case 'parseBody':
      return parseBody(source, operation.options);
    case 'parseSimplifiedBody':
      return parseSimplifiedBody(source);
    case 'parseDraftBody':
      return parseDraftBody(source);
    case 'extractAttachment':
      return extractAttachment(source, operation.attachmentId);
  }
}
