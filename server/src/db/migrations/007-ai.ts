import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table ai_results (
      id uuid primary key references usage_entries on delete cascade,
      message_id uuid,
      thread_id uuid,
      encrypted_result bytea not null,
      expires_at timestamptz not null
    );
    create index on ai_results (message_id);
    create index on ai_results (thread_id);

    create table chat_threads (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      message_ids uuid[] not null,
      encrypted_title bytea not null,
      encrypted_turns bytea not null,
      updated_at timestamptz not null
    );
    create index on chat_threads (user_id, updated_at);
  `.execute(db);
}
