import { useMutation } from '@tanstack/react-query';
import { signOut } from '../services/account/session';
import { useServices } from './useServices';

export function useSignOut() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (options: { everywhere: boolean }) => signOut(backend, options),
  });
}
