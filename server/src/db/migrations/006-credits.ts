import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table wallets (
      user_id uuid primary key references users on delete cascade,
      allowance_total integer not null default 0,
      allowance_used integer not null default 0 check (allowance_used between 0 and allowance_total),
      expired_allowance integer not null default 0 check (expired_allowance >= 0),
      prepaid_balance integer not null default 0 check (prepaid_balance >= 0),
      plan_status text not null default 'none'
        check (plan_status in ('none', 'active', 'grace', 'expired')),
      period_number integer not null default 0,
      period_end timestamptz,
      subscription_id text,
      last_event_at timestamptz
    );

    create table usage_entries (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      request_id uuid not null,
      feature text not null,
      tokens_in integer not null,
      tokens_out integer not null,
      from_allowance integer not null check (from_allowance >= 0),
      from_prepaid integer not null check (from_prepaid >= 0),
      period_number integer not null,
      status text not null default 'charged' check (status in ('charged', 'refunded')),
      created_at timestamptz not null,
      unique (user_id, request_id)
    );
    create index on usage_entries (user_id, sequence_number);

    create table credit_holds (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      request_id uuid not null,
      credits integer not null,
      period_number integer not null,
      expires_at timestamptz not null,
      unique (user_id, request_id)
    );

    create table credit_adjustments (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null check (type in ('grant', 'refund')),
      credits integer not null,
      usage_entry_id uuid unique,
      created_at timestamptz not null
    );
    create index on credit_adjustments (user_id);

    create table plan_events (
      user_id uuid not null references users on delete cascade,
      id text not null,
      type text not null,
      subscription_id text not null,
      occurred_at timestamptz not null,
      period_end timestamptz,
      primary key (user_id, id),
      unique (user_id, subscription_id, type, occurred_at)
    );
  `.execute(db);
}
