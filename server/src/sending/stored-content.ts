import type { OutgoingContent } from '@letterdone/core';
import type { Secrets } from '../runtime/secrets';

/** `rowId` is the id of the send or draft that stores the result. */
export function encryptContent(secrets: Secrets, rowId: string, content: OutgoingContent): Buffer {
  return secrets.encrypt(JSON.stringify(content), rowId);
}

export function decryptContent(
  secrets: Secrets,
  row: { id: string; encrypted_content: Buffer | null },
): OutgoingContent {
  if (!row.encrypted_content) throw new Error(`The content of row ${row.id} has been erased`);
  return JSON.parse(secrets.decrypt(row.encrypted_content, row.id).toString()) as OutgoingContent;
}
