import type { ImapFlow } from 'imapflow';
import { ProviderError } from '../provider-error';
import { filterExistingUids } from './fetch-rows';
import { selectKnownFolder } from './folders';
import { hasExtension } from './imap-client';
import { runCheckedCommand } from './imap-errors';
import { findExistingCopies } from './interrupted-moves';
import { formatProviderId, groupByFolder, toSequenceSets, type MessageGroup } from './message-ids';

/** STORE, COPY and MOVE report success for a UID that does not exist, so this comes first. */
async function selectExistingUids(client: ImapFlow, group: MessageGroup): Promise<number[]> {
  const isSelected = await selectKnownFolder(client, group, { readOnly: false });
  return isSelected ? filterExistingUids(client, group.uids) : [];
}

export async function setUnread(
  client: ImapFlow,
  providerIds: string[],
  unread: boolean,
): Promise<string[]> {
  const options = { uid: true, silent: true };
  const updatedIds: string[] = [];
  for (const group of groupByFolder(providerIds)) {
    const uids = await selectExistingUids(client, group);
    for (const sequenceSet of toSequenceSets(uids)) {
      await runCheckedCommand(client, () =>
        unread
          ? client.messageFlagsRemove(sequenceSet, ['\\Seen'], options)
          : client.messageFlagsAdd(sequenceSet, ['\\Seen'], options),
      );
    }
    for (const uid of uids) updatedIds.push(formatProviderId(group, uid));
  }
  return updatedIds;
}

/** Without UIDPLUS the messages stay flagged: EXPUNGE would destroy others' \Deleted mail too. */
export async function deleteMessages(client: ImapFlow, uids: number[]): Promise<void> {
  for (const sequenceSet of toSequenceSets(uids)) {
    await runCheckedCommand(client, () =>
      hasExtension(client, 'UIDPLUS')
        ? client.messageDelete(sequenceSet, { uid: true })
        : client.messageFlagsAdd(sequenceSet, ['\\Deleted'], { uid: true }),
    );
  }
}

/** New provider ids by source UID, for the messages that the server reports in COPYUID. */
async function transferMessages(
  client: ImapFlow,
  method: 'messageMove' | 'messageCopy',
  uids: number[],
  targetPath: string,
) {
  const newIdsByUid = new Map<number, string>();
  for (const sequenceSet of toSequenceSets(uids)) {
    const { uidValidity, uidMap = [] } = await runCheckedCommand(client, () =>
      client[method](sequenceSet, targetPath, { uid: true }),
    );
    const target = { path: targetPath, uidValidity: String(uidValidity) };
    for (const [uid, newUid] of uidMap) newIdsByUid.set(uid, formatProviderId(target, newUid));
  }
  return newIdsByUid;
}

/** An interrupted move ends its connection, so only a connection's first move can be its repeat. */
const clientsWithCompletedMove = new WeakSet<ImapFlow>();

async function copyAndDelete(client: ImapFlow, group: MessageGroup, targetPath: string) {
  let existingCopies = new Map<number, string>();
  if (!clientsWithCompletedMove.has(client)) {
    existingCopies = await findExistingCopies(client, group.uids, targetPath);
    if (!(await selectKnownFolder(client, group, { readOnly: false }))) {
      throw new ProviderError('unavailable', 'The source folder changed during a move');
    }
  }
  const uncopiedUids = group.uids.filter((uid) => !existingCopies.has(uid));
  const newCopies = await transferMessages(client, 'messageCopy', uncopiedUids, targetPath);
  await deleteMessages(client, group.uids);
  clientsWithCompletedMove.add(client);
  return new Map([...existingCopies, ...newCopies]);
}

async function moveGroup(client: ImapFlow, group: MessageGroup, targetPath: string) {
  if (group.path === targetPath) {
    return new Map(group.uids.map((uid) => [uid, formatProviderId(group, uid)]));
  }
  return hasExtension(client, 'MOVE')
    ? transferMessages(client, 'messageMove', group.uids, targetPath)
    : copyAndDelete(client, group, targetPath);
}

export async function moveMessages(
  client: ImapFlow,
  providerIds: string[],
  targetPath: string,
): Promise<Map<string, string | null>> {
  const newIdsByOldId = new Map<string, string | null>();
  for (const group of groupByFolder(providerIds)) {
    const uids = await selectExistingUids(client, group);
    if (uids.length === 0) continue;
    const newIdsByUid = await moveGroup(client, { ...group, uids }, targetPath);
    for (const uid of uids) {
      newIdsByOldId.set(formatProviderId(group, uid), newIdsByUid.get(uid) ?? null);
    }
  }
  return newIdsByOldId;
}
