import { getReplyStatus, isBareDate } from '@letterdone/core';
import { i18n } from '../../locales';
import { todoStore, useTodoPreferenceStore, type DeviceTodo } from '../../store/todos';
import { getLoadedUserId, registerUserStore } from '../../store/userStores';
import { getReminderTime } from '../../utils/dueDates';
import { createBackgroundLoop } from '../createBackgroundLoop';
import {
  clearNotifications,
  getNotificationPermission,
  replaceScheduledNotifications,
  requestNotificationPermission,
} from '../device/notifications';
import type { ScheduledNotification } from '../device/notificationTypes';

/** iOS keeps at most 64 scheduled notifications of an app. */
const MAX_REMINDER_COUNT = 60;
const REFILL_INTERVAL_MS = 15 * 60_000;

function getReminderBody(todo: DeviceTodo): string {
  if (getReplyStatus(todo) === 'waiting') return i18n.t('todos:reminder.noReply');
  return todo.dueAt && isBareDate(todo.dueAt)
    ? i18n.t('todos:reminder.dueToday')
    : i18n.t('todos:reminder.dueNow');
}

function getUpcomingReminderTime({ dueAt, done, deleted }: DeviceTodo): number | null {
  if (!dueAt || done || deleted) return null;
  const time = getReminderTime(dueAt);
  return time > Date.now() ? time : null;
}

function listNextReminders(): ScheduledNotification[] {
  return todoStore
    .listRecords()
    .flatMap((todo) => {
      const time = getUpcomingReminderTime(todo);
      return time === null ? [] : [{ todo, time }];
    })
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ todo, time }) => ({
      id: todo.id,
      channel: 'reminders',
      title: todo.title,
      body: getReminderBody(todo),
      target: { todoId: todo.id },
      time,
    }));
}

/** Schedules a notification for each of the next open to-dos, and cancels all others. */
export async function updateReminders(): Promise<void> {
  if ((await getNotificationPermission()) !== 'granted') return;
  await todoStore.waitUntilLoaded();
  await replaceScheduledNotifications(listNextReminders());
  // The session may have ended during the calls above.
  if (!getLoadedUserId()) await clearNotifications();
}

export const reminderLoop = createBackgroundLoop(async () => {
  await updateReminders();
  return REFILL_INTERVAL_MS;
});

todoStore.useStore.subscribe(() => void reminderLoop.requestRun());
i18n.on('languageChanged', () => void reminderLoop.requestRun());
registerUserStore({ reset: () => void clearNotifications() });

export function hasUpcomingReminder(todo: DeviceTodo): boolean {
  return getUpcomingReminderTime(todo) !== null;
}

/** Asks for permission only for the first reminder that the user sets on this device. */
export function requestReminderPermission(): void {
  if (useTodoPreferenceStore.getState().hasRequestedPermission) return;
  useTodoPreferenceStore.setState({ hasRequestedPermission: true });
  void requestNotificationPermission().then(reminderLoop.requestRun);
}
