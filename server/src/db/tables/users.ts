import type { OAuthProvider } from '@letterdone/core';
import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: Generated<string>;
  email: string;
  /** False for an address that a provider named without vouching for it. Not unique then. */
  email_verified: boolean;
  region: string;
  ai_language: Generated<string>;
  ai_enabled: Generated<boolean>;
  created_at: Date;
}
export type UserRow = Selectable<UserTable>;

interface IdentityTable {
  issuer: string;
  subject: string;
  user_id: string;
}

export interface ConsentStateRow {
  state: string;
  nonce: string;
  provider: OAuthProvider;
  /** Null for a sign-in. */
  user_id: string | null;
  code_challenge: string;
  return_url: string;
  expires_at: Date;
}

interface SessionTable {
  token_hash: Buffer;
  user_id: string;
  expires_at: Date;
}

interface SignInCodeTable {
  email_hash: Buffer;
  code_hash: Buffer;
  attempt_count: number;
  expires_at: Date;
}

/** The columns are those that rate-limiter-flexible expects. */
interface RateLimitTable {
  key: string;
  points: number;
  /** Epoch milliseconds; pg reads bigint as text. */
  expire: string | null;
}

export interface UserTables {
  users: UserTable;
  identities: IdentityTable;
  consent_states: ConsentStateRow;
  sessions: SessionTable;
  sign_in_codes: SignInCodeTable;
  rate_limits: RateLimitTable;
}
