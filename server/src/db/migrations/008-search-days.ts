import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Uncompressed text in the row itself is the quickest to write and to scan.
  await sql`
    create table search_days (
      account_id uuid not null references mail_accounts on delete cascade,
      starts_at timestamptz not null,
      search_text text collate "C",
      primary key (account_id, starts_at)
    ) with (toast_tuple_target = 8160);
    alter table search_days alter search_text set storage external;

    insert into search_days
    select account_id, starts_at,
      case when sum(octet_length(word) + 1) <= 65536 then string_agg(word, ' ') end
    from (
      select distinct account_id, date_trunc('day', received_at, 'UTC') as starts_at,
        unnest(string_to_array(replace(search_text, chr(10), ' '), ' ')) as word
      from search_entries
    ) as words
    group by 1, 2;
  `.execute(db);
}
