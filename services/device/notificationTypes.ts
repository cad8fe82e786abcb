import { z } from 'zod';

export const NOTIFICATION_CHANNELS = ['reminders', 'mail'] as const;

/** What a press on a notification opens. */
export const notificationTargetSchema = z.union([
  z.object({ todoId: z.string() }),
  z.object({ messageId: z.string() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** `denied` means that the system no longer shows its prompt. */
export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: (typeof NOTIFICATION_CHANNELS)[number];
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  time: number;
}
