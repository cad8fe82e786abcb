import { ApiError } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { saveJsonFile } from '../services/device/saveJsonFile';
import { eraseUserData } from '../services/account/session';
import { requireUserId } from '../store/session';
import { useServices } from './useServices';

export function useExportUserData() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async () => {
      const userData = await backend.exportUserData();
      const fileName = `letterdone-${dayjs(userData.exportedAt).format('YYYY-MM-DD')}.json`;
      await saveJsonFile(fileName, JSON.stringify(userData, null, 2));
    },
  });
}

export function useDeleteUser() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async () => {
      const userId = requireUserId();
      await backend.deleteUser().catch((error: unknown) => {
        // The server ends the sessions first, so another call's 401 can precede this success.
        const hasSucceeded =
          error instanceof ApiError && error.details?.reason === 'resultDiscarded';
        if (!hasSucceeded) throw error;
      });
      await eraseUserData(userId);
    },
  });
}
