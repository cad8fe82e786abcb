import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { retryUnsavedWrites } from '../store/deviceStorage';
import { useMailAlertStore } from '../store/mailAlerts';
import { useSessionStore } from '../store/session';
import { countUnsentWork } from '../store/userStores';
import { restoreAppLanguage } from './account/appLanguage';
import type { Backend } from './api/backend';
import { draftSyncLoop } from './compose/draftSync';
import { mailActionLoop } from './mail/mailActionQueue';
import { checkNewMail } from './mail/mailAlerts';
import { outboxLoop } from './compose/outboxLoop';
import { sendCancellationLoop } from './compose/scheduledSends';
import { restoreSession } from './account/session';
import { todoSyncLoop } from './todos/todos';

const TASK_NAME = 'sync-mail';
/** Android's minimum. Both systems may run the task less often. */
const MIN_INTERVAL_MINUTES = 15;
const UNSENT_WORK_LOOPS = [
  outboxLoop,
  sendCancellationLoop,
  mailActionLoop,
  draftSyncLoop,
  todoSyncLoop,
];

function hasAlerts({ cursors } = useMailAlertStore.getState()): boolean {
  return Object.keys(cursors).length > 0;
}

/** Both calls do nothing if the task is already in that state. */
function updateRegistration(): Promise<void> {
  return hasAlerts() || countUnsentWork() > 0
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}

async function runTask(backend: Backend): Promise<BackgroundTaskResult> {
  try {
    // The system can start the process for this task alone, without mounting the app.
    if (!useSessionStore.getState().isRestored)
      await Promise.all([restoreSession(), restoreAppLanguage()]);
    if (useSessionStore.getState().session) {
      await Promise.all(UNSENT_WORK_LOOPS.map((loop) => loop.runOnce(backend)));
      await checkNewMail(backend);
    }
    await updateRegistration();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    // The results have to be stored before the system suspends the process.
    await retryUnsavedWrites();
  }
}

/**
 * The task sends unsent work and checks for new mail. It is registered only while there is such
 * work, or an account with alerts. Call this while the entry module loads.
 */
export function defineBackgroundTask(backend: Backend): void {
  defineTask(TASK_NAME, () => runTask(backend));
  AppState.addEventListener('change', (status) => {
    if (status === 'background' && useSessionStore.getState().isRestored) void updateRegistration();
  });
  useMailAlertStore.subscribe((state, previousState) => {
    if (hasAlerts(state) !== hasAlerts(previousState)) void updateRegistration();
  });
}
