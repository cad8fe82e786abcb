import type { MailAccount } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export const ACCOUNTS_QUERY_KEY = ['accounts'] as const;

export function useAccounts() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ACCOUNTS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<MailAccount[]> =>
      (await backend.listAccounts({ signal })).accounts,
  });
}
