import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const FLAGS_QUERY_KEY = ['flags'] as const;

export function useFlags() {
  const { backend } = useServices();
  return useQuery({
    queryKey: FLAGS_QUERY_KEY,
    queryFn: ({ signal }) => backend.getFlags({ signal }),
    meta: { persist: true },
  });
}
