import { allowNotFound, hasStatus } from '../vendor-errors';
import { API_PATH, getMessagePath, type GmailClient } from './gmail-client';
import { ARCHIVE_FOLDER_ID } from './labels';
import { QUOTA_UNITS } from './quota-window';

const MAX_BATCH_SIZE = 1000;
/** Only Gmail applies SENT and DRAFT. A trashed message still has them. */
const UNASSIGNABLE_FOLDER_IDS = [ARCHIVE_FOLDER_ID, 'SENT', 'DRAFT'];

interface LabelChange {
  addLabelIds?: string[];
  removeLabelIds?: string[];
}

/** Resolves with the ids that Gmail found. */
async function requestForEach(messageIds: string[], request: (id: string) => Promise<unknown>) {
  const results = await Promise.all(messageIds.map((id) => allowNotFound(request(id))));
  return messageIds.filter((_id, index) => results[index] !== null);
}

async function modifyBatch(client: GmailClient, ids: string[], change: LabelChange) {
  if (ids.length * QUOTA_UNITS.modifyMessage > QUOTA_UNITS.batchModifyMessages) {
    try {
      const path = `${API_PATH}/messages/batchModify`;
      await client.requestJson('batchModifyMessages', {
        method: 'POST',
        path,
        json: { ids, ...change },
      });
      // The reply names no missing message. History reports its deletion.
      return ids;
    } catch (error) {
      if (!hasStatus(error, 400, 404)) throw error;
    }
  }
  return requestForEach(ids, (id) => {
    const path = `${getMessagePath(id)}/modify`;
    return client.requestJson('modifyMessage', { method: 'POST', path, json: change });
  });
}

async function modifyMessages(client: GmailClient, messageIds: string[], change: LabelChange) {
  const modifiedIds: string[] = [];
  for (let index = 0; index < messageIds.length; index += MAX_BATCH_SIZE) {
    const batchIds = messageIds.slice(index, index + MAX_BATCH_SIZE);
    modifiedIds.push(...(await modifyBatch(client, batchIds, change)));
  }
  return modifiedIds;
}

export function setLabel(
  client: GmailClient,
  messageIds: string[],
  labelId: string,
  applied: boolean,
): Promise<string[]> {
  const change = applied ? { addLabelIds: [labelId] } : { removeLabelIds: [labelId] };
  return modifyMessages(client, messageIds, change);
}

/** A move keeps the user's labels. Resolves with the ids that were moved. */
export function moveMessages(
  client: GmailClient,
  messageIds: string[],
  targetFolderId: string,
): Promise<string[]> {
  if (targetFolderId === 'TRASH') {
    return requestForEach(messageIds, (id) =>
      client.requestJson('trashMessage', { method: 'POST', path: `${getMessagePath(id)}/trash` }),
    );
  }
  return modifyMessages(client, messageIds, {
    addLabelIds: UNASSIGNABLE_FOLDER_IDS.includes(targetFolderId) ? [] : [targetFolderId],
    removeLabelIds: ['INBOX', 'SPAM', 'TRASH'].filter((labelId) => labelId !== targetFolderId),
  });
}
