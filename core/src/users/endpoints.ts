import { z } from 'zod';
import { emailAddressSchema, timestampSchema, type Endpoint } from '../api';
import {
  aiLanguageSchema,
  appLanguageSchema,
  deviceLocaleSchema,
  regionSchema,
  sessionSchema,
  signInCodeSchema,
  userSchema,
} from './schemas';

export const userEndpoints = {
  requestEmailLink: {
    method: 'POST',
    path: '/auth/email-link',
    summary: 'Send a sign-in mail with a link and a six-digit code',
    access: 'public',
    body: z.object({ email: emailAddressSchema, language: appLanguageSchema.default('en') }),
    status: 202,
  },
  verifyEmailLink: {
    method: 'POST',
    path: '/auth/email-link/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: deviceLocaleSchema.extend({ email: emailAddressSchema, code: signInCodeSchema }),
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this session, or all sessions of the user',
    body: z.object({ everywhere: z.boolean().default(false) }),
  },
  getUser: { method: 'GET', path: '/me', summary: 'Get the signed-in user', response: userSchema },
  updateUser: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the settings of the signed-in user',
    body: z
      .object({ region: regionSchema, aiLanguage: aiLanguageSchema, aiEnabled: z.boolean() })
      .partial(),
    response: userSchema,
  },
  exportUserData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Get all that the user has stored, apart from mail, which stays at its provider',
    response: z.looseObject({ exportedAt: timestampSchema, user: userSchema }),
  },
  deleteUser: { method: 'DELETE', path: '/me', summary: 'Erase the user and all of their data' },
} as const satisfies Record<string, Endpoint>;
