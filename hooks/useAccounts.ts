import {
  ApiError,
  type accountChangesSchema,
  type ImapAccountInput,
  type MailAccount,
} from '@letterdone/core';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { applyRemovedAccount, applySavedAccount } from '../services/account/accountChanges';
import type { Backend } from '../services/api/backend';
import { ACCOUNTS_QUERY_KEY } from '../services/api/queryKeys';
import { useServices } from './useServices';

export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type AccountLabel = Pick<MailAccount, 'id' | 'displayName' | 'colour'>;

function createAccountsQuery(backend: Backend) {
  return queryOptions({
    queryKey: ACCOUNTS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<MailAccount[]> =>
      (await backend.listAccounts({ signal })).accounts,
    meta: { persist: true },
  });
}

export function useAccounts() {
  return useQuery(createAccountsQuery(useServices().backend));
}

function selectLabels(accounts: MailAccount[]): AccountLabel[] {
  return accounts.map(({ id, displayName, colour }) => ({ id, displayName, colour }));
}

/** The result keeps its identity when a sync changes other fields of the accounts. */
export function useAccountLabels(): AccountLabel[] | undefined {
  return useQuery({ ...createAccountsQuery(useServices().backend), select: selectLabels }).data;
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
