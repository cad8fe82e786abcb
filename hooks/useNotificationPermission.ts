import { useQuery } from '@tanstack/react-query';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../services/device/notifications';
import { reminderLoop } from '../services/todos/todoReminders';

export function useNotificationPermission() {
  // Always stale, so that it is read again on a return from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: getNotificationPermission,
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await requestNotificationPermission();
    await refetch();
    void reminderLoop.requestRun();
    return isGranted;
  }

  return { permission, requestPermission };
}
