import { ApiError, idSchema } from '@letterdone/core';
import { z } from 'zod';
import { MAX_STORED_TIME_MS } from '../sync/store/message-rows';

/** The sort key of the last row of a page. */
export interface PagePosition {
  sortedAt: Date;
  messageId: string;
}

const timeSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.int().max(MAX_STORED_TIME_MS));
const cursorSchema = z.tuple([timeSchema, idSchema]);

export function encodePageCursor({ sortedAt, messageId }: PagePosition): string {
  return Buffer.from(`${sortedAt.getTime()} ${messageId}`).toString('base64url');
}

export function decodePageCursor(cursor: string): PagePosition {
  const result = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!result.success) {
    throw new ApiError('invalid_request', 'cursor: not a value of nextCursor', { field: 'cursor' });
  }
  const [timeMs, messageId] = result.data;
  return { sortedAt: new Date(timeMs), messageId };
}
