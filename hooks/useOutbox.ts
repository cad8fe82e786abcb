import { useQuery } from '@tanstack/react-query';
import { SCHEDULED_SENDS_QUERY_KEY } from '../services/compose/scheduledSends';
import { outboxItems } from '../store/outbox';
import { needsUserAction } from '../utils/outboxRules';
import { useServices } from './useServices';

/** The device's items, newest first, and the scheduled messages that the server holds. */
export function useOutbox() {
  const { backend } = useServices();
  const records = outboxItems.useStore((state) => state.records);
  const scheduledQuery = useQuery({
    queryKey: SCHEDULED_SENDS_QUERY_KEY,
    queryFn: ({ signal }) => backend.listScheduledSends({ signal }),
    meta: { persist: true },
  });
  const items = [...records.values()].sort((left, right) => right.queuedAt - left.queuedAt);
  const scheduledSends = scheduledQuery.data?.sends.filter(({ id }) => !records.has(id)) ?? [];
  const entries = [...items, ...scheduledSends];
  return {
    items,
    scheduledSends,
    scheduledQuery,
    unsentCount: entries.filter(({ state }) => state !== 'sent').length,
    actionCount: entries.filter(needsUserAction).length,
  };
}
