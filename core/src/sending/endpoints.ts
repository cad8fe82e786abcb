import { z } from 'zod';
import { idParamsSchema, idSchema, textSchema, type Endpoint } from '../api';
import { attachmentSchema } from '../reading';
import {
  editableContentSchema,
  openedDraftSchema,
  outgoingContentSchema,
  scheduledSendSchema,
  sendRequestSchema,
  sendResultSchema,
} from './schemas';

export const sendingEndpoints = {
  sendMessage: {
    method: 'POST',
    path: '/send',
    summary: 'Send or schedule a message, once for each id',
    body: sendRequestSchema,
    response: sendResultSchema,
  },
  listScheduledSends: {
    method: 'GET',
    path: '/scheduled-sends',
    summary: 'List the scheduled messages that are waiting or have failed',
    response: z.object({ sends: z.array(scheduledSendSchema) }),
  },
  cancelScheduledSend: {
    method: 'DELETE',
    path: '/scheduled-sends/:id',
    summary: 'Cancel a scheduled message and get its content back',
    params: idParamsSchema,
    response: editableContentSchema,
  },
  saveDraft: {
    method: 'PUT',
    path: '/drafts/:id',
    summary: "Save a draft in the account's Drafts folder, in place of its last version",
    params: idParamsSchema,
    body: outgoingContentSchema,
    /** `messageId` is the draft's row in the Drafts list, or null until sync has found it. */
    response: z.object({ messageId: idSchema.nullable() }),
  },
  deleteDraft: {
    method: 'DELETE',
    path: '/drafts/:id',
    summary: "Delete a draft from the account's Drafts folder",
    params: idParamsSchema,
  },
  openDraft: {
    method: 'POST',
    path: '/messages/:id/draft',
    summary: 'Open a message in a Drafts folder for editing',
    params: idParamsSchema,
    response: openedDraftSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const sendingTransferEndpoints = {
  uploadAttachment: {
    method: 'POST',
    path: '/uploads',
    summary: 'Upload the bytes of an attachment, under their content type',
    query: z.object({ name: textSchema.max(1000).default('') }),
    response: attachmentSchema,
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
