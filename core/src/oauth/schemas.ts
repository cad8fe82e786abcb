import { z } from 'zod';
import { textSchema } from '../api';

export const oauthProviderSchema = z.enum(['google', 'microsoft']);
export type OAuthProvider = z.infer<typeof oauthProviderSchema>;

export const consentRequestSchema = z.object({
  provider: oauthProviderSchema,
  /** The S256 challenge of the app's PKCE verifier. */
  codeChallenge: z.base64url().length(43),
  /** `letterdone://consent`, or `consent` under the browser app's address. */
  returnUrl: textSchema.max(500),
});
export type ConsentRequest = z.infer<typeof consentRequestSchema>;

export const consentStartSchema = z.object({ authorizationUrl: z.string(), state: z.string() });
export type ConsentStart = z.infer<typeof consentStartSchema>;

/** `code` and `state` as the return address received them, and the app's PKCE verifier. */
export const consentGrantSchema = z.object({
  code: textSchema.min(1).max(8000),
  state: textSchema.min(1).max(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type ConsentGrant = z.infer<typeof consentGrantSchema>;

/** The `error` parameter that the return address receives in place of `code`. */
export const consentErrorSchema = z.enum(['cancelled', 'admin_approval_required', 'failed']);
export type ConsentError = z.infer<typeof consentErrorSchema>;
