import type { EditableContent, MailAccount } from '@letterdone/core';
import { useConnectionStore } from '../../store/connection';
import { draftRecords } from '../../store/drafts';
import type { ComposeRequest, ResponseMode } from '../../utils/composeRequest';
import { createDraftFromContent } from '../../utils/draftContent';
import { createDraft, type Draft } from '../../utils/drafts';
import { parseMailto } from '../../utils/mailto';
import { listAddresses } from '../../utils/recipients';
import { createHeaderReplyFields, createResponseFields } from '../../utils/responses';
import { UnreachableError, type Backend } from '../api/backend';
import { createBodyQuery } from '../mail/messageBodies';
import { createHeaderQuery } from '../mail/messageHeaders';
import { queryClient } from '../api/queryClient';

export interface InitialDraft {
  draft: Draft;
  /** Another client wrote the draft as HTML, and Compose has only its text. */
  formattingRemoved?: boolean;
  /** A reply was made offline from the header alone. */
  isOriginalMissing?: boolean;
}

/** The account with `accountId`, or else the first one that can send. */
export function selectAccount(accounts: MailAccount[], accountId?: string): MailAccount {
  const account =
    accounts.find(({ id }) => id === accountId) ??
    accounts.find(({ status }) => status !== 'needsReauth') ??
    accounts[0];
  if (!account) throw new Error('selectAccount needs at least one entry in accounts');
  return account;
}

function findStoredDraft({ draftId, mode, messageId }: ComposeRequest): Draft | undefined {
  return draftRecords
    .listRecords()
    .filter(({ status }) => status !== 'discarded')
    .map(({ draft }) => draft)
    .find((draft) => draft.id === draftId || (mode === 'draft' && draft.messageId === messageId));
}

/** Another client may have changed a synced draft in place, and its uploads may have expired. */
function shouldReloadDraft({ id, messageId }: Draft): boolean {
  const isSynced = draftRecords.getRecord(id)?.status === 'synced';
  return isSynced && messageId !== null && useConnectionStore.getState().isOnline;
}

/** The draft for a `request` that needs no message to be loaded. */
export function getImmediateDraft(
  request: ComposeRequest,
  accounts: MailAccount[],
): InitialDraft | undefined {
  const storedDraft = findStoredDraft(request);
  if (storedDraft) {
    const accountId = selectAccount(accounts, storedDraft.accountId).id;
    return shouldReloadDraft(storedDraft) ? undefined : { draft: { ...storedDraft, accountId } };
  }
  if (request.messageId) return undefined;
  const fields = request.mailto ? parseMailto(request.mailto) : {};
  return { draft: createDraft(selectAccount(accounts, request.accountId), fields) };
}

async function loadResponseDraft(
  backend: Backend,
  mode: ResponseMode,
  messageId: string,
  accounts: MailAccount[],
): Promise<InitialDraft> {
  const header = await queryClient.ensureQueryData(createHeaderQuery(backend, messageId));
  const account = selectAccount(accounts, header.accountId);
  const userAddresses = { accountAddress: account.address, ownAddresses: listAddresses(accounts) };
  try {
    const body = await queryClient.ensureQueryData(createBodyQuery(backend, messageId));
    const fields = createResponseFields(mode, { ...header, ...body }, userAddresses);
    return { draft: createDraft(account, fields) };
  } catch (error) {
    // Reply all needs the body's Cc list, and Forward its attachments.
    if (mode !== 'reply' || !(error instanceof UnreachableError)) throw error;
    const fields = createHeaderReplyFields(header, userAddresses);
    return { draft: createDraft(account, fields), isOriginalMissing: true };
  }
}

/** The server names only the omitted attachments of a forward, so the others come from the original. */
export async function restoreDraft(
  backend: Backend,
  content: EditableContent,
  accounts: MailAccount[],
): Promise<Draft> {
  const draft = createDraftFromContent(content, accounts);
  if (!draft.forwardOf) return draft;
  // The user's own text must open even where the original is gone.
  const original = await queryClient
    .ensureQueryData(createBodyQuery(backend, draft.forwardOf))
    .catch(() => null);
  const forwardedAttachments = (original?.attachments ?? [])
    .filter(({ id }) => !draft.omittedAttachmentIds.includes(id))
    .map((attachment) => ({ ...attachment, origin: 'forward' as const }));
  return { ...draft, attachments: [...forwardedAttachments, ...draft.attachments] };
}

async function loadServerDraft(
  backend: Backend,
  messageId: string,
  accounts: MailAccount[],
): Promise<InitialDraft> {
  const { draftId, formattingRemoved, ...content } = await backend.openDraft({
    params: { id: messageId },
  });
  const draft = await restoreDraft(backend, content, accounts);
  const remindAt = draftRecords.getRecord(draftId)?.draft.remindAt ?? null;
  return { draft: { ...draft, id: draftId, messageId, remindAt }, formattingRemoved };
}

/** The draft for a `request` that `getImmediateDraft` has none for. */
export async function loadMessageDraft(
  backend: Backend,
  request: ComposeRequest,
  accounts: MailAccount[],
): Promise<InitialDraft> {
  const { mode = 'reply', messageId = '' } = request;
  const storedDraft = findStoredDraft(request);
  if (storedDraft?.messageId) {
    return loadServerDraft(backend, storedDraft.messageId, accounts).catch(() => ({
      draft: storedDraft,
    }));
  }
  if (mode === 'draft') return loadServerDraft(backend, messageId, accounts);
  return loadResponseDraft(backend, mode, messageId, accounts);
}
