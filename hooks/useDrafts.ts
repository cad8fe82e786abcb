import type { MailAccount } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getImmediateDraft, loadMessageDraft } from '../services/compose/initialDraft';
import { draftRecords, type DraftRecord } from '../store/drafts';
import { outboxItems } from '../store/outbox';
import type { ComposeRequest } from '../utils/composeRequest';
import { createId } from '../utils/ids';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** The draft that Compose starts from. It is computed once for each mounted screen. */
export function useInitialDraft(request: ComposeRequest, accounts: MailAccount[]) {
  const { backend } = useServices();
  const [screenId] = useState(createId);
  return useQuery({
    queryKey: ['initialDraft', screenId],
    queryFn: () => loadMessageDraft(backend, request, accounts),
    initialData: () => getImmediateDraft(request, accounts),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The records that replace their row in the Drafts list. Offline, that list may be out of date. */
function useOverridingRecords(): DraftRecord[] {
  const records = draftRecords.useStore((state) => state.records);
  const isOnline = useIsOnline();
  return useMemo(
    () => [...records.values()].filter(({ status }) => status !== 'synced' || !isOnline),
    [records, isOnline],
  );
}

/** The drafts to list from the device's storage, newest first. */
export function useDeviceDrafts(accountId?: string): DraftRecord[] {
  return useOverridingRecords()
    .filter(
      ({ status, draft }) =>
        status !== 'discarded' && (!accountId || draft.accountId === accountId),
    )
    .sort((left, right) => right.savedAt - left.savedAt);
}

/** The messages in Drafts folders that this device has edited, queued or discarded. */
export function useHiddenDraftIds(): ReadonlySet<string> {
  const records = useOverridingRecords();
  const items = outboxItems.useStore((state) => state.records);
  return useMemo(
    () => new Set([...records, ...items.values()].flatMap(({ draft }) => draft.messageId ?? [])),
    [records, items],
  );
}
