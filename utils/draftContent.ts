import type { EditableContent, MailAccount, OutgoingContent } from '@letterdone/core';
import { createDraft, listRecipients, type Draft } from './drafts';
import { createRecipients, isValidRecipient, listAddresses, type Recipient } from './recipients';

type BodyParts = Pick<Draft, 'text' | 'signature' | 'quote'>;

const PART_SEPARATOR = '\n\n';

/** Puts the delimiter line of RFC 3676 above `signature`, in place of one that the user typed. */
function formatSignature(signature: string): string {
  return signature.trim() ? `-- \n${signature.replace(/^-- ?\n/, '')}` : '';
}

export function joinBody({ text, signature, quote }: BodyParts): string {
  return [text, ...[formatSignature(signature), quote].filter(Boolean)].join(PART_SEPARATOR);
}

/** The last paragraph of `body`, if it is an attribution line above quoted lines. */
function findTrailingQuote(body: string): string {
  const [, ...laterParagraphs] = body.split(PART_SEPARATOR);
  const lastParagraph = laterParagraphs.at(-1) ?? '';
  const [attribution = '', ...lines] = lastParagraph.trimEnd().split('\n');
  const isQuote =
    attribution.endsWith(':') && lines.length > 0 && lines.every((line) => line.startsWith('>'));
  return isQuote ? lastParagraph : '';
}

function removeTrailingPart(body: string, part: string): string {
  const suffix = PART_SEPARATOR + part;
  return part && body.endsWith(suffix) ? body.slice(0, -suffix.length) : body;
}

/** The inverse of `joinBody`. Only `accountSignature` counts as a signature, since From replaces it. */
export function splitBody(body: string, accountSignature: string): BodyParts {
  const quote = findTrailingQuote(body);
  const signedText = removeTrailingPart(body, quote);
  const text = removeTrailingPart(signedText, formatSignature(accountSignature));
  return { text, signature: text === signedText ? '' : accountSignature, quote };
}

/** Leaves out invalid recipients, which a draft may have and the server does not accept. */
export function createOutgoingContent(draft: Draft, attachmentIds: string[]): OutgoingContent {
  const listValidAddresses = (recipients: Recipient[]) =>
    listAddresses(recipients.filter(isValidRecipient));
  const namedRecipients = listRecipients(draft).filter(
    (recipient) => recipient.name && isValidRecipient(recipient),
  );
  return {
    accountId: draft.accountId,
    to: listValidAddresses(draft.to),
    cc: listValidAddresses(draft.cc),
    bcc: listValidAddresses(draft.bcc),
    names: Object.fromEntries(namedRecipients.map(({ address, name }) => [address, name])),
    subject: draft.subject,
    body: joinBody(draft),
    attachmentIds,
    inReplyTo: draft.inReplyTo,
    forwardOf: draft.forwardOf,
    omittedAttachmentIds: draft.omittedAttachmentIds,
  };
}

export function createDraftFromContent(content: EditableContent, accounts: MailAccount[]): Draft {
  const signature = accounts.find(({ id }) => id === content.accountId)?.signature ?? '';
  return createDraft(
    { id: content.accountId, signature },
    {
      to: createRecipients(content.to, content.names),
      cc: createRecipients(content.cc, content.names),
      bcc: createRecipients(content.bcc, content.names),
      subject: content.subject,
      ...splitBody(content.body.trimEnd(), signature.trimEnd()),
      attachments: content.attachments.map((attachment) => ({ ...attachment, origin: 'upload' })),
      inReplyTo: content.inReplyTo ?? null,
      forwardOf: content.forwardOf ?? null,
      omittedAttachmentIds: content.omittedAttachmentIds,
    },
  );
}
