import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      email_verified boolean not null,
      region char(2) not null,
      ai_language text not null default 'en',
      ai_enabled boolean not null default true,
      created_at timestamptz not null
    );
    create unique index on users (email) where email_verified;

    create table identities (
      issuer text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (issuer, subject)
    );
    create index on identities (user_id);

    create table consent_states (
      state text primary key,
      nonce text not null,
      provider text not null,
      user_id uuid references users on delete cascade,
      code_challenge text not null,
      return_url text not null,
      expires_at timestamptz not null
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
