/** The state of the system's notifications. A test reads and sets it. */
export const notificationCentre = {};

const responseListeners = new Set();

export function resetNotificationCentre() {
  Object.assign(notificationCentre, {
    permission: 'undetermined',
    /** How the user answers the permission prompt. */
    promptAnswer: 'granted',
    permissionRequestCount: 0,
    /** Requests `{ identifier, content, trigger }`, by identifier. */
    scheduled: new Map(),
    delivered: new Map(),
    lastResponse: null,
  });
}

export function pressNotification(request) {
  const response = { notification: { request } };
  notificationCentre.lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

async function getPermissionsAsync() {
  const { permission } = notificationCentre;
  return {
    status: permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  };
}

/** Stands in for the module expo-notifications. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync,
  requestPermissionsAsync() {
    notificationCentre.permissionRequestCount += 1;
    if (notificationCentre.permission === 'undetermined')
      notificationCentre.permission = notificationCentre.promptAnswer;
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    const requests = request.trigger?.type
      ? notificationCentre.scheduled
      : notificationCentre.delivered;
    requests.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) =>
    notificationCentre.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => notificationCentre.scheduled.clear(),
  dismissAllNotificationsAsync: async () => notificationCentre.delivered.clear(),
  getLastNotificationResponse: () => notificationCentre.lastResponse,
  clearLastNotificationResponse: () => (notificationCentre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
