import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerParts } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import { getOAuthClient } from '../oauth/oauth-client';
import {
  convertTokenResponse,
  requestTokens,
  TOKEN_REQUEST_TIMEOUT_MS,
  type OAuthTokens,
} from '../oauth/token-requests';
import type { AccessTokenSource } from '../providers/oauth-adapter';
import { ProviderError } from '../providers/provider-error';
import { decryptCredentials, encryptCredentials } from './credentials';

const EXPIRY_MARGIN_MS = 2 * 60_000;
const LEASE_DURATION_MS = TOKEN_REQUEST_TIMEOUT_MS + 5000;
const LEASE_POLL_INTERVAL_MS = 100;

function isUsable({ clock }: ServerParts, tokens: OAuthTokens, rejectedToken?: string): boolean {
  return (
    tokens.accessToken !== rejectedToken &&
    tokens.accessTokenExpiresAt - EXPIRY_MARGIN_MS > clock.now().getTime()
  );
}

/** A lease and not a row lock, so that a slow token endpoint holds no database connection. */
async function acquireRefreshLease(
  { db }: ServerParts,
  accountId: string,
): Promise<MailAccountRow> {
  for (let waitedMs = 0; waitedMs <= LEASE_DURATION_MS; waitedMs += LEASE_POLL_INTERVAL_MS) {
    const account = await db
      .updateTable('mail_accounts')
      .set({ refresh_lease_until: sql`now() + ${LEASE_DURATION_MS} * interval '1 millisecond'` })
      .where('id', '=', accountId)
      .where(sql<boolean>`coalesce(refresh_lease_until < now(), true)`)
      .returningAll()
      .executeTakeFirst();
    if (account) return account;
    await sleep(LEASE_POLL_INTERVAL_MS);
  }
  throw new ProviderError(
    'unavailable',
    `The refresh lease of account ${accountId} is not available`,
  );
}

async function renewTokens(
  parts: ServerParts,
  accountId: string,
  staleToken: string,
): Promise<OAuthTokens> {
  const { db, secrets, clock } = parts;
  const account = await acquireRefreshLease(parts, accountId);
  try {
    const credentials = decryptCredentials(secrets, account);
    if (credentials.kind === 'imap') throw new Error(`Account ${accountId} has no OAuth tokens`);
    // Another process may have refreshed while this one waited for the lease.
    if (isUsable(parts, credentials.tokens, staleToken)) return credentials.tokens;

    const { refreshToken } = credentials.tokens;
    const response = await requestTokens(getOAuthClient(parts, credentials.kind), {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    const tokens = convertTokenResponse(response, refreshToken, clock.now());
    await db
      .updateTable('mail_accounts')
      .set({
        encrypted_credentials: encryptCredentials(secrets, accountId, { ...credentials, tokens }),
      })
      .where('id', '=', accountId)
      .where('credentials_version', '=', account.credentials_version)
      .execute();
    return tokens;
  } finally {
    await db
      .updateTable('mail_accounts')
      .set({ refresh_lease_until: null })
      .where('id', '=', accountId)
      .execute();
  }
}

/** Refreshes one at a time for an account, across all processes. */
export function createAccessTokenSource(
  parts: ServerParts,
  accountId: string,
  storedTokens: OAuthTokens,
): AccessTokenSource {
  let tokens = storedTokens;
  let renewal: Promise<OAuthTokens> | null = null;
  return async (rejectedToken) => {
    if (!isUsable(parts, tokens, rejectedToken)) {
      renewal ??= renewTokens(parts, accountId, tokens.accessToken).finally(() => {
        renewal = null;
      });
      tokens = await renewal;
    }
    return tokens.accessToken;
  };
}
