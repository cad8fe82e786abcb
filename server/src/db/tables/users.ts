import type { Generated, Selectable } from 'kysely';

interface UserTable {
  id: Generated<string>;
  email: string;
  region: string;
  ai_language: Generated<string>;
  ai_enabled: Generated<boolean>;
  created_at: Date;
}
export type UserRow = Selectable<UserTable>;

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
  sessions: SessionTable;
  sign_in_codes: SignInCodeTable;
  rate_limits: RateLimitTable;
}
