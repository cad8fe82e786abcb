import type { ProviderMessage } from '../mail-provider';
import type { OutgoingMessage, SendRefusalReason, SendResult } from '../outgoing-mail';
import { VendorError } from '../vendor-errors';
import { createDraft, discardDraft } from './drafts';
import { getFolderPath, getMessagePath, listPages, type GraphMailbox } from './graph-client';
import { fetchSummaries } from './message-summaries';

const REFUSAL_REASONS_BY_CODE = new Map<string | null, SendRefusalReason>([
  ['ErrorInvalidRecipients', 'recipients'],
  ['ErrorMessageSizeExceeded', 'tooLarge'],
  ['ErrorAttachmentSizeLimitExceeded', 'tooLarge'],
  ['ErrorAccessDenied', 'sender'],
  ['ErrorAccountSuspend', 'sender'],
  ['ErrorMessageSubmissionBlocked', 'sender'],
  ['ErrorQuotaExceeded', 'sender'],
  ['ErrorSendAsDenied', 'sender'],
]);

/** A Sent copy has its draft's id, even where Exchange replaced the Message-ID. False on a failure. */
async function hasSentCopy({ client }: GraphMailbox, draftId: string): Promise<boolean> {
  const request = { path: getMessagePath(draftId), query: { $select: 'isDraft' } };
  const message = await client.requestJson<{ isDraft?: boolean }>(request).catch(() => null);
  return message?.isDraft === false;
}

/** Through a draft, because `sendMail` is limited to 4 MB and does not return the Message-ID. */
async function sendThroughDraft(
  mailbox: GraphMailbox,
  message: OutgoingMessage,
): Promise<SendResult> {
  const draft = await createDraft(mailbox, message);
  try {
    await mailbox.client.requestBuffer({
      method: 'POST',
      path: `${getMessagePath(draft.id)}/send`,
    });
  } catch (error) {
    if (!(error instanceof VendorError && error.mayHaveBeenApplied)) {
      await discardDraft(mailbox, draft.id);
      throw error;
    }
    // The draft stays, since Exchange may be sending it.
    if (!(await hasSentCopy(mailbox, draft.id))) return { status: 'unknown' };
  }
  // Exchange reports a rejected recipient later, in a bounce.
  const internetMessageId = draft.internetMessageId ?? message.internetMessageId;
  return { status: 'sent', internetMessageId, rejected: [] };
}

export async function sendMessage(
  mailbox: GraphMailbox,
  message: OutgoingMessage,
): Promise<SendResult> {
  try {
    return await sendThroughDraft(mailbox, message);
  } catch (error) {
    if (!(error instanceof VendorError) || error.kind !== 'refused') throw error;
    const reason = error.status === 413 ? 'tooLarge' : REFUSAL_REASONS_BY_CODE.get(error.code);
    return {
      status: 'refused',
      reason: reason ?? 'content',
      rejected: [],
      serverText: error.message,
    };
  }
}

export async function findSentMessage(
  mailbox: GraphMailbox,
  internetMessageId: string,
): Promise<ProviderMessage | null> {
  const request = {
    path: `${getFolderPath('sentitems')}/messages`,
    query: {
      $filter: `internetMessageId eq '${internetMessageId.replaceAll("'", "''")}'`,
      $select: 'id',
    },
  };
  for await (const matches of listPages<{ id: string }>(mailbox.client, request)) {
    const [message] = await fetchSummaries(
      mailbox,
      matches.map(({ id }) => id),
    );
    if (message) return message;
  }
  return null;
}
