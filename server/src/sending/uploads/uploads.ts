import { ApiError, type Attachment } from '@letterdone/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { toAnyOf } from '../../sync/store/sql-values';

export const UPLOAD_LIFETIME_MS = 7 * 24 * 60 * 60_000;

const IS_UNUSED_BY_SENDS = sql<boolean>`not exists (
  select from sends
  where sends.user_id = uploads.user_id and encrypted_content is not null and uploads.id = any(upload_ids)
)`;

export function computeUploadExpiry(now: Date): Date {
  return new Date(now.getTime() + UPLOAD_LIFETIME_MS);
}

/** The associated data of a chunk's ciphertext. */
export function getChunkKey(uploadId: string, byteOffset: number): string {
  return `${uploadId}:${byteOffset}`;
}

function createUploadNotFoundError(uploadId: string): ApiError {
  return new ApiError(
    'not_found',
    `attachmentIds: upload ${uploadId} does not exist or has expired`,
    {
      field: 'attachmentIds',
    },
  );
}

/** Returns the user's uploads in the order of `uploadIds`, and restarts their lifetime. */
export async function renewUploads(
  { db, secrets, clock }: ServerContext,
  userId: string,
  uploadIds: string[],
): Promise<Attachment[]> {
  if (uploadIds.length === 0) return [];
  const rows = await db
    .updateTable('uploads')
    .set({ expires_at: computeUploadExpiry(clock.now()) })
    .where('id', '=', toAnyOf(uploadIds))
    .where('user_id', '=', userId)
    .where('is_complete', '=', true)
    .returningAll()
    .execute();
  return [...new Set(uploadIds)].map((id) => {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) throw createUploadNotFoundError(id);
    const name = secrets.decrypt(row.encrypted_name, id).toString();
    return { id, name, contentType: row.content_type, size: row.size };
  });
}

async function* readChunks({ db, secrets }: ServerContext, upload: Attachment) {
  for (let byteOffset = 0; byteOffset < upload.size;) {
    const row = await db
      .selectFrom('upload_chunks')
      .select('encrypted_bytes')
      .where('upload_id', '=', upload.id)
      .where('byte_offset', '=', byteOffset)
      .executeTakeFirstOrThrow(() => createUploadNotFoundError(upload.id));
    const chunk = secrets.decrypt(row.encrypted_bytes, getChunkKey(upload.id, byteOffset));
    byteOffset += chunk.length;
    yield chunk;
  }
}

export function openUpload(context: ServerContext, upload: Attachment): Readable {
  return Readable.from(readChunks(context, upload), { objectMode: false });
}

/** Leaves those that another unfinished send needs. */
export async function deleteUnusedUploads(db: Database, uploadIds: string[]): Promise<void> {
  await db
    .deleteFrom('uploads')
    .where('id', '=', toAnyOf(uploadIds))
    .where(IS_UNUSED_BY_SENDS)
    .execute();
}

export async function deleteExpiredUploads(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('uploads').where('expires_at', '<', now).where(IS_UNUSED_BY_SENDS).execute();
}
