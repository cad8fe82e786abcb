import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { FolderState } from './folder-state';

/** IMAP has no change log, so a cursor carries the state that the next check is compared with. */
export interface ChangeCursor {
  uidValidity: string;
  uidNext: number | null;
  highestModseq: string | null;
  messageCount: number;
  packedState: Record<keyof FolderState, string>;
}

export interface PageToken {
  uidValidity: string;
  pageIndex: number;
  /** The UIDs that are left, highest first, in packed batches so that a page unpacks only one. */
  uidBatches: string[];
}

/** The differences between neighbouring UIDs are small and repetitive, so they compress well. */
export function packUids(uids: Iterable<number>): string {
  const sortedUids = Uint32Array.from(uids).sort();
  const deltas = sortedUids.map((uid, index) => uid - (sortedUids[index - 1] ?? 0));
  const json = `[${deltas.join(',')}]`;
  return deflateRawSync(json, { level: constants.Z_BEST_SPEED }).toString('base64');
}

/** Lowest UID first. */
export function unpackUids(packedUids: string): number[] {
  const json = inflateRawSync(Buffer.from(packedUids, 'base64')).toString();
  let uid = 0;
  return (JSON.parse(json) as number[]).map((delta) => (uid += delta));
}

export function formatChangeCursor(
  { uidValidity, uidNext, highestModseq }: Omit<ChangeCursor, 'messageCount' | 'packedState'>,
  { uids, unreadUids, hiddenUids }: FolderState,
): string {
  const packSubset = (subset: Set<number>) => packUids([...subset].filter((uid) => uids.has(uid)));
  const cursor: ChangeCursor = {
    uidValidity,
    uidNext,
    highestModseq,
    messageCount: uids.size,
    packedState: {
      uids: packUids(uids),
      unreadUids: packSubset(unreadUids),
      hiddenUids: packSubset(hiddenUids),
    },
  };
  return JSON.stringify(cursor);
}

export function parseChangeCursor(cursor: string): ChangeCursor {
  return JSON.parse(cursor) as ChangeCursor;
}

export function unpackState({ packedState }: ChangeCursor): FolderState {
  return {
    uids: new Set(unpackUids(packedState.uids)),
    unreadUids: new Set(unpackUids(packedState.unreadUids)),
    hiddenUids: new Set(unpackUids(packedState.hiddenUids)),
  };
}

export function formatPageToken({ uidValidity, pageIndex, uidBatches }: PageToken): string {
  return [uidValidity, pageIndex, ...uidBatches].join(':');
}

export function parsePageToken(pageToken: string): PageToken {
  const [uidValidity = '', pageIndex, ...uidBatches] = pageToken.split(':');
  return { uidValidity, pageIndex: Number(pageIndex), uidBatches };
}
