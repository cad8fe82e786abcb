import {
  estimateMessageBytes,
  getMessageSizeLimit,
  MAX_ATTACHMENT_COUNT,
  MAX_OUTGOING_BODY_LENGTH,
  MAX_OUTGOING_SUBJECT_LENGTH,
  MAX_RECIPIENT_COUNT,
  type MailAccount,
} from '@letterdone/core';
import { i18n } from '../locales';
import { joinBody } from './draftContent';
import { listRecipients, type Draft } from './drafts';
import { formatFileSize } from './files';
import { isValidRecipient, listAddresses, type Recipient } from './recipients';

// Each function returns the text to show to the user, or null if there is no problem.

export function findAddressProblem(recipients: Recipient[]): string | null {
  const addresses = listAddresses(recipients.filter((recipient) => !isValidRecipient(recipient)));
  if (addresses.length === 0) return null;
  return i18n.t('compose:problem.invalidAddress', {
    count: addresses.length,
    addresses: addresses.join(', '),
  });
}

export function findSizeProblem(draft: Draft, account: MailAccount): string | null {
  if (draft.attachments.length > MAX_ATTACHMENT_COUNT) {
    return i18n.t('compose:problem.tooManyAttachments', { limit: MAX_ATTACHMENT_COUNT });
  }
  const maxBytes = getMessageSizeLimit(account.maxMessageBytes);
  const byteCount = estimateMessageBytes(
    joinBody(draft),
    draft.attachments.map(({ size }) => size),
  );
  if (byteCount <= maxBytes) return null;
  return i18n.t('compose:problem.messageTooLarge', {
    size: formatFileSize(byteCount),
    limit: formatFileSize(maxBytes),
  });
}

export function findSendProblem(draft: Draft, account: MailAccount): string | null {
  const recipients = listRecipients(draft);
  if (recipients.length === 0) return i18n.t('compose:problem.noRecipients');
  if (recipients.length > MAX_RECIPIENT_COUNT) {
    return i18n.t('compose:problem.tooManyRecipients', { limit: MAX_RECIPIENT_COUNT });
  }
  if (draft.subject.length > MAX_OUTGOING_SUBJECT_LENGTH)
    return i18n.t('compose:problem.subjectTooLong');
  if (joinBody(draft).length > MAX_OUTGOING_BODY_LENGTH)
    return i18n.t('compose:problem.textTooLong');
  return findAddressProblem(recipients) ?? findSizeProblem(draft, account);
}
