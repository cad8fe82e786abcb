import { computeCreditCost, splitCharge } from '@letterdone/core';
import { randomUUID } from 'node:crypto';

const PLAN_ALLOWANCE = 500;
const PERIOD_MS = 30 * 24 * 60 * 60_000;

export function createCreditsPart(server) {
  const wallets = new Map();
  /** Newest first. */
  const usageEntries = [];
  const planListeners = new Set();

  /** Returns the stored wallet, which a test may change. */
  function getWallet(user = server.user) {
    if (!wallets.has(user.id)) {
      wallets.set(user.id, {
        userId: user.id,
        allowanceTotal: 0,
        allowanceUsed: 0,
        periodEnd: null,
        prepaidBalance: 0,
        planStatus: 'none',
      });
    }
    return wallets.get(user.id);
  }

  function chargeUsage(user, feature, { tokensIn, tokensOut }) {
    const wallet = getWallet(user);
    const charge = splitCharge(wallet, computeCreditCost(tokensIn, tokensOut));
    wallet.allowanceUsed += charge.fromAllowance;
    wallet.prepaidBalance -= charge.fromPrepaid;
    const at = new Date().toISOString();
    usageEntries.unshift({
      id: randomUUID(),
      userId: user.id,
      feature,
      tokensIn,
      tokensOut,
      ...charge,
      at,
      status: 'charged',
    });
    return usageEntries[0];
  }

  function applyPlanEvent(type: 'purchase' | 'renewal' | 'expiry') {
    const periodEnd = new Date(Date.now() + PERIOD_MS).toISOString();
    const plan =
      type === 'expiry'
        ? { planStatus: 'expired', allowanceTotal: 0 }
        : { planStatus: 'active', allowanceTotal: PLAN_ALLOWANCE, periodEnd };
    Object.assign(getWallet(), plan, { allowanceUsed: 0 });
    if (type !== 'purchase') for (const listener of planListeners) listener();
  }

  return {
    getWallet,
    chargeUsage,
    applyPlanEvent,
    /** The store of the default user. Hand it in with `services: { billing: server.billing }`. */
    billing: {
      getOffer: async () => ({
        price: '$4.99',
        period: 'month',
        terms: 'Renews monthly until you cancel.',
      }),
      async purchase() {
        applyPlanEvent('purchase');
        return 'purchased';
      },
      restore: async () => getWallet().planStatus !== 'none',
      onRenewalOrExpiry(listener) {
        planListeners.add(listener);
        return () => planListeners.delete(listener);
      },
    },
    handlers: {
      getWallet: ({ user }) => getWallet(user),
      listUsage: ({ user, query }) => ({
        entries: usageEntries.filter(({ userId }) => userId === user.id).slice(0, query.limit),
      }),
    },
  };
}
