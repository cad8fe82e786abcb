import { i18n } from '../../locales';
import { retryUnsavedWrites, useStorageStatusStore } from '../../store/deviceStorage';
import { showToast } from '../../utils/toast';

/** Tells the user of each write that storage refuses, until unsubscribed. */
export function startStorageFailureReports(): () => void {
  return useStorageStatusStore.subscribe(({ hasUnsavedWrites }) => {
    if (!hasUnsavedWrites) return;
    showToast({
      tone: 'error',
      title: i18n.t('storage:writeFailed.title'),
      message: i18n.t('storage:writeFailed.message'),
      action: { label: i18n.t('tryAgain'), onPress: () => void retryUnsavedWrites() },
    });
  });
}
