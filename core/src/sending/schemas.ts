import { z } from 'zod';
import { errorCodeSchema, idSchema, textSchema, timestampSchema } from '../api';
import { attachmentSchema } from '../reading';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_OUTGOING_BODY_LENGTH,
  MAX_OUTGOING_SUBJECT_LENGTH,
  MAX_RECIPIENT_COUNT,
} from './limits';

/** An unquoted local part and a dotted domain, both with the non-ASCII letters of RFC 6531. */
const RECIPIENT_ADDRESS =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]+@[\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const recipientAddressSchema = z
  .string()
  .trim()
  .max(254)
  .regex(RECIPIENT_ADDRESS, 'Invalid email address');

const recipientListSchema = z.array(recipientAddressSchema).max(MAX_RECIPIENT_COUNT).default([]);

/** What the user wrote. A draft and a send have the same content. */
export const outgoingContentSchema = z.object({
  accountId: idSchema,
  to: recipientListSchema,
  cc: recipientListSchema,
  bcc: recipientListSchema,
  /** Display names by recipient address. */
  names: z.record(z.string().max(254), textSchema.max(200)).default({}),
  subject: textSchema.max(MAX_OUTGOING_SUBJECT_LENGTH),
  /** Plain text, with the signature, a reply's quote and a forward's header lines in it. */
  body: textSchema.max(MAX_OUTGOING_BODY_LENGTH),
  /** Ids from `POST /uploads`. */
  attachmentIds: z.array(idSchema).max(MAX_ATTACHMENT_COUNT).default([]),
  /** Our id of the message that this one answers. */
  inReplyTo: idSchema.nullish(),
  /** Our id of a message whose body the server adds below `body`, with its attachments. */
  forwardOf: idSchema.nullish(),
  /** Attachments of `forwardOf` that the user removed. */
  omittedAttachmentIds: z.array(z.string().max(1000)).max(1000).default([]),
});
export type OutgoingContent = z.output<typeof outgoingContentSchema>;

export const sendRequestSchema = outgoingContentSchema
  .extend({
    /** The idempotency key. */
    id: idSchema,
    /** The server holds the message until then. A past time sends it now. */
    sendAt: timestampSchema.nullish(),
    /** A draft that is deleted once the message is sent or scheduled. */
    draftId: idSchema.nullish(),
  })
  .refine(({ to, cc, bcc }) => to.length + cc.length + bcc.length > 0, {
    path: ['to'],
    message: 'At least one recipient is required',
  });
export type SendRequest = z.output<typeof sendRequestSchema>;

export const sendResultSchema = z.discriminatedUnion('state', [
  /** `rejected` holds the recipients that the provider refused while it accepted others. */
  z.object({ state: z.literal('sent'), rejected: z.array(z.string()) }),
  /** Status 202: repeat the call. */
  z.object({ state: z.literal('sending') }),
  z.object({ state: z.literal('scheduled') }),
  /** A repeat of a scheduled send that has since been cancelled. */
  z.object({ state: z.literal('cancelled') }),
]);
export type SendResult = z.infer<typeof sendResultSchema>;

/** Content handed back for editing. `attachments` describes its `attachmentIds`. */
export const editableContentSchema = outgoingContentSchema.extend({
  attachments: z.array(attachmentSchema),
});
export type EditableContent = z.output<typeof editableContentSchema>;

export const openedDraftSchema = editableContentSchema.extend({
  draftId: idSchema,
  /** Another client may have saved addresses that are not valid. */
  to: z.array(z.string()),
  cc: z.array(z.string()),
  bcc: z.array(z.string()),
  /** The draft was HTML. `body` is its text, and its pictures are now attachments. */
  formattingRemoved: z.boolean(),
});
export type OpenedDraft = z.output<typeof openedDraftSchema>;

export const scheduledSendSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  /** To, Cc and Bcc. */
  recipients: z.array(z.string()),
  subject: z.string(),
  sendAt: timestampSchema,
  /** A failed send stays listed until it is cancelled. */
  state: z.enum(['scheduled', 'sending', 'failed']),
  /** Why it failed or, while it is still `scheduled`, why it is late. */
  errorCode: errorCodeSchema.nullable(),
  /** Refused recipients. Where there are any, the message went to all the others. */
  rejected: z.array(z.string()),
});
export type ScheduledSend = z.infer<typeof scheduledSendSchema>;
