import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table messages (
      id uuid primary key,
      user_id uuid not null,
      account_id uuid not null references mail_accounts on delete cascade,
      provider_id text not null,
      fingerprint text not null,
      thread_id uuid not null
    );
  `.execute(db);
}
