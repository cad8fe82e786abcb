import type { MessageHeader } from '@letterdone/core';
import { useEffect } from 'react';
import { prefetchRows } from '../services/mail/mailPrefetch';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Lets the list paint first, and skips the intermediate states of a burst of changes. */
const PREFETCH_DELAY_MS = 600;

export function useMailPrefetch(rows: MessageHeader[], isEnabled: boolean): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    const controller = new AbortController();
    const timer = setTimeout(
      () => void prefetchRows(backend, rows, controller.signal),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [backend, rows, isEnabled, isOnline]);
}
