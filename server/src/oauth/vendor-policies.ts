import type { ConsentError, OAuthProvider } from '@letterdone/core';

interface VendorPolicy {
  signInScopes: string[];
  /** Requested with `mailScopes`, and not checked. */
  supportingScopes: string[];
  /** A mailbox is linked only where all of these were granted. */
  mailScopes: string[];
  mailboxParameters: Record<string, string>;
  /** The `prompt` that goes with a `login_hint`, which `select_account` would override. */
  reauthPrompt: string;
}

export const VENDOR_POLICIES: Record<OAuthProvider, VendorPolicy> = {
  google: {
    signInScopes: ['openid', 'email'],
    supportingScopes: ['openid', 'email', 'profile'],
    mailScopes: ['https://www.googleapis.com/auth/gmail.modify'],
    // Without prompt=consent, Google returns a refresh token on the first grant only.
    mailboxParameters: { access_type: 'offline', prompt: 'consent select_account' },
    reauthPrompt: 'consent',
  },
  microsoft: {
    signInScopes: ['openid', 'email', 'profile'],
    supportingScopes: ['openid', 'email', 'profile', 'offline_access', 'User.Read'],
    mailScopes: ['Mail.ReadWrite', 'Mail.Send'],
    mailboxParameters: { prompt: 'select_account' },
    reauthPrompt: 'login',
  },
};

/** An absent `grantedScope` means that the grant equals the request (RFC 6749, section 5.1). */
export function hasMailScopes(provider: OAuthProvider, grantedScope: string | undefined): boolean {
  if (grantedScope === undefined) return true;
  const grantedScopes = grantedScope
    .toLowerCase()
    .replaceAll('https://graph.microsoft.com/', '')
    .split(' ');
  return VENDOR_POLICIES[provider].mailScopes.every((scope) =>
    grantedScopes.includes(scope.toLowerCase()),
  );
}

/** Entra ID names the cause only by an AADSTS code in the description. */
export function classifyConsentError(error = '', description = ''): ConsentError {
  if (error === 'admin_policy_enforced' || /AADSTS(65001|90094|90095)\b/.test(description))
    return 'admin_approval_required';
  if (error === 'access_denied' || description.includes('AADSTS65004')) return 'cancelled';
  return 'failed';
}
