import { ApiError, type ImapAccountInput, type MailAccount } from '@letterdone/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { backgroundLoops } from '../services/backgroundLoops';
import { clearFileCache } from '../services/fileStore';
import { queryClient } from '../services/queryClient';
import { ACCOUNTS_QUERY_KEY } from '../services/queryKeys';
import { useServices } from './useServices';

export function useAccounts() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ACCOUNTS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<MailAccount[]> =>
      (await backend.listAccounts({ signal })).accounts,
    meta: { persist: true },
  });
}

/** Shows the new list at once, and refreshes what depends on it: mail, folders and to-do links. */
function applyAccountListChange(updateList: (accounts: MailAccount[]) => MailAccount[]): void {
  queryClient.setQueryData<MailAccount[]>(
    ACCOUNTS_QUERY_KEY,
    (accounts) => accounts && updateList(accounts),
  );
  void queryClient.invalidateQueries();
  for (const loop of backgroundLoops) void loop.requestRun();
}

export function useLinkAccount() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (body: ImapAccountInput) => backend.linkAccount({ body }),
    onSuccess: (account) =>
      applyAccountListChange((accounts) => [
        ...accounts.filter(({ id }) => id !== account.id),
        account,
      ]),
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
    onSuccess: (_result, accountId) => {
      // The removed account's mail must not stay readable in the device's caches.
      queryClient.removeQueries({ type: 'inactive' });
      void clearFileCache();
      applyAccountListChange((accounts) => accounts.filter(({ id }) => id !== accountId));
    },
  });
}
