import type { Tables } from '../db/tables';
import { getChunkKey } from '../sending/uploads/uploads';

/** A row's primary key values, by column name. */
export type RowKey = Record<string, string | number>;

export interface EncryptedColumn {
  table: keyof Tables;
  column: string;
  keyColumns: string[];
  getAssociatedData: (key: RowKey) => string;
}

function bindToRowId(table: keyof Tables, column: string, keyColumns = ['id']): EncryptedColumn {
  return { table, column, keyColumns, getAssociatedData: (key) => String(key.id) };
}

export const ENCRYPTED_COLUMNS: EncryptedColumn[] = [
  bindToRowId('mail_accounts', 'encrypted_credentials'),
  bindToRowId('sends', 'encrypted_content', ['user_id', 'id']),
  bindToRowId('drafts', 'encrypted_content'),
  bindToRowId('uploads', 'encrypted_name'),
  bindToRowId('ai_results', 'encrypted_result'),
  bindToRowId('chat_threads', 'encrypted_title'),
  bindToRowId('chat_threads', 'encrypted_turns'),
  {
    table: 'upload_chunks',
    column: 'encrypted_bytes',
    keyColumns: ['upload_id', 'byte_offset'],
    getAssociatedData: (key) => getChunkKey(String(key.upload_id), Number(key.byte_offset)),
  },
];
