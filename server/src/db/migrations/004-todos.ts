import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table todo_lists (
      user_id uuid primary key references users on delete cascade,
      revision integer not null default 0,
      checked_mail_revision text
    );

    create table todos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      revision integer not null,
      title text not null,
      notes text,
      due_at text,
      priority text not null check (priority in ('none', 'low', 'high')),
      done boolean not null,
      done_at timestamptz,
      source text not null check (source in ('manual', 'fromEmail', 'aiExtract')),
      waiting boolean not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      clamped_times timestamptz[] not null,
      deleted_at timestamptz,
      link_snapshot jsonb,
      link_account_id uuid,
      link_message_id uuid,
      link_mailbox_address text,
      link_fingerprint text collate "C",
      link_gmail_id text,
      link_thread_id uuid,
      link_reply jsonb
    );
    create index on todos (user_id, revision);
    create index on todos (deleted_at) where deleted_at is not null;

    create table purged_todos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      revision integer not null
    );
    create index on purged_todos (user_id, revision);

    create table bounce_reports (
      message_id uuid primary key,
      account_id uuid not null references mail_accounts on delete cascade,
      returned_internet_message_id text collate "C"
    );
    create index on bounce_reports (returned_internet_message_id);
    create index messages_bounces on messages (received_at) where kind = 'bounce';
  `.execute(db);
}
