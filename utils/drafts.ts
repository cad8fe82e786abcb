import type { Attachment, MailAccount } from '@letterdone/core';
import { createId } from './ids';
import type { Recipient } from './recipients';

export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'] as const;
export type RecipientField = (typeof RECIPIENT_FIELDS)[number];

export interface DraftAttachment extends Attachment {
  /** What `id` names: a file on this device, an upload, or an attachment of `forwardOf`. */
  origin: 'device' | 'upload' | 'forward';
}

export interface Draft extends Record<RecipientField, Recipient[]> {
  id: string;
  accountId: string;
  subject: string;
  /** What the user wrote. The body that is sent is `text`, `signature` and `quote`. */
  text: string;
  signature: string;
  /** A reply's quotation, or a forward's header lines. */
  quote: string;
  attachments: DraftAttachment[];
  inReplyTo: string | null;
  forwardOf: string | null;
  /** Attachments of `forwardOf` that the user removed. */
  omittedAttachmentIds: string[];
  /** The due date of the "Remind me if no reply" to-do. */
  remindAt: string | null;
  /** The draft's copy in the account's Drafts folder. */
  messageId: string | null;
}

export function createDraft(
  account: Pick<MailAccount, 'id' | 'signature'>,
  fields: Partial<Draft> = {},
): Draft {
  return {
    id: createId(),
    accountId: account.id,
    to: [],
    cc: [],
    bcc: [],
    subject: '',
    text: '',
    signature: account.signature,
    quote: '',
    attachments: [],
    inReplyTo: null,
    forwardOf: null,
    omittedAttachmentIds: [],
    remindAt: null,
    messageId: null,
    ...fields,
  };
}

export function listRecipients(draft: Draft): Recipient[] {
  return RECIPIENT_FIELDS.flatMap((field) => draft[field]);
}

export function isEmptyDraft(draft: Draft): boolean {
  const hasText = `${draft.subject}${draft.text}${draft.quote}`.trim() !== '';
  return !hasText && listRecipients(draft).length === 0 && draft.attachments.length === 0;
}

export function removeAttachment(draft: Draft, { id, origin }: DraftAttachment): Draft {
  return {
    ...draft,
    attachments: draft.attachments.filter((attachment) => attachment.id !== id),
    omittedAttachmentIds:
      origin === 'forward' ? [...draft.omittedAttachmentIds, id] : draft.omittedAttachmentIds,
  };
}
