import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table todos (
      id uuid primary key,
      user_id uuid not null references users on delete cascade
    );
  `.execute(db);
}
