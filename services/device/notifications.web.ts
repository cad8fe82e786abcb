import { showToast } from '../../utils/toast';
import type {
  LocalNotification,
  NotificationPermissionStatus,
  NotificationTarget,
  ScheduledNotification,
} from './notificationTypes';

/** Timers pause while the computer sleeps, so the schedule is compared with the clock this often. */
const MAX_TIMER_DELAY_MS = 30_000;

const pressListeners = new Set<(target: NotificationTarget) => void>();
const shownNotifications = new Map<string, Notification>();
let schedule: ScheduledNotification[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function readPermission(): NotificationPermissionStatus {
  // Safari on iOS has no Notification API in a tab.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function openSystemNotification({ id, title, body, target }: LocalNotification): void {
  // With one tag, several open tabs show one notification.
  const notification = new Notification(title, { body, tag: id });
  shownNotifications.set(id, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of pressListeners) listener(target);
  };
}

function showDueNotifications(): void {
  clearTimeout(timer);
  const now = Date.now();
  for (const notification of schedule)
    if (notification.time <= now) void showNotification(notification);
  schedule = schedule.filter(({ time }) => time > now);
  if (schedule.length === 0) return;
  timer = setTimeout(
    showDueNotifications,
    Math.min(MAX_TIMER_DELAY_MS, ...schedule.map(({ time }) => time - now)),
  );
}

export function getNotificationPermission(): Promise<NotificationPermissionStatus> {
  return Promise.resolve(readPermission());
}

/** Browsers show the prompt only in response to a press. */
export async function requestNotificationPermission(): Promise<boolean> {
  if (readPermission() === 'undetermined') await Notification.requestPermission();
  return readPermission() === 'granted';
}

export function showNotification(notification: LocalNotification): Promise<void> {
  try {
    openSystemNotification(notification);
  } catch {
    // Chrome on Android allows notifications only from a service worker.
    showToast({ tone: 'info', title: notification.title, message: notification.body });
  }
  return Promise.resolve();
}

/** The schedule lasts while this tab is open. */
export function replaceScheduledNotifications(
  notifications: ScheduledNotification[],
): Promise<void> {
  // A throttled timer may not have fired yet for an entry of the previous schedule.
  showDueNotifications();
  schedule = notifications;
  showDueNotifications();
  return Promise.resolve();
}

export function clearNotifications(): Promise<void> {
  schedule = [];
  for (const notification of shownNotifications.values()) notification.close();
  shownNotifications.clear();
  return Promise.resolve();
}

export function subscribeToNotificationPresses(
  onPress: (target: NotificationTarget) => void,
): () => void {
  pressListeners.add(onPress);
  return () => pressListeners.delete(onPress);
}
