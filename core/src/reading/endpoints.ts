import { z } from 'zod';
import { idParamsSchema, textSchema, type Endpoint } from '../api';
import { messageSchema } from './schemas';

export const readingEndpoints = {
  getMessage: {
    method: 'GET',
    path: '/messages/:id',
    summary: 'Get a message with its sanitized body, without marking it read',
    params: idParamsSchema,
    query: z.object({ images: z.literal('show').optional() }),
    response: messageSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const readingTransferEndpoints = {
  downloadAttachment: {
    method: 'GET',
    path: '/messages/:id/attachments/:attachmentId',
    summary: 'Download the bytes of an attachment',
    params: idParamsSchema.extend({ attachmentId: textSchema.min(1).max(1000) }),
    status: 200,
  },
} as const satisfies Record<string, Endpoint>;
