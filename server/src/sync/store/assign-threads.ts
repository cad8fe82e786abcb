import type { ThreadKeyRow } from '../../db/tables/mail-index';
import type { ProviderMessage } from '../../providers/mail-provider';
import { createOrderedId, hashValues } from './message-identity';

export type ThreadKey = Omit<ThreadKeyRow, 'account_id'>;

/** A key that a message has. `subject_hash` is set on the key of its own Message-ID. */
export type MessageKey = Omit<ThreadKey, 'thread_id'>;

export interface ThreadAssignment {
  /** One for each message, in order. */
  threadIds: string[];
  changedKeys: ThreadKey[];
  /** Stored threads that a message joined to another: the surviving id by the replaced id. */
  mergedThreadIds: Map<string, string>;
}

export function getMessageKeys({ providerThreadId, headers }: ProviderMessage): MessageKey[] {
  const toReferenceKey = (id: string) => ({ key_hash: hashValues(id), subject_hash: null });
  const { referenceIds, internetMessageId, subject } = headers;
  const keys: MessageKey[] = referenceIds.map(toReferenceKey);
  if (providerThreadId) keys.push(toReferenceKey(providerThreadId));
  if (internetMessageId) {
    keys.push({ key_hash: hashValues(internetMessageId), subject_hash: hashValues(subject) });
  }
  return keys;
}

/** Some senders give all their mail one Message-ID. */
function isReusedMessageId(key: MessageKey, knownKey: ThreadKey | undefined): boolean {
  if (!key.subject_hash || !knownKey?.subject_hash) return false;
  return key.subject_hash !== knownKey.subject_hash;
}

/** Messages that share a key, directly or through others, form a thread, in any order of arrival. */
export function assignThreads(
  keysByMessage: MessageKey[][],
  storedKeys: ThreadKey[],
): ThreadAssignment {
  const knownKeys = new Map(storedKeys.map((key) => [key.key_hash, key]));
  const changedKeys = new Map<string, ThreadKey>();
  const successorIds = new Map<string, string>();

  function resolveThreadId(threadId: string): string {
    const successorId = successorIds.get(threadId);
    return successorId ? resolveThreadId(successorId) : threadId;
  }

  function assignThread(messageKeys: MessageKey[]): string {
    const keys = messageKeys.filter((key) => !isReusedMessageId(key, knownKeys.get(key.key_hash)));
    const linkedIds = keys.flatMap((key) => knownKeys.get(key.key_hash)?.thread_id ?? []);
    // Ascending ids are appended to their indexes, where random ones would touch every page.
    const [threadId = createOrderedId('oldestFirst'), ...otherIds] = new Set(
      linkedIds.map(resolveThreadId),
    );
    for (const otherId of otherIds) successorIds.set(otherId, threadId);

    for (const key of keys) {
      const knownKey = knownKeys.get(key.key_hash);
      const isChanged = !knownKey || (key.subject_hash && !knownKey.subject_hash);
      if (!isChanged) continue;
      const threadKey = { ...key, thread_id: threadId };
      knownKeys.set(key.key_hash, threadKey);
      changedKeys.set(key.key_hash, threadKey);
    }
    return threadId;
  }

  const threadIds = keysByMessage.map(assignThread);
  const replacedIds = storedKeys.map((key) => key.thread_id).filter((id) => successorIds.has(id));
  return {
    threadIds: threadIds.map(resolveThreadId),
    changedKeys: [...changedKeys.values()].map((key) => ({
      ...key,
      thread_id: resolveThreadId(key.thread_id),
    })),
    mergedThreadIds: new Map(replacedIds.map((id) => [id, resolveThreadId(id)])),
  };
}
