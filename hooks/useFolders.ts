import type { Folder } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { FOLDERS_QUERY_KEY } from '../services/queryKeys';
import { useServices } from './useServices';

/** The folders and labels of all accounts. */
export function useFolders() {
  const { backend } = useServices();
  return useQuery({
    queryKey: FOLDERS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<Folder[]> =>
      (await backend.listFolders({ query: {}, signal })).folders,
    meta: { persist: true },
  });
}
