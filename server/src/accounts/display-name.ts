import { MAX_ACCOUNT_NAME_LENGTH } from '@letterdone/core';

/** "Work" for me@work.example; where that name is taken, the local part, and then the address. */
export function suggestDisplayName(address: string, usedNames: string[]): string {
  const [localPart = '', domain = ''] = address.split('@');
  const candidates = [domain.split('.')[0] ?? '', localPart].map(
    (word) => word.charAt(0).toUpperCase() + word.slice(1),
  );
  const unusedName = candidates.find((name) => !usedNames.includes(name)) ?? address;
  return unusedName.slice(0, MAX_ACCOUNT_NAME_LENGTH);
}
