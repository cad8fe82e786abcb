import { ApiError, MAX_ATTACHMENT_BYTES, type Attachment } from '@letterdone/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { normalizeAttachmentMetadata } from '../../mime/attachment-metadata';
import { computeUploadExpiry, getChunkKey } from './uploads';

const CHUNK_BYTES = 256 * 1024;
const MAX_USER_BYTES = 1024 * 1024 * 1024;
const MAX_USER_UPLOAD_COUNT = 2000;
/** Frees the reservation of an upload whose process was killed. */
const INCOMPLETE_LIFETIME_MS = 60 * 60_000;

export interface NewUpload {
  name: string;
  contentType: string;
  content: AsyncIterable<Buffer>;
  /** The Content-Length, where there is one. */
  declaredSize?: number;
  sourceKey?: string;
}

function assertAttachmentSize(size: number): void {
  if (size <= MAX_ATTACHMENT_BYTES) return;
  throw new ApiError('too_large', `An attachment can have at most ${MAX_ATTACHMENT_BYTES} bytes`, {
    maxBytes: MAX_ATTACHMENT_BYTES,
  });
}

/** Inserts the row first, so that parallel uploads cannot exceed the quota together. */
function reserveUpload(
  { db, secrets, clock }: ServerContext,
  userId: string,
  { id, name, contentType, size }: Attachment,
  sourceKey: string | undefined,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`uploads:${userId}`}, 0))`.execute(
      transaction,
    );
    const stored = await transaction
      .selectFrom('uploads')
      .select('size')
      .where('user_id', '=', userId)
      .execute();
    const totalBytes = stored.reduce((total, upload) => total + upload.size, size);
    if (totalBytes > MAX_USER_BYTES || stored.length >= MAX_USER_UPLOAD_COUNT) {
      const message = `A user can hold ${MAX_USER_UPLOAD_COUNT} unsent uploads of ${MAX_USER_BYTES} bytes in all`;
      throw new ApiError('limit_reached', message);
    }
    await transaction
      .insertInto('uploads')
      .values({
        id,
        user_id: userId,
        encrypted_name: secrets.encrypt(name, id),
        content_type: contentType,
        size,
        source_key: sourceKey,
        expires_at: new Date(clock.now().getTime() + INCOMPLETE_LIFETIME_MS),
      })
      .execute();
  });
}

async function* joinIntoChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const buffers: Buffer[] = [];
  let byteCount = 0;
  for await (const buffer of content) {
    buffers.push(buffer);
    byteCount += buffer.length;
    if (byteCount < CHUNK_BYTES) continue;
    byteCount = 0;
    yield Buffer.concat(buffers.splice(0));
  }
  if (byteCount > 0) yield Buffer.concat(buffers);
}

/** Returns the number of bytes. */
async function storeChunks(
  { db, secrets }: ServerContext,
  uploadId: string,
  content: AsyncIterable<Buffer>,
): Promise<number> {
  let byteOffset = 0;
  for await (const chunk of joinIntoChunks(content)) {
    assertAttachmentSize(byteOffset + chunk.length);
    await db
      .insertInto('upload_chunks')
      .values({
        upload_id: uploadId,
        byte_offset: byteOffset,
        encrypted_bytes: secrets.encrypt(chunk, getChunkKey(uploadId, byteOffset)),
      })
      .execute();
    byteOffset += chunk.length;
  }
  return byteOffset;
}

/** Holds no database connection between chunks, so a slow sender does not use up the pool. */
export async function storeUpload(
  context: ServerContext,
  userId: string,
  upload: NewUpload,
): Promise<Attachment> {
  const { db, clock } = context;
  const {
    name,
    contentType,
    declaredSize = MAX_ATTACHMENT_BYTES,
  } = normalizeAttachmentMetadata(upload);
  const id = randomUUID();
  assertAttachmentSize(declaredSize);
  await reserveUpload(
    context,
    userId,
    { id, name, contentType, size: declaredSize },
    upload.sourceKey,
  );
  try {
    const size = await storeChunks(context, id, upload.content);
    await db
      .updateTable('uploads')
      .set({ size, is_complete: true, expires_at: computeUploadExpiry(clock.now()) })
      .where('id', '=', id)
      .execute();
    return { id, name, contentType, size };
  } catch (error) {
    await db.deleteFrom('uploads').where('id', '=', id).execute();
    throw error;
  }
}
