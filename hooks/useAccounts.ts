import {
  ApiError,
  type accountChangesSchema,
  type ImapAccountInput,
  type MailAccount,
} from '@letterdone/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { applyRemovedAccount, applySavedAccount } from '../services/account/accountChanges';
import { ACCOUNTS_QUERY_KEY } from '../services/api/queryKeys';
import { useServices } from './useServices';

export type AccountChanges = z.infer<typeof accountChangesSchema>;

export function useAccounts() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ACCOUNTS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<MailAccount[]> =>
      (await backend.listAccounts({ signal })).accounts,
    meta: { persist: true },
  });
}

export function useLinkAccount() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (body: ImapAccountInput) => backend.linkAccount({ body }),
    onSuccess: applySavedAccount,
  });
}

export function useUpdateAccount(id: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (body: AccountChanges) => backend.updateAccount({ params: { id }, body }),
    onSuccess: applySavedAccount,
  });
}

export function useUpdateAccountPassword(id: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (password: string) =>
      backend.reauthenticateAccount({ params: { id }, body: { password } }),
    onSuccess: applySavedAccount,
  });
}

export function useRemoveAccount() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async (accountId: string) => {
      try {
        await backend.removeAccount({ params: { id: accountId } });
      } catch (error) {
        const isAlreadyRemoved = error instanceof ApiError && error.code === 'not_found';
        if (!isAlreadyRemoved) throw error;
      }
    },
    onSuccess: (_result, accountId) => applyRemovedAccount(accountId),
  });
}
