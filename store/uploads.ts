import { create } from 'zustand';
import { createRecordStore } from './createRecordStore';

/** The server's id of each uploaded file, by the id of the draft attachment. */
export const finishedUploads = createRecordStore<{ id: string; uploadId: string }>({
  name: 'uploads',
  isUnsent: () => false,
});

/** The bytes sent so far by each running upload, by the id of the draft attachment. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));
