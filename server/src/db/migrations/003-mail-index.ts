import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_states (
      account_id uuid primary key references mail_accounts on delete cascade,
      owner_token uuid,
      has_labels boolean not null default false,
      revision bigint not null default 0,
      last_request_number integer not null default 0,
      completed_request_number integer not null default 0,
      failed_request_number integer not null default 0
    );

    create table folders (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references mail_accounts on delete cascade,
      provider_id text,
      name text not null,
      role text check (role in ('inbox', 'sent', 'archive', 'drafts', 'trash', 'spam')),
      is_label boolean not null default false,
      unread_count integer not null default 0,
      unique (account_id, provider_id)
    );

    create table sync_scopes (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references mail_accounts on delete cascade,
      folder_id uuid unique references folders on delete cascade,
      change_cursor text,
      page_token text,
      listing_done boolean not null default false,
      listed_count integer not null default 0,
      horizon_at timestamptz
    );
    create index on sync_scopes (account_id);

    create table messages (
      id uuid primary key,
      user_id uuid not null,
      account_id uuid not null,
      provider_id text collate "C",
      provider_folder_ids uuid[] not null,
      provider_unread boolean not null,
      presence text not null check (presence in ('present', 'unconfirmed', 'missing', 'gone')),
      presence_changed_at timestamptz,
      copied_at timestamptz,
      is_stale boolean not null default false,
      folder_ids uuid[] not null,
      unread boolean not null,
      sorted_at timestamptz(3) not null,
      snoozed_until timestamptz,
      fingerprint text collate "C" not null,
      thread_id uuid not null,
      internet_message_id text collate "C",
      kind text not null,
      from_address text not null,
      from_name text not null,
      to_addresses text[] not null,
      subject text not null,
      snippet text,
      sent_at timestamptz,
      received_at timestamptz(3) not null,
      has_attachments boolean not null,
      unique (account_id, provider_id)
    );
    create index on messages (fingerprint);
    create index on messages (thread_id);
    create index on messages (internet_message_id);
    create index messages_not_present on messages (account_id, presence) where presence <> 'present';
    create index messages_without_snippet on messages (account_id, received_at)
      where snippet is null and presence = 'present';
    create index messages_stale on messages (account_id, received_at) where is_stale;
    create index messages_snoozed on messages (snoozed_until) where snoozed_until is not null;

    create table folder_entries (
      message_id uuid not null,
      folder_id uuid not null,
      thread_id uuid not null,
      sorted_at timestamptz(3) not null,
      unread boolean not null,
      has_attachments boolean not null,
      snoozed boolean not null,
      primary key (message_id, folder_id)
    );
    create index folder_entries_page on folder_entries (folder_id, snoozed, sorted_at, message_id);
    create index folder_entries_unread_page on folder_entries (folder_id, snoozed, sorted_at, message_id)
      where unread;
    create index folder_entries_attachment_page on folder_entries (folder_id, snoozed, sorted_at, message_id)
      where has_attachments;
    create index folder_entries_thread on folder_entries (thread_id, folder_id, snoozed, sorted_at, message_id);

    create table thread_keys (
      account_id uuid not null,
      key_hash text collate "C" not null,
      thread_id uuid not null,
      subject_hash text,
      primary key (account_id, key_hash)
    );

    create table search_entries (
      account_id uuid not null,
      received_at timestamptz(3) not null,
      message_id uuid not null,
      search_text text collate "C" not null,
      primary key (account_id, received_at, message_id)
    );

    create table contacts (
      account_id uuid not null references mail_accounts on delete cascade,
      address text collate "C" not null,
      name text not null,
      search_text text collate "C" not null,
      sent_count integer not null,
      received_count integer not null,
      last_message_at timestamptz not null,
      primary key (account_id, address)
    );

    create table list_horizons (
      folder_id uuid not null references folders on delete cascade,
      list_filter text not null check (list_filter in ('all', 'unread', 'attachments')),
      horizon_at timestamptz not null,
      primary key (folder_id, list_filter)
    );

    create table index_requests (
      account_id uuid not null references mail_accounts on delete cascade,
      request_hash text not null,
      request jsonb not null,
      created_at timestamptz not null default now(),
      primary key (account_id, request_hash)
    );

    create table message_actions (
      id uuid not null,
      account_id uuid not null references mail_accounts on delete cascade,
      sequence_number bigint generated always as identity,
      action text not null,
      operation jsonb not null,
      message_ids uuid[] not null,
      state text not null default 'pending' check (state in ('pending', 'done', 'failed')),
      finished_at timestamptz,
      primary key (id, account_id)
    );
    create index on message_actions (account_id, state, sequence_number);
  `.execute(db);

  // These triggers replace cascading foreign keys, whose check of every inserted row slows a first
  // sync. No orphan can be inserted, because every writer holds the account's row lock.
  await sql`
    create function delete_account_messages() returns trigger language plpgsql as $$
    begin
      delete from messages where account_id = old.id;
      delete from thread_keys where account_id = old.id;
      delete from search_entries where account_id = old.id;
      return null;
    end $$;
    create trigger delete_account_messages after delete on mail_accounts
      for each row execute function delete_account_messages();

    create function delete_folder_entries() returns trigger language plpgsql as $$
    begin
      delete from folder_entries where folder_id = old.id;
      return null;
    end $$;
    create trigger delete_folder_entries after delete on folders
      for each row execute function delete_folder_entries();
  `.execute(db);
}
