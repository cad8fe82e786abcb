import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api';
import { accountChangesSchema, imapAccountInputSchema, mailAccountSchema } from './schemas';

export const accountEndpoints = {
  listAccounts: {
    method: 'GET',
    path: '/accounts',
    summary: 'List the linked mail accounts',
    response: z.object({ accounts: z.array(mailAccountSchema) }),
  },
  linkAccount: {
    method: 'POST',
    path: '/accounts',
    summary: 'Test-connect a mailbox and link it',
    body: imapAccountInputSchema,
    response: mailAccountSchema,
    status: 201,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/accounts/:id',
    summary: "Change an account's names, colour or signature",
    params: idParamsSchema,
    body: accountChangesSchema,
    response: mailAccountSchema,
  },
  removeAccount: {
    method: 'DELETE',
    path: '/accounts/:id',
    summary: 'Remove an account and its index, keeping its to-dos',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
