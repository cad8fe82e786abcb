import type { AccountFeature } from '@letterdone/core';
import { useAccounts } from './useAccounts';
import { useFlags } from './useFlags';

/** Returns a function that tells whether the flags allow `feature` on an account. */
export function useAccountFeatures(): (accountId: string, feature: AccountFeature) => boolean {
  const accounts = useAccounts().data;
  const flags = useFlags().data;
  return (accountId, feature) => {
    const account = accounts?.find(({ id }) => id === accountId);
    return Boolean(account && flags?.accountFeatures[account.kind][feature]);
  };
}
