import type { AiFeature, PlanEvent, PlanStatus, UsageEntry } from '@letterdone/core';
import type { Generated, Selectable } from 'kysely';

interface WalletTable {
  user_id: string;
  allowance_total: Generated<number>;
  allowance_used: Generated<number>;
  /** What was left when the plan expired. Only the calls that were running then draw on it. */
  expired_allowance: Generated<number>;
  prepaid_balance: Generated<number>;
  plan_status: Generated<PlanStatus>;
  /** Incremented whenever the allowance is reset or ends. */
  period_number: Generated<number>;
  period_end: Date | null;
  subscription_id: string | null;
  /** `occurredAt` of the last applied plan event. */
  last_event_at: Date | null;
}
export type WalletRow = Selectable<WalletTable>;

interface UsageEntryTable {
  id: Generated<string>;
  sequence_number: Generated<string>;
  user_id: string;
  request_id: string;
  feature: AiFeature;
  tokens_in: number;
  tokens_out: number;
  from_allowance: number;
  from_prepaid: number;
  period_number: number;
  status: Generated<UsageEntry['status']>;
  created_at: Date;
}
export type UsageEntryRow = Selectable<UsageEntryTable>;

/** The estimate of a running call. It is not subtracted from the wallet's row. */
interface CreditHoldTable {
  id: Generated<string>;
  user_id: string;
  request_id: string;
  credits: number;
  period_number: number;
  /** On the database's clock. */
  expires_at: Date;
}
export type CreditHoldRow = Selectable<CreditHoldTable>;

/** The record of an operator's command. */
interface CreditAdjustmentTable {
  id: Generated<string>;
  user_id: string;
  type: 'grant' | 'refund';
  credits: number;
  usage_entry_id: string | null;
  created_at: Date;
}

/** Every event that the store has delivered, applied or not. */
interface PlanEventTable {
  user_id: string;
  id: string;
  type: PlanEvent['type'];
  subscription_id: string;
  occurred_at: Date;
  period_end: Date | null;
}

export type PlanEventRow = Selectable<PlanEventTable>;

export interface CreditTables {
  wallets: WalletTable;
  usage_entries: UsageEntryTable;
  credit_holds: CreditHoldTable;
  credit_adjustments: CreditAdjustmentTable;
  plan_events: PlanEventTable;
}
