import { i18n } from '../locales';
import { useMailStatusStore } from '../store/mailStatus';
import {
  listPendingActions,
  pendingMailActions,
  type PendingMailAction,
} from '../store/pendingMailActions';
import { createId } from '../utils/ids';
import {
  applyActionToUnreadCounts,
  createActionRequest,
  invertAction,
  type MailAction,
} from '../utils/mailActions';
import { showToast } from '../utils/toast';
import { isPermanentRefusal, type Backend } from './backend';
import { createBackgroundLoop } from './createBackgroundLoop';
import { getErrorText } from './errorText';
import { applyActionToCaches } from './messageLists';
import { queryClient } from './queryClient';
import { MAIL_QUERY_KEY } from './queryKeys';

/** Resolves to whether the server accepted `action`. Rejects when a retry may succeed. */
async function sendAction(backend: Backend, action: PendingMailAction): Promise<boolean> {
  const body = createActionRequest(action.id, action);
  try {
    await backend.applyMessageAction({ body });
    return true;
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    // The message was deleted elsewhere, so there is nothing left to change or to report.
    if (error.code === 'not_found' && body.messageIds.length === 1) return true;
    showToast({
      tone: 'error',
      title: i18n.t('mail:actionFailed.title', { count: action.rows.length }),
      message: getErrorText(error).title,
    });
    return false;
  }
}

function commitAction(action: MailAction): void {
  applyActionToCaches(action);
  useMailStatusStore.setState(({ unreadCounts }) => ({
    unreadCounts: applyActionToUnreadCounts(unreadCounts, action),
  }));
}

async function settleAction(backend: Backend, action: PendingMailAction): Promise<void> {
  const isAccepted = await sendAction(backend, action);
  // A response that is still in flight may predate the action, and would bring its rows back.
  await queryClient.cancelQueries({ queryKey: MAIL_QUERY_KEY });
  if (isAccepted) commitAction(action);
  void pendingMailActions.removeRecords([action.id]);
  void queryClient.invalidateQueries({ queryKey: MAIL_QUERY_KEY });
}

/** Sends the pending actions one at a time, oldest first. */
export const mailActionLoop = createBackgroundLoop(async ({ backend, signal }) => {
  while (!signal.aborted) {
    const [oldestAction] = listPendingActions();
    if (!oldestAction) return;
    await settleAction(backend, oldestAction);
  }
});

/** Shows the result of `actions` at once, and stores them until the server acknowledges them. */
export function enqueueMailActions(actions: MailAction[]): void {
  const lastSequenceNumber = listPendingActions().at(-1)?.sequenceNumber ?? 0;
  void pendingMailActions.saveRecords(
    actions.map((action, index) => ({
      ...action,
      id: createId(),
      sequenceNumber: lastSequenceNumber + index + 1,
    })),
  );
  void mailActionLoop.requestRun();
}

export function runUndoableAction(action: MailAction): void {
  enqueueMailActions([action]);
  showToast({
    title: i18n.t(`mail:actionDone.${action.operation.action}`, { count: action.rows.length }),
    action: { label: i18n.t('undo'), onPress: () => enqueueMailActions(invertAction(action)) },
  });
}
