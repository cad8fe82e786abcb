import { z } from 'zod';
import {
  idParamsSchema,
  idSchema,
  queryBooleanSchema,
  queryIntegerSchema,
  textSchema,
  timestampSchema,
  type Endpoint,
} from '../api';
import {
  contactSchema,
  folderReferenceSchema,
  folderSchema,
  mailStatusSchema,
  messageActionSchema,
  messageHeaderSchema,
  messagePageSchema,
  searchPageSchema,
} from './schemas';

const pageFields = {
  accountId: idSchema.optional(),
  limit: queryIntegerSchema.min(1).max(200).default(50),
  cursor: textSchema.max(8000).optional(),
};

/** A bare date means midnight UTC. The app sends the user's local midnight as a timestamp. */
const dateBoundSchema = z.union([timestampSchema, z.iso.date()]);

export const messageEndpoints = {
  syncAccounts: {
    method: 'POST',
    path: '/sync',
    summary: 'Run queued actions and check every folder: 200 when done, 202 after 10 s',
    response: z.object({
      done: z.boolean(),
      /** Ids of the accounts that are out of reach or need sign-in. Their actions stay queued. */
      failedAccounts: z.array(idSchema).optional(),
    }),
  },
  getMailStatus: {
    method: 'GET',
    path: '/status',
    summary: 'Get the change counter, unread counts and failed actions',
    response: mailStatusSchema,
  },
  listFolders: {
    method: 'GET',
    path: '/folders',
    summary: 'List the folders and labels of one account, or of all',
    query: z.object({ accountId: idSchema.optional() }),
    response: z.object({ folders: z.array(folderSchema) }),
  },
  createFolder: {
    method: 'POST',
    path: '/folders',
    summary: 'Create a folder or label; the provider follows through the action queue',
    body: z.object({ id: idSchema, accountId: idSchema, name: textSchema.trim().min(1).max(100) }),
    response: folderSchema,
    status: 201,
  },
  listMessages: {
    method: 'GET',
    path: '/messages',
    summary: 'List message headers, newest arrival first',
    query: z.object({
      ...pageFields,
      folder: z.union([folderReferenceSchema, z.literal('snoozed')]).default('inbox'),
      group: z.literal('thread').optional(),
      unread: queryBooleanSchema.optional(),
      hasAttachment: queryBooleanSchema.optional(),
    }),
    response: messagePageSchema,
  },
  getMessageHeader: {
    method: 'GET',
    path: '/messages/:id/header',
    summary: 'Get one header from the index, without asking the provider',
    params: idParamsSchema,
    response: messageHeaderSchema,
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'List the headers of a conversation, oldest first',
    params: idParamsSchema,
    response: z.object({ messages: z.array(messageHeaderSchema) }),
  },
  applyMessageAction: {
    method: 'POST',
    path: '/messages/actions',
    summary: 'Apply an action to the index and queue it for the provider',
    body: messageActionSchema,
  },
  searchMessages: {
    method: 'GET',
    path: '/search',
    summary: 'Search the providers, or with scope=index the header index alone',
    query: z.object({
      ...pageFields,
      q: textSchema.trim().max(500).default(''),
      from: textSchema.trim().max(254).optional(),
      hasAttachment: queryBooleanSchema.optional(),
      after: dateBoundSchema.optional(),
      before: dateBoundSchema.optional(),
      scope: z.enum(['index', 'providers']).default('providers'),
    }),
    response: searchPageSchema,
  },
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'List people that the user has written to or heard from, most relevant first',
    query: z.object({
      q: textSchema.trim().max(254).default(''),
      limit: queryIntegerSchema.min(1).max(500).default(8),
    }),
    response: z.object({ contacts: z.array(contactSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
