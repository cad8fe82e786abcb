/** UIDs identify messages only within one path and UIDVALIDITY (RFC 9051, section 2.3.1.1). */
export interface FolderIdentity {
  path: string;
  uidValidity: string;
}

export interface MessageLocation extends FolderIdentity {
  uid: number;
}

export interface MessageGroup extends FolderIdentity {
  uids: number[];
}

/** Keeps a command line below the 8,000 bytes that servers accept (RFC 2683, section 3.2.1.5). */
const MAX_RANGES_PER_SET = 300;

export function formatProviderId({ path, uidValidity }: FolderIdentity, uid: number): string {
  return `${uidValidity}:${uid}:${path}`;
}

export function parseProviderId(providerId: string): MessageLocation {
  const [uidValidity = '', uid, ...pathSegments] = providerId.split(':');
  return { uidValidity, uid: Number(uid), path: pathSegments.join(':') };
}

export function groupByFolder(providerIds: string[]): MessageGroup[] {
  const groups = new Map<string, MessageGroup>();
  for (const { path, uidValidity, uid } of providerIds.map(parseProviderId)) {
    const key = `${uidValidity}:${path}`;
    const group = groups.get(key) ?? { path, uidValidity, uids: [] };
    group.uids.push(uid);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Packs `uids` into sequence sets such as "1:3,7", one for each command. */
export function toSequenceSets(uids: number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const uid of [...new Set(uids)].sort((first, second) => first - second)) {
    const currentRange = ranges.at(-1);
    if (currentRange?.last === uid - 1) currentRange.last = uid;
    else ranges.push({ first: uid, last: uid });
  }
  const items = ranges.map(({ first, last }) => (first === last ? first : `${first}:${last}`));
  const sequenceSets: string[] = [];
  for (let index = 0; index < items.length; index += MAX_RANGES_PER_SET) {
    sequenceSets.push(items.slice(index, index + MAX_RANGES_PER_SET).join(','));
  }
  return sequenceSets;
}
