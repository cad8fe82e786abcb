import { z } from 'zod';
import { messageHeaderSchema } from '../messages';

export const attachmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.int(),
  contentType: z.string(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const messageBodySchema = z.object({
  cc: z.array(z.string()),
  /** Set on the user's own drafts and Sent copies. */
  bcc: z.array(z.string()),
  replyTo: z.array(z.string()),
  /** Display names by bare address, for the addresses that have one. */
  names: z.record(z.string(), z.string()),
  /** Sanitized HTML, or null for plain mail. */
  html: z.string().nullable(),
  /** The plain body, or the visible text of `html`. */
  text: z.string(),
  /** The number of distinct remote image URLs left out of `html`. */
  blockedImages: z.int(),
  attachments: z.array(attachmentSchema),
  /** From List-Unsubscribe (RFC 2369). */
  unsubscribe: z.object({ url: z.string().nullable(), mailto: z.string().nullable() }).nullable(),
  /** True where the message was too malformed or complex to show in full, and `text` stands in. */
  simplified: z.boolean().optional(),
});
export type MessageBody = z.infer<typeof messageBodySchema>;

export const messageSchema = messageHeaderSchema.extend(messageBodySchema.shape);
export type Message = z.infer<typeof messageSchema>;
