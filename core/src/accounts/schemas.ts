import { z } from 'zod';
import { emailAddressSchema, idSchema, textSchema, timestampSchema } from '../api';

export const MAX_ACCOUNT_COUNT = 10;
export const MAX_ACCOUNT_NAME_LENGTH = 40;

export const accountKindSchema = z.enum(['google', 'microsoft', 'imap']);
export type AccountKind = z.infer<typeof accountKindSchema>;

export const accountStatusSchema = z.enum(['active', 'needsReauth', 'error']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const mailAccountSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: accountKindSchema,
  address: z.string(),
  /** The label on the account's chip, such as "Work". */
  displayName: z.string(),
  /** The name in the From header of outgoing mail. */
  senderName: z.string(),
  colour: z.string(),
  signature: z.string(),
  imapHost: z.string().nullable(),
  imapPort: z.int().nullable(),
  smtpHost: z.string().nullable(),
  smtpPort: z.int().nullable(),
  tls: z.boolean(),
  /** The provider's limit on an encoded outgoing message, where it states one. */
  maxMessageBytes: z.int().nullable(),
  status: accountStatusSchema,
  lastSyncAt: timestampSchema.nullable(),
  /** True until the first sync is complete. */
  syncing: z.boolean(),
});
export type MailAccount = z.infer<typeof mailAccountSchema>;

const hostSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.union([z.hostname(), z.ipv6()]));
const portSchema = z.int().min(1).max(65535);

export const imapAccountInputSchema = z.object({
  kind: z.literal('imap'),
  address: emailAddressSchema,
  username: textSchema.trim().max(254).nullish(),
  password: z.string().min(1).max(1024),
  imapHost: hostSchema,
  imapPort: portSchema,
  smtpHost: hostSchema,
  smtpPort: portSchema,
  tls: z.boolean().default(true),
  displayName: textSchema.trim().max(MAX_ACCOUNT_NAME_LENGTH).optional(),
});
export type ImapAccountInput = z.infer<typeof imapAccountInputSchema>;

export const accountChangesSchema = z
  .object({
    displayName: textSchema.trim().min(1).max(MAX_ACCOUNT_NAME_LENGTH),
    senderName: textSchema.trim().max(100),
    colour: z
      .string()
      .toLowerCase()
      .regex(/^#[0-9a-f]{6}$/),
    signature: textSchema.max(2000),
  })
  .partial();
