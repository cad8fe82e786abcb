import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../locales';
import {
  NOTIFICATION_CHANNELS,
  notificationTargetSchema,
  type LocalNotification,
  type NotificationPermissionStatus,
  type NotificationTarget,
  type ScheduledNotification,
} from './notificationTypes';

/** iOS rounds the date down to a second, and refuses one that is not in the future. */
const MIN_SCHEDULE_DELAY_MS = 2000;

// Without a handler, the system drops a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Creates Android's channels, or renames them in the current language. */
async function updateChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of NOTIFICATION_CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`todos:notificationChannels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toContent({
  title,
  body,
  target,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data: target, sound: true };
}

/** iOS reports a date trigger as an interval, so the identifier has to carry the time. */
function getScheduleIdentifier({ id, time }: ScheduledNotification): string {
  return `${id}-${time}`;
}

function isRequestOf(
  { identifier, content }: Notifications.NotificationRequest,
  notification: ScheduledNotification,
): boolean {
  return (
    identifier === getScheduleIdentifier(notification) &&
    content.title === notification.title &&
    content.body === notification.body
  );
}

export async function getNotificationPermission(): Promise<NotificationPermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Shows the system's prompt, and resolves to whether notifications are allowed. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows the prompt only after the app has a channel.
  await updateChannels();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showNotification(notification: LocalNotification): Promise<void> {
  await updateChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: toContent(notification),
    trigger: { channelId: notification.channel },
  });
}

/** Makes `notifications` the app's whole schedule, and changes only the entries that differ. */
export async function replaceScheduledNotifications(
  notifications: ScheduledNotification[],
): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const staleRequests = requests.filter(
    (request) => !notifications.some((notification) => isRequestOf(request, notification)),
  );
  const newNotifications = notifications.filter(
    (notification) => !requests.some((request) => isRequestOf(request, notification)),
  );

  for (const { identifier } of staleRequests)
    await Notifications.cancelScheduledNotificationAsync(identifier);
  if (newNotifications.length > 0) await updateChannels();
  for (const notification of newNotifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: getScheduleIdentifier(notification),
      content: toContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(notification.time, Date.now() + MIN_SCHEDULE_DELAY_MS),
        channelId: notification.channel,
      },
    });
  }
}

/** Removes the scheduled and the delivered notifications. */
export async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also reports, once, the press that started the app. */
export function subscribeToNotificationPresses(
  onPress: (target: NotificationTarget) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const target = notificationTargetSchema.safeParse(
      response?.notification.request.content.data,
    ).data;
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    onPress(target);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
