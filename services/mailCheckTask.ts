import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { retryUnsavedWrites } from '../store/deviceStorage';
import { useMailAlertStore } from '../store/mailAlerts';
import { useSessionStore } from '../store/session';
import { restoreAppLanguage } from './appLanguage';
import type { Backend } from './backend';
import { checkNewMail } from './mailAlerts';
import { restoreSession } from './session';

const TASK_NAME = 'check-new-mail';
/** Android's minimum. Both systems may run the task less often. */
const MIN_INTERVAL_MINUTES = 15;

async function runMailCheck(backend: Backend): Promise<BackgroundTaskResult> {
  try {
    // The system can start the process for this task alone, without mounting the app.
    if (!useSessionStore.getState().isRestored)
      await Promise.all([restoreSession(), restoreAppLanguage()]);
    await checkNewMail(backend);
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  } finally {
    // The cursors have to be stored before the system suspends the process.
    await retryUnsavedWrites();
  }
}

/** Keeps the task registered while any account has alerts. Call it while the entry module loads. */
export function defineMailCheckTask(backend: Backend): void {
  defineTask(TASK_NAME, () => runMailCheck(backend));
  useMailAlertStore.subscribe((state, previousState) => {
    const hasAlerts = Object.keys(state.cursors).length > 0;
    const hadAlerts = Object.keys(previousState.cursors).length > 0;
    if (hasAlerts && !hadAlerts)
      void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    if (!hasAlerts && hadAlerts) void unregisterTaskAsync(TASK_NAME);
  });
}
