import {
  ApiError,
  folderRoleSchema,
  messageActionSchema,
  type MessageHeader,
} from '@letterdone/core';
import { i18n } from '../../locales';
import { useMailStatusStore } from '../../store/mailStatus';
import {
  listPendingActions,
  pendingMailActions,
  type PendingMailAction,
} from '../../store/pendingMailActions';
import { formatDateTime } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { applyActionToUnreadCounts } from '../../utils/listChanges';
import {
  createMailActions,
  invertActions,
  type MailAction,
  type MailOperation,
} from '../../utils/mailActions';
import { showToast } from '../../utils/toast';
import { isPermanentRefusal, type Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { getErrorText } from '../api/errorText';
import { applyActionToCaches } from './messageLists';
import { queryClient } from '../api/queryClient';
import { MAIL_QUERY_KEY } from '../api/queryKeys';

/** With the loop's backoff, this many attempts take about two minutes. */
const MAX_SERVER_ERROR_COUNT = 9;

/** Counts a 500, and returns whether to give `action` up so that later actions can be sent. */
function recordServerError(action: PendingMailAction, error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code !== 'internal_error') return false;
  const serverErrorCount = (action.serverErrorCount ?? 0) + 1;
  void pendingMailActions.saveRecords([{ ...action, serverErrorCount }]);
  return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
}

/** Creates the action's new folder, if it has one. Repeating the creation changes nothing. */
async function prepareRequest(backend: Backend, action: PendingMailAction) {
  const { id, accountId, messageIds, operation } = action;
  const request = { ...operation, id, messageIds };
  if ('customFolder' in request && request.customFolder?.isNew) {
    const body = { id: request.folder, accountId, name: request.customFolder.name };
    request.folder = (await backend.createFolder({ body })).id;
  }
  return messageActionSchema.parse(request);
}

/** Resolves to whether the server accepted `action`. Rejects when a retry may succeed. */
async function sendAction(backend: Backend, action: PendingMailAction): Promise<boolean> {
  try {
    await backend.applyMessageAction({ body: await prepareRequest(backend, action) });
    return true;
  } catch (error) {
    const isFinal = isPermanentRefusal(error) || recordServerError(action, error);
    if (!isFinal || !(error instanceof ApiError)) throw error;
    // The message was deleted elsewhere, so there is nothing left to change or to report.
    if (error.code === 'not_found' && action.messageIds.length === 1) return false;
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
  const inFlightQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: MAIL_QUERY_KEY, fetchStatus: 'fetching' });
  await queryClient.cancelQueries({ queryKey: MAIL_QUERY_KEY });
  if (isAccepted) commitAction(action);
  void pendingMailActions.removeRecords([action.id]);
  // The status poll refetches the other queries, once for a whole series of actions.
  void queryClient.invalidateQueries({ predicate: (query) => inFlightQueries.includes(query) });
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
function enqueueMailActions(actions: MailAction[]): void {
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

/** Applies `operation` to `rows`, and returns the function that undoes it. */
export function runMailAction(operation: MailOperation, rows: MessageHeader[]): () => void {
  const actions = createMailActions(operation, rows);
  enqueueMailActions(actions);
  return () => enqueueMailActions(invertActions(actions));
}

function getDestinationName(operation: MailOperation): string | undefined {
  if (!('folder' in operation)) return undefined;
  const role = folderRoleSchema.safeParse(operation.folder).data;
  return role ? i18n.t(`mail:folder.${role}`) : operation.customFolder?.name;
}

/** Applies `operation` to `rows`, and confirms it with a toast that offers Undo. */
export function runUndoableAction(operation: MailOperation, rows: MessageHeader[]): void {
  const undoAction = runMailAction(operation, rows);
  showToast({
    title: i18n.t(`mail:actionDone.${operation.action}`, {
      count: rows.length,
      folder: getDestinationName(operation),
      time: operation.action === 'snooze' ? formatDateTime(operation.until) : undefined,
    }),
    action: { label: i18n.t('undo'), onPress: undoAction },
  });
}
