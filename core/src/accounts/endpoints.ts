import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api';
import { consentGrantSchema, oauthProviderSchema } from '../oauth';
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
    body: z.discriminatedUnion('kind', [
      imapAccountInputSchema,
      consentGrantSchema.extend({ kind: oauthProviderSchema }),
    ]),
    response: mailAccountSchema,
    status: 201,
  },
  reauthenticateAccount: {
    method: 'POST',
    path: '/accounts/:id/reauth',
    summary: 'Sign in to the same mailbox again, with a new IMAP password or a new consent',
    params: idParamsSchema,
    body: z.union([imapAccountInputSchema.pick({ password: true }), consentGrantSchema]),
    response: mailAccountSchema,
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
