import { z } from 'zod';
import { idSchema, timestampSchema } from '../api';

export const folderRoleSchema = z.enum(['inbox', 'sent', 'archive', 'drafts', 'trash', 'spam']);
export type FolderRole = z.infer<typeof folderRoleSchema>;

export const folderSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  name: z.string(),
  /** Null for a folder or label that the user made. */
  role: folderRoleSchema.nullable(),
});
export type Folder = z.infer<typeof folderSchema>;

/** A role, which spans accounts, or the id of one folder. */
export const folderReferenceSchema = z.union([folderRoleSchema, idSchema]);

export const messageHeaderSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  threadId: idSchema,
  /** The role of the message's folder, or the folder's id where it has no role. */
  folder: z.string(),
  from: z.string(),
  fromName: z.string(),
  to: z.array(z.string()),
  subject: z.string(),
  snippet: z.string(),
  /** The Date header, or `receivedAt` where that is missing or later. */
  date: timestampSchema,
  receivedAt: timestampSchema,
  /** The list's sort key: `receivedAt`, or the time of the return from snooze. */
  sortedAt: timestampSchema,
  snoozedUntil: timestampSchema.nullable(),
  unread: z.boolean(),
  hasAttachments: z.boolean(),
  /** Names of the user's Gmail labels. Empty on other accounts. */
  labels: z.array(z.string()),
  /** Present with `group=thread`, where the row is the thread's newest message in the folder. */
  thread: z
    .object({
      messageCount: z.int(),
      /** The thread's messages in the listed folder, which an action on the row applies to. */
      messageIds: z.array(idSchema),
      unreadMessageIds: z.array(idSchema),
    })
    .optional(),
});
export type MessageHeader = z.infer<typeof messageHeaderSchema>;

export const messagePageSchema = z.object({
  messages: z.array(messageHeaderSchema),
  nextCursor: z.string().nullable(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const searchPageSchema = messagePageSchema.extend({
  /** Ids of the accounts whose provider did not answer. */
  failedAccounts: z.array(idSchema),
  /** Ids of the accounts whose provider returned only a part of its matches. */
  truncatedAccounts: z.array(idSchema),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const MAX_ACTION_MESSAGE_COUNT = 1000;

const actionFields = {
  id: idSchema,
  messageIds: z.array(idSchema).min(1).max(MAX_ACTION_MESSAGE_COUNT),
};

export const messageActionSchema = z.discriminatedUnion('action', [
  z.object({
    ...actionFields,
    action: z.enum(['archive', 'trash', 'spam', 'read', 'unread', 'unsnooze']),
  }),
  z.object({ ...actionFields, action: z.literal('move'), folder: folderReferenceSchema }),
  z.object({ ...actionFields, action: z.enum(['label', 'unlabel']), folder: idSchema }),
  z.object({ ...actionFields, action: z.literal('snooze'), until: timestampSchema }),
]);
export type MessageAction = z.infer<typeof messageActionSchema>;

export const mailStatusSchema = z.object({
  /** Changes whenever a list, a folder or an account of the user may have changed. */
  revision: z.string(),
  /** Unread messages in the inbox, by account id. */
  unreadCounts: z.record(idSchema, z.int()),
  /** Recent actions that a provider refused, and that were rolled back. */
  failedActions: z.array(
    z.object({
      id: idSchema,
      accountId: idSchema,
      action: z.string(),
      messageCount: z.int(),
      failedAt: timestampSchema,
    }),
  ),
});
export type MailStatus = z.infer<typeof mailStatusSchema>;

export const contactSchema = z.object({ address: z.string(), name: z.string() });
export type Contact = z.infer<typeof contactSchema>;
