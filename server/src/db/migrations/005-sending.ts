import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table uploads (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      encrypted_name bytea not null,
      content_type text not null,
      size integer not null,
      source_key text,
      is_complete boolean not null default false,
      expires_at timestamptz not null
    );
    create index on uploads (user_id);

    create table upload_chunks (
      upload_id uuid not null references uploads on delete cascade,
      byte_offset integer not null,
      encrypted_bytes bytea not null,
      primary key (upload_id, byte_offset)
    );
    -- Ciphertext does not compress.
    alter table upload_chunks alter encrypted_bytes set storage external;

    create table sends (
      user_id uuid not null,
      id uuid not null,
      account_id uuid not null references mail_accounts on delete cascade,
      state text not null check (state in
        ('scheduled', 'preparing', 'transmitted', 'sent', 'unknown', 'failed', 'cancelled')),
      encrypted_content bytea,
      upload_ids uuid[] not null,
      draft_id uuid,
      internet_message_id text not null,
      rejected text[] not null default '{}',
      error jsonb,
      send_at timestamptz,
      state_changed_at timestamptz not null,
      next_attempt_at timestamptz,
      failure_count integer not null default 0,
      lease_token uuid,
      lease_until timestamptz,
      primary key (user_id, id)
    );
    create index on sends (account_id);
    create index sends_due on sends (next_attempt_at) where next_attempt_at is not null;
    create index sends_with_content on sends (user_id) where encrypted_content is not null;

    create table drafts (
      id uuid primary key,
      user_id uuid not null,
      account_id uuid not null references mail_accounts on delete cascade,
      provider_id text,
      encrypted_content bytea,
      source_hash text,
      saved_at timestamptz not null
    );
    create index on drafts (account_id);

    create table draft_deletions (
      account_id uuid not null references mail_accounts on delete cascade,
      provider_id text not null,
      primary key (account_id, provider_id)
    );
  `.execute(db);
}
