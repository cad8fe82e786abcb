import type { gmail_v1 } from '@googleapis/gmail';
import type { OutgoingMessage } from '../outgoing-mail';
import { allowNotFound } from '../vendor-errors';
import { API_PATH, type GmailClient } from './gmail-client';
import { buildUploadRequest, uploadToThread } from './upload';

/** A draft has its own id besides that of its current message. Null where it is no draft. */
async function findDraftPath(client: GmailClient, messageId: string): Promise<string | null> {
  let pageToken: string | undefined;
  do {
    const page = await client.requestJson<gmail_v1.Schema$ListDraftsResponse>('listDrafts', {
      path: `${API_PATH}/drafts`,
      query: { maxResults: 500, pageToken },
    });
    const draftId = page.drafts?.find(({ message }) => message?.id === messageId)?.id;
    if (draftId) return `/drafts/${encodeURIComponent(draftId)}`;
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
  return null;
}

/** Resolves with the id of the draft's message. */
export async function saveDraft(client: GmailClient, message: OutgoingMessage): Promise<string> {
  const draft = await uploadToThread(message, (thread) =>
    client.requestJson<gmail_v1.Schema$Draft>(
      'createDraft',
      buildUploadRequest('/drafts', { message: thread }, message),
    ),
  );
  return draft.message?.id ?? '';
}

export async function deleteDraft(client: GmailClient, messageId: string): Promise<void> {
  const path = await findDraftPath(client, messageId);
  if (!path) return;
  await allowNotFound(
    client.requestJson('deleteDraft', { method: 'DELETE', path: API_PATH + path }),
  );
}
