import type { CopyResponseObject, ImapFlow } from 'imapflow';
import { filterExistingUids } from './fetch-rows';
import { selectKnownFolder } from './folders';
import { hasExtension } from './imap-client';
import { runCheckedCommand } from './imap-errors';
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

async function moveSequenceSet(
  client: ImapFlow,
  sequenceSet: string,
  targetPath: string,
): Promise<CopyResponseObject> {
  const options = { uid: true };
  if (hasExtension(client, 'MOVE') || hasExtension(client, 'UIDPLUS')) {
    return runCheckedCommand(client, () => client.messageMove(sequenceSet, targetPath, options));
  }
  // Here messageMove would send a plain EXPUNGE, which also destroys the messages that other
  // clients flagged \Deleted. The originals stay flagged instead, which hides them from lists.
  const copyResponse = await runCheckedCommand(client, () =>
    client.messageCopy(sequenceSet, targetPath, options),
  );
  await runCheckedCommand(client, () =>
    client.messageFlagsAdd(sequenceSet, ['\\Deleted'], options),
  );
  return copyResponse;
}

/** New provider ids by source UID, for the messages that the server reports in COPYUID. */
async function moveGroup(client: ImapFlow, group: MessageGroup, targetPath: string) {
  if (group.path === targetPath) {
    return new Map(group.uids.map((uid) => [uid, formatProviderId(group, uid)]));
  }
  const newIdsByUid = new Map<number, string>();
  for (const sequenceSet of toSequenceSets(group.uids)) {
    const { uidValidity, uidMap = [] } = await moveSequenceSet(client, sequenceSet, targetPath);
    const target = { path: targetPath, uidValidity: String(uidValidity) };
    for (const [uid, newUid] of uidMap) newIdsByUid.set(uid, formatProviderId(target, newUid));
  }
  return newIdsByUid;
}

export async function moveMessages(
  client: ImapFlow,
  providerIds: string[],
  targetPath: string,
): Promise<Map<string, string | null>> {
  const newIdsByOldId = new Map<string, string | null>();
  for (const group of groupByFolder(providerIds)) {
    const uids = await selectExistingUids(client, group);
    const newIdsByUid = await moveGroup(client, { ...group, uids }, targetPath);
    for (const uid of uids) {
      newIdsByOldId.set(formatProviderId(group, uid), newIdsByUid.get(uid) ?? null);
    }
  }
  return newIdsByOldId;
}
