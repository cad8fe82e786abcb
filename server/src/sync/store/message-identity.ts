import { hash, randomUUID } from 'node:crypto';
import type { ProviderMessage } from '../../providers/mail-provider';
import type { MessageState } from './message-states';

/** 132 bits in base64url. */
const HASH_LENGTH = 22;
const ID_PREFIX_MIDPOINT = 1n << 59n;

/** A listing finds ever older messages, and changes bring ever newer ones. */
export type DiscoveryOrder = 'newestFirst' | 'oldestFirst';

let lastIdTick = 0;

export function hashValues(...values: unknown[]): string {
  return hash('sha256', JSON.stringify(values), 'base64url').slice(0, HASH_LENGTH);
}

/**
 * A version 8 UUID that sorts in the provider's order. Lists break ties by id, and IMAP gives
 * arrival times in whole seconds, so random ids would shuffle mail that arrived together.
 */
export function createOrderedId(order: DiscoveryOrder): string {
  lastIdTick = Math.max(lastIdTick + 1, Date.now() * 1000);
  const offset = BigInt(order === 'oldestFirst' ? lastIdTick : -lastIdTick);
  const prefix = (ID_PREFIX_MIDPOINT + offset).toString(16);
  const randomSuffix = randomUUID().slice(19);
  return `${prefix.slice(0, 8)}-${prefix.slice(8, 12)}-8${prefix.slice(12)}-${randomSuffix}`;
}

/** The arrival time counts only as a last resort: some servers change it in a copy. */
export function createFingerprint({ headers, receivedAt }: ProviderMessage): string {
  const { internetMessageId, from, to, subject, sentAt } = headers;
  const time = sentAt ?? (internetMessageId ? null : receivedAt);
  const recipients = to.map((recipient) => recipient.address);
  return hashValues(internetMessageId, from.address, recipients, subject, time?.getTime());
}

function hasSameArrival(first: MessageState, second: MessageState): boolean {
  return first.received_at.getTime() === second.received_at.getTime();
}

/** Chooses between true duplicates. Each criterion outweighs all later ones together. */
function scoreCandidate(candidate: MessageState, found: MessageState): number {
  const criteria = [
    candidate.presence !== 'gone',
    hasSameArrival(candidate, found),
    candidate.provider_folder_ids.some((folderId) => found.provider_folder_ids.includes(folderId)),
    candidate.provider_unread === found.provider_unread,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

/**
 * Of `candidates`, which share the fingerprint of `found`, returns the row that `found` is the
 * new location of. A present row is never that: the two are duplicates.
 */
export function findMovedMessage(
  found: MessageState,
  candidates: Iterable<MessageState>,
): MessageState | undefined {
  let best: MessageState | undefined;
  for (const candidate of candidates) {
    if (candidate.presence === 'present') continue;
    // Otherwise a new delivery of a deleted message would be sorted at the old arrival time.
    if (candidate.presence === 'gone' && !hasSameArrival(candidate, found)) continue;
    if (!best || scoreCandidate(candidate, found) > scoreCandidate(best, found)) best = candidate;
  }
  return best;
}
