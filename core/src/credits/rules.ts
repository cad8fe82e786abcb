import type { CreditWallet, UsageEntry } from './schemas';

type Balances = Pick<CreditWallet, 'allowanceTotal' | 'allowanceUsed' | 'prepaidBalance'>;
export type Charge = Pick<UsageEntry, 'credits' | 'fromAllowance' | 'fromPrepaid'>;

/** With the output cap as `tokensOut`, this is a call's estimate. */
export function computeCreditCost(tokensIn: number, tokensOut: number): number {
  return Math.max(Math.ceil((tokensIn + 4 * tokensOut) / 1000), 1);
}

export function getRemainingAllowance(wallet: Balances): number {
  return Math.max(wallet.allowanceTotal - wallet.allowanceUsed, 0);
}

export function getCreditBalance(wallet: Balances): number {
  return getRemainingAllowance(wallet) + wallet.prepaidBalance;
}

/** Draws `cost` from the allowance first and from prepaid credit second, up to the balance. */
export function splitCharge(wallet: Balances, cost: number): Charge {
  const fromAllowance = Math.min(cost, getRemainingAllowance(wallet));
  const fromPrepaid = Math.min(cost - fromAllowance, wallet.prepaidBalance);
  return { credits: fromAllowance + fromPrepaid, fromAllowance, fromPrepaid };
}
