import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import { attachFile, type AttachmentFields } from './drafts';
import { GraphError, readJson, type GraphCall, type GraphReply } from './graph-call';
import { requireMessage } from './messages';

const MIN_FILE_BYTES = 3 * 1024 * 1024;

interface UploadSession {
  size: number;
  chunks: Buffer[];
  receivedBytes: number;
  complete(content: Buffer): Promise<void>;
}

export function createUploadSessions(apiOrigin: string) {
  const sessions = new Map<string, UploadSession>();

  function createSession(call: GraphCall, draftId: string): GraphReply {
    requireMessage(call, draftId);
    const { AttachmentItem: file } = readJson<{
      AttachmentItem: AttachmentFields & { size: number };
    }>(call);
    if (file.size < MIN_FILE_BYTES) {
      throw new GraphError(400, 'ErrorAttachmentSizeShouldNotBeLessThanMinimumSize');
    }
    const sessionId = randomUUID();
    sessions.set(sessionId, {
      size: file.size,
      chunks: [],
      receivedBytes: 0,
      complete: (content) =>
        call.mailbox.runExclusively(() => attachFile(call, draftId, file, content)),
    });
    const uploadUrl = `${apiOrigin}/upload/${sessionId}`;
    return { status: 201, body: { uploadUrl, nextExpectedRanges: ['0-'] } };
  }

  async function receiveChunk(request: Request<{ sessionId: string }>): Promise<GraphReply> {
    const session = sessions.get(request.params.sessionId);
    if (!session) throw new GraphError(404, 'ErrorItemNotFound');
    if (request.get('Authorization')) throw new GraphError(401, 'InvalidAudienceForResource');
    const chunk = request.body as Buffer;
    const endOffset = session.receivedBytes + chunk.length;
    const expectedRange = `bytes ${session.receivedBytes}-${endOffset - 1}/${session.size}`;
    if (request.get('Content-Range') !== expectedRange) {
      throw new GraphError(400, 'InvalidContentRangeHeader');
    }

    session.chunks.push(chunk);
    session.receivedBytes = endOffset;
    if (endOffset < session.size) {
      return { status: 200, body: { nextExpectedRanges: [String(endOffset)] } };
    }
    sessions.delete(request.params.sessionId);
    await session.complete(Buffer.concat(session.chunks));
    return { status: 201 };
  }

  return { createSession, receiveChunk };
}
