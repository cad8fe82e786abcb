import type { CreditWallet } from '@letterdone/core';
import { queryOptions } from '@tanstack/react-query';
import { useAiLockStore } from '../../store/aiLock';
import type { Backend } from '../api/backend';
import { queryClient } from '../api/queryClient';

const CREDITS_QUERY_KEY = ['credits'] as const;
const WALLET_QUERY_KEY = [...CREDITS_QUERY_KEY, 'wallet'] as const;
const USAGE_QUERY_KEY = [...CREDITS_QUERY_KEY, 'usage'] as const;

export function createWalletQuery(backend: Backend) {
  return queryOptions({
    queryKey: WALLET_QUERY_KEY,
    async queryFn({ signal }) {
      const wallet = await backend.getWallet({ signal });
      useAiLockStore.setState({ isLocked: false });
      return wallet;
    },
    meta: { persist: true },
  });
}

export function createUsageQuery(backend: Backend, limit: number) {
  return queryOptions({
    queryKey: [...USAGE_QUERY_KEY, limit],
    queryFn: async ({ signal }) => (await backend.listUsage({ query: { limit }, signal })).entries,
  });
}

export function refreshCredits(): void {
  void queryClient.invalidateQueries({ queryKey: CREDITS_QUERY_KEY });
}

/** Stores the wallet that came with an answer. */
export function recordCharge(wallet: CreditWallet): void {
  queryClient.setQueryData(WALLET_QUERY_KEY, wallet);
  void queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
}

export function lockAiTools(): void {
  useAiLockStore.setState({ isLocked: true });
  refreshCredits();
}

export function hasRunningPlan(wallet: CreditWallet | undefined): boolean {
  return wallet?.planStatus === 'active' || wallet?.planStatus === 'grace';
}
