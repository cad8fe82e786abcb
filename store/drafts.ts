import type { Draft } from '../utils/drafts';
import { createRecordStore } from './createRecordStore';

export interface DraftRecord {
  /** Equal to `draft.id`. */
  id: string;
  draft: Draft;
  /**
   * - `changed`: newer than the copy in the account's Drafts folder.
   * - `synced`: equal to that copy, and kept so that it opens offline.
   * - `refused`: the server does not accept this version, or one of its recipients.
   * - `discarded`: the copy still has to be deleted.
   */
  status: 'changed' | 'synced' | 'refused' | 'discarded';
  savedAt: number;
}

export const draftRecords = createRecordStore<DraftRecord>({
  name: 'drafts',
  isUnsent: ({ status }) => status !== 'synced',
});
