import type { MessageHeader } from '@letterdone/core';

export function getSenderName(header: Pick<MessageHeader, 'from' | 'fromName'>): string {
  return header.fromName || header.from;
}

/** The first letters of the first two words of a name, or of an address's local part. */
export function getInitials(name: string): string {
  const words = name.replace(/@.*/, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const initials = words.slice(0, 2).map(([initial]) => initial);
  return initials.join('').toUpperCase() || '?';
}
