import type { MailAccount, MessageHeader } from '@letterdone/core';

export function getSenderName(header: Pick<MessageHeader, 'from' | 'fromName'>): string {
  return header.fromName || header.from;
}

export function joinAccountNames(accounts: MailAccount[], accountIds: string[]): string {
  return accounts
    .filter(({ id }) => accountIds.includes(id))
    .map(({ displayName }) => displayName)
    .join(', ');
}

/** The first letters of the first two words of a name, or of an address's local part. */
export function getInitials(name: string): string {
  const words = name.replace(/@.*/, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const initials = words.slice(0, 2).map(([initial]) => initial);
  return initials.join('').toUpperCase() || '?';
}
