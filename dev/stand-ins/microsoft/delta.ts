import { randomUUID } from 'node:crypto';
import { GraphError, LINK_ORIGIN, type GraphCall, type GraphReply } from './graph-call';
import type { DeltaEvent, DeltaState } from './graph-mailbox';
import { describeMessage, getPreferredId } from './messages';

const DEFAULT_PAGE_SIZE = 10;

function parseFilter(filter: string | null): number {
  if (filter === null) return -Infinity;
  const minReceivedAtMs = Date.parse(/^receivedDateTime ge (\S+)$/.exec(filter)?.[1] ?? '');
  if (Number.isNaN(minReceivedAtMs)) throw new GraphError(400, 'ErrorInvalidUrlQueryFilter');
  return minReceivedAtMs;
}

/** Events are ordered by the date of their message, not by when they occurred. */
function startRound({ mailbox }: GraphCall, folderId: string, state: DeltaState): DeltaState {
  const minReceivedAtMs = parseFilter(state.query.get('$filter'));
  const messages = mailbox
    .listMessages()
    .filter((message) => message.folderId === folderId && message.receivedAtMs >= minReceivedAtMs);
  const knownMessages = new Map(messages.map((message) => [message.immutableId, message]));

  const events: DeltaEvent[] = [];
  for (const message of messages) {
    const previous = state.knownMessages.get(message.immutableId);
    if (previous?.uid !== message.uid) events.push({ type: 'created', message });
    else if (previous.isRead !== message.isRead) events.push({ type: 'updated', message });
  }
  for (const [id, message] of state.knownMessages) {
    if (!knownMessages.has(id)) events.push({ type: 'removed', message });
  }
  events.reverse().sort((left, right) => right.message.receivedAtMs - left.message.receivedAtMs);
  const pendingEvents = mailbox.hasIrregularDelta ? [...events, ...events] : events;
  return { query: state.query, knownMessages, pendingEvents };
}

/** No entry for a message that left the folder during the round: the next round removes it. */
async function describeEvent(
  call: GraphCall,
  { type, message }: DeltaEvent,
  query: URLSearchParams,
): Promise<object[]> {
  const id = getPreferredId(call, message);
  if (type === 'removed') return [{ id, '@removed': { reason: 'deleted' } }];
  if (type === 'updated') return [{ id, isRead: message.isRead, parentFolderId: message.folderId }];
  try {
    return [await describeMessage(call, message, query)];
  } catch (error) {
    if (error instanceof GraphError && error.status === 404) return [];
    throw error;
  }
}

export async function getDeltaPage(call: GraphCall, folderIdOrName: string): Promise<GraphReply> {
  const { mailbox, query } = call;
  const folder = (await call.callImapkit<{ id: string }>(`/mailFolders/${folderIdOrName}`)).body;
  const token = query.get('$skiptoken') ?? query.get('$deltatoken');
  const savedState: DeltaState | undefined = token
    ? mailbox.deltaStates.get(token)
    : { query, knownMessages: new Map(), pendingEvents: [] };
  if (!savedState) throw new GraphError(410, 'SyncStateNotFound');

  const isFirstPage = !query.has('$skiptoken');
  const state = isFirstPage ? startRound(call, folder.id, savedState) : savedState;
  const preferredSize = Number(/maxpagesize=(\d+)/.exec(call.prefer)?.[1] ?? DEFAULT_PAGE_SIZE);
  const pageSize =
    isFirstPage && mailbox.hasIrregularDelta ? 0 : Math.min(preferredSize, mailbox.maxPageSize);
  const value = [];
  for (const event of state.pendingEvents.slice(0, pageSize)) {
    value.push(...(await describeEvent(call, event, state.query)));
  }

  // A round without events keeps its token, so that polling takes no memory.
  const nextToken = token && state.pendingEvents.length === 0 ? token : randomUUID();
  const pendingEvents = state.pendingEvents.slice(pageSize);
  mailbox.deltaStates.set(nextToken, { ...state, pendingEvents });
  const url = `${LINK_ORIGIN}/v1.0/me/mailFolders('${folder.id}')/messages/delta`;
  const link =
    pendingEvents.length > 0
      ? { '@odata.nextLink': `${url}?$skiptoken=${nextToken}` }
      : { '@odata.deltaLink': `${url}?$deltatoken=${nextToken}` };
  return { status: 200, body: { value, ...link } };
}
