import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table mail_accounts (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('google', 'microsoft', 'imap')),
      address text not null,
      display_name text not null,
      sender_name text not null default '',
      colour text not null,
      signature text not null default '',
      imap_host text,
      imap_port integer,
      smtp_host text,
      smtp_port integer,
      tls boolean not null,
      max_message_bytes integer,
      encrypted_credentials bytea not null,
      credentials_version integer not null default 1,
      refresh_lease_until timestamptz,
      status text not null default 'active' check (status in ('active', 'needsReauth', 'error')),
      last_sync_at timestamptz,
      first_sync_done boolean not null default false,
      created_at timestamptz not null default clock_timestamp(),
      unique (user_id, address)
    );
  `.execute(db);
}
