import { endpoints, transferEndpoints } from '@letterdone/core';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { getUserMessage } from '../messages/message-headers';
import type { AttachmentContent } from '../providers/mail-provider';
import { streamAttachment } from './attachments';
import { loadMessage } from './message-content';

/** Types that a browser would run or render as a document of this origin. */
const ACTIVE_CONTENT_TYPE = /html|script|xml$|^text\/(?:css|xsl)$|^multipart\//;

function isPrematureClose(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

/** A failure midway destroys the connection, so a client never takes a partial file as complete. */
async function sendAttachment(response: Response, attachment: AttachmentContent): Promise<void> {
  const isActive = ACTIVE_CONTENT_TYPE.test(attachment.contentType);
  response.attachment(attachment.name);
  // Express's `set` would append a charset that the file may not have.
  response.setHeader(
    'Content-Type',
    isActive ? 'application/octet-stream' : attachment.contentType,
  );
  response.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
  try {
    await pipeline(attachment.content, response);
  } catch (error) {
    // A cancelled download is not a server error.
    if (!isPrematureClose(error)) throw error;
  }
}

export function createReadingFeature(context: ServerContext): Feature {
  return {
    routes: [
      defineRoute(endpoints.getMessage, ({ user, params, query }) =>
        loadMessage(context, user.id, params.id, { showRemoteImages: query.images === 'show' }),
      ),
      defineRoute(transferEndpoints.downloadAttachment, async ({ user, params, response }) => {
        const { row } = await getUserMessage(context.db, user.id, params.id);
        await streamAttachment(context, row, params.attachmentId, (attachment) =>
          sendAttachment(response, attachment),
        );
      }),
    ],
  };
}
