import type { MailAccount, Message } from '@letterdone/core';
import { draftRecords } from '../store/drafts';
import type { ComposeRequest } from '../utils/composeRequest';
import { createDraftFromContent } from '../utils/draftContent';
import { createDraft, type Draft } from '../utils/drafts';
import { parseMailto } from '../utils/mailto';
import { listAddresses } from '../utils/recipients';
import { createResponseFields } from '../utils/responses';
import type { Backend } from './backend';
import { createBodyQuery } from './messageBodies';
import { listCachedHeaders } from './messageLists';
import { queryClient } from './queryClient';

export interface InitialDraft {
  draft: Draft;
  /** Another client wrote the draft as HTML, and Compose has only its text. */
  formattingRemoved?: boolean;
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

/** The draft for a `request` that needs no message to be loaded. */
export function getImmediateDraft(
  request: ComposeRequest,
  accounts: MailAccount[],
): InitialDraft | undefined {
  const storedDraft = findStoredDraft(request);
  if (storedDraft)
    return {
      draft: { ...storedDraft, accountId: selectAccount(accounts, storedDraft.accountId).id },
    };
  if (request.messageId) return undefined;
  const fields = request.mailto ? parseMailto(request.mailto) : {};
  return { draft: createDraft(selectAccount(accounts, request.accountId), fields) };
}

async function loadMessage(backend: Backend, id: string): Promise<Message> {
  const cachedHeader = listCachedHeaders().find((header) => header.id === id);
  const header = cachedHeader ?? (await backend.getMessageHeader({ params: { id } }));
  return { ...header, ...(await queryClient.ensureQueryData(createBodyQuery(backend, id))) };
}

/** The draft for a `request` that names a message. */
export async function loadMessageDraft(
  backend: Backend,
  { mode = 'reply', messageId = '' }: ComposeRequest,
  accounts: MailAccount[],
): Promise<InitialDraft> {
  if (mode === 'draft') {
    const { draftId, formattingRemoved, ...content } = await backend.openDraft({
      params: { id: messageId },
    });
    return {
      draft: { ...createDraftFromContent(content, accounts), id: draftId, messageId },
      formattingRemoved,
    };
  }
  const message = await loadMessage(backend, messageId);
  const account = selectAccount(accounts, message.accountId);
  const userAddresses = { accountAddress: account.address, ownAddresses: listAddresses(accounts) };
  return { draft: createDraft(account, createResponseFields(mode, message, userAddresses)) };
}
