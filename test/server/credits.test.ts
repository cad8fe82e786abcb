import { computeCreditCost } from '@letterdone/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startModelServer } from '../../dev/stand-ins/model/model-server';
import { startStoreServer } from '../../dev/stand-ins/store-server';
import { grantCommand, refundCommand } from '../../server/src/admin/credit-commands';
import { createApiClient } from '../support/api-client';
import { startApiProcess } from '../support/api-process';
import { startTestServer } from '../support/test-server';

const DAY_MS = 24 * 60 * 60_000;
const ALLOWANCE = 2;
const START_TIME = Date.now();

let server, secondProcess, model, store, storeClient, client;

beforeAll(async () => {
  model = await startModelServer();
  store = await startStoreServer({ getApiUrl: () => server.url });
  server = await startTestServer({
    environment: {
      ...model.settings,
      ...store.settings,
      PLAN_ALLOWANCE: String(ALLOWANCE),
      ROLE: 'api',
    },
  });
  secondProcess = await startApiProcess(server.context.settings);
  storeClient = createApiClient(server.url, store.settings.BILLING_WEBHOOK_SECRET);
});

afterAll(async () => {
  await Promise.all([secondProcess.kill(), model.stop(), store.stop()]);
  await server.stop();
});

beforeEach(async () => {
  client = await server.signIn();
  model.requests.length = 0;
  scriptCost(1);
});

function scriptCost(credits, script = {}) {
  model.setScript({ usage: { tokensIn: credits * 1000 - 40, tokensOut: 10 }, ...script });
}

/** Its estimate is 1 credit. */
const callTool = (caller = client, id = randomUUID()) =>
  caller.post('/ai/improve', { id, text: 'see you at noon', tone: 'neutral' });
const grantCredits = (credits) => grantCommand.run(server.db, [client.user.email, String(credits)]);
const getWallet = async () => (await client.get('/wallet')).body;
const listUsage = async () => (await client.get('/usage?limit=1000')).body.entries;
const sumField = (entries, field) => entries.reduce((total, entry) => total + entry[field], 0);
const lapseHolds = () =>
  server.db
    .updateTable('credit_holds')
    .set({ expires_at: new Date(0) })
    .execute();

function createEvent(type, minute, fields = {}) {
  const occurredAt = new Date(START_TIME + minute * 60_000).toISOString();
  return {
    id: randomUUID(),
    type,
    userId: client.user.id,
    subscriptionId: 'a',
    occurredAt,
    ...fields,
  };
}
const postEvent = (...parameters) =>
  storeClient.post('/billing/events', createEvent(...parameters));

/** Resolves once the model has the request or the call is refused. `finish` lets the model go on. */
async function startPausedCall(credits, caller = client, id = randomUUID()) {
  let resume;
  scriptCost(credits, { pauseUntil: new Promise((resolve) => (resume = resolve)) });
  const requestCount = model.requests.length;
  let isAnswered = false;
  const response = callTool(caller, id)
    .catch((error) => error)
    .finally(() => (isAnswered = true));
  await expect.poll(() => isAnswered || model.requests.length > requestCount).toBe(true);
  scriptCost(1);
  return {
    finish() {
      resume();
      return response;
    },
  };
}

test.each([
  [0, 0, 1],
  [600, 100, 1],
  [601, 100, 2],
  [12_000, 500, 14],
])('%i tokens in and %i out cost %i', (tokensIn, tokensOut, expected) => {
  expect(computeCreditCost(tokensIn, tokensOut)).toBe(expected);
});

describe('metering', () => {
  test('an empty wallet gives 402 without a model call', async () => {
    expect(await callTool()).toMatchObject({
      status: 402,
      body: { error: { code: 'out_of_credit', message: 'Out of AI credit' } },
    });
    expect(model.requests).toEqual([]);
  });

  test('draws the allowance first and prepaid credit second', async () => {
    await postEvent('purchase', 0);
    await grantCredits(10);
    scriptCost(5);
    const { usage, wallet } = (await callTool()).body;
    expect(usage).toMatchObject({
      credits: 5,
      fromAllowance: 2,
      fromPrepaid: 3,
      tokensIn: 4960,
      status: 'charged',
    });
    expect(wallet).toMatchObject({ allowanceUsed: 2, prepaidBalance: 7 });
    expect(await listUsage()).toEqual([usage]);
  });

  test('counts the tokens itself where the endpoint does not', async () => {
    await grantCredits(1);
    model.setScript({ usage: null, text: 'See you at noon.' });
    const { usage } = (await callTool()).body;
    expect(usage.tokensOut).toBe(5);
    expect(usage.tokensIn).toBeGreaterThan(50);
  });

  test.each([{ failure: 'error' }, { failure: 'brokenStream' }, { text: ' \n' }])(
    '%j charges nothing and frees the id',
    async (script) => {
      const id = randomUUID();
      await grantCredits(1);
      model.setScript(script);
      expect((await callTool(client, id)).body.error.code).toBe('model_failed');
      expect(await listUsage()).toEqual([]);
      scriptCost(1);
      expect((await callTool(client, id)).status).toBe(200);
    },
  );

  test('a cost above the estimate leaves the hold of another call alone', async () => {
    await grantCredits(4);
    const pausedCall = await startPausedCall(1);
    scriptCost(9);
    expect((await callTool()).body.usage.credits).toBe(3);
    expect((await pausedCall.finish()).body.usage.credits).toBe(1);
  });

  test('a call that outlives its plan is charged to the allowance that it held', async () => {
    await postEvent('purchase', 0);
    const pausedCall = await startPausedCall(2);
    await postEvent('expiry', 1);
    expect((await pausedCall.finish()).body.usage).toMatchObject({ credits: 2, fromAllowance: 2 });
  });

  test('a repeat after the answer has expired is refused, not charged again', async () => {
    const id = randomUUID();
    await grantCredits(5);
    await callTool(client, id);
    server.clock.advance(2 * DAY_MS);
    await server.runJob('delete-expired-ai-results');
    expect((await callTool(client, id)).body.error.code).toBe('request_conflict');
  });
});

describe('two processes', () => {
  function callThroughBoth(callCount, id) {
    const callers = [client, createApiClient(secondProcess.url, client.token)];
    return Promise.all(
      Array.from({ length: callCount }, (_, index) => callTool(callers[index % 2], id)),
    );
  }

  test('parallel repeats of one id get one answer and one charge', async () => {
    await grantCredits(1);
    const responses = await callThroughBoth(10, randomUUID());
    const [entry] = await listUsage();
    expect(responses.map(({ body }) => body.usage)).toEqual(Array(10).fill(entry));
    expect(model.requests).toHaveLength(1);
  });

  test('200 parallel calls neither overdraw a small wallet nor get a free answer', async () => {
    await postEvent('purchase', 0);
    await grantCredits(23);
    scriptCost(3);
    const responses = await callThroughBoth(200);
    const entries = await listUsage();
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 402]));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(entries.length);
    expect(model.requests).toHaveLength(entries.length);
    expect(entries.filter(({ credits }) => credits < 1)).toEqual([]);
    expect([sumField(entries, 'fromAllowance'), sumField(entries, 'fromPrepaid')]).toEqual([2, 23]);
    expect(await getWallet()).toMatchObject({ allowanceUsed: 2, prepaidBalance: 0 });
  });

  test('the hold of a killed process lapses, and its id can be used again', async () => {
    const id = randomUUID();
    await grantCredits(1);
    const pausedCall = await startPausedCall(
      1,
      createApiClient(secondProcess.url, client.token),
      id,
    );
    await secondProcess.kill();
    await pausedCall.finish();
    expect((await callTool()).status).toBe(402);
    await lapseHolds();
    expect((await callTool(client, id)).status).toBe(200);
  });
});

describe('plan events', () => {
  test("refuses a user's token and a missing one", async () => {
    expect((await client.post('/billing/events', createEvent('purchase', 0))).status).toBe(401);
    expect((await server.anonymous.post('/billing/events', {})).status).toBe(401);
  });

  test('accepts an event for an unknown user', async () => {
    expect(await postEvent('purchase', 0, { userId: randomUUID() })).toMatchObject({
      status: 200,
      body: { applied: false },
    });
  });

  describe('on a plan with 1 of 2 credits used and 20 prepaid', () => {
    beforeEach(async () => {
      await postEvent('purchase', 10, { id: 'first' });
      await grantCredits(20);
      await callTool();
    });

    test.each([
      ['a renewal resets the allowance', ['renewal', 11], 'active', 2, 0],
      ['grace keeps the remainder', ['grace', 11], 'grace', 2, 1],
      ['an expiry ends the allowance', ['expiry', 11], 'expired', 0, 0],
      ['a repeated id changes nothing', ['renewal', 11, { id: 'first' }], 'active', 2, 1],
      ['a repeat under a new id changes nothing', ['purchase', 10], 'active', 2, 1],
      ['a late renewal changes nothing', ['renewal', 9], 'active', 2, 1],
      [
        "another subscription's expiry changes nothing",
        ['expiry', 11, { subscriptionId: 'b' }],
        'active',
        2,
        1,
      ],
    ])('%s', async (_name, event, planStatus, allowanceTotal, allowanceUsed) => {
      expect((await postEvent(...event)).status).toBe(200);
      expect(await getWallet()).toMatchObject({
        planStatus,
        allowanceTotal,
        allowanceUsed,
        prepaidBalance: 20,
      });
    });
  });

  test('a purchase that arrives after its expiry gives no allowance', async () => {
    await postEvent('expiry', 1);
    await postEvent('purchase', 0);
    expect(await getWallet()).toMatchObject({ planStatus: 'expired', allowanceTotal: 0 });
  });

  test('an old subscription that renews and expires does not end a newer one', async () => {
    await postEvent('purchase', 0);
    await postEvent('purchase', 1, { subscriptionId: 'b' });
    await postEvent('renewal', 2);
    await postEvent('expiry', 3);
    expect((await getWallet()).planStatus).toBe('active');
    await postEvent('expiry', 4, { subscriptionId: 'b' });
    expect((await getWallet()).planStatus).toBe('expired');
  });

  test('a plan expires 16 days after its period without an event', async () => {
    await postEvent('purchase', 0, { periodEnd: server.clock.now().toISOString() });
    server.clock.advance(15.9 * DAY_MS);
    expect((await getWallet()).planStatus).toBe('active');
    server.clock.advance(0.2 * DAY_MS);
    expect(await getWallet()).toMatchObject({ planStatus: 'expired', allowanceTotal: 0 });
    expect((await callTool()).status).toBe(402);
  });

  test("the store's restore refills nothing twice", async () => {
    await store.sendEvent(client.user.id, 'purchase');
    await callTool();
    expect((await createApiClient(store.url).post(`/users/${client.user.id}/restore`)).status).toBe(
      200,
    );
    expect(await getWallet()).toMatchObject({ planStatus: 'active', allowanceUsed: 1 });
  });
});

describe("the operator's commands", () => {
  async function spendFiveCredits() {
    await postEvent('purchase', 0);
    await grantCredits(10);
    scriptCost(5);
    return (await callTool()).body.usage.id;
  }

  test('a refund restores both balances once', async () => {
    const usageId = await spendFiveCredits();
    await Promise.all([
      refundCommand.run(server.db, [usageId]),
      refundCommand.run(server.db, [usageId]),
    ]);
    expect(await getWallet()).toMatchObject({ allowanceUsed: 0, prepaidBalance: 10 });
    expect(await listUsage()).toMatchObject([{ status: 'refunded' }]);
  });

  test('a refund adds nothing to the allowance of a later period', async () => {
    const usageId = await spendFiveCredits();
    await postEvent('renewal', 1);
    expect(await refundCommand.run(server.db, [usageId])).toBe('Refunded 3 credits.');
  });

  test.each(['0', '-5', '1.5', '99999999999'])('refuses a grant of %s', async (credits) => {
    await expect(grantCredits(credits)).rejects.toThrow(/positive whole number|cannot exceed/);
  });
});

test('the ledger adds up under failures, crashes, and repeated and reordered plan events', async () => {
  const callStep = fc.record({
    outcome: fc.constantFrom('answer', 'late', 'failure', 'crash'),
    cost: fc.integer({ min: 1, max: 4 }),
  });
  const eventStep = fc.record({
    type: fc.constantFrom('purchase', 'renewal', 'grace', 'expiry'),
    minute: fc.nat(4),
    subscriptionId: fc.constantFrom('a', 'b'),
  });

  /** A crashed call holds its credit until the hold lapses, and is never charged. */
  async function runCall({ outcome, cost }) {
    if (outcome === 'late') return (await startPausedCall(cost)).finish;
    if (outcome === 'crash') {
      const hold = {
        user_id: client.user.id,
        request_id: randomUUID(),
        credits: cost,
        period_number: 0,
        expires_at: new Date(0),
      };
      await server.db.insertInto('credit_holds').values(hold).execute();
      return () => ({ status: 0 });
    }
    scriptCost(cost, outcome === 'failure' ? { failure: 'brokenStream' } : {});
    const response = await callTool();
    return () => response;
  }

  /** Returns whether the event refilled the allowance. */
  async function deliverEventTwice({ type, minute, subscriptionId }) {
    const event = createEvent(type, minute, { subscriptionId });
    const { applied } = (await storeClient.post('/billing/events', event)).body;
    const wallet = await getWallet();
    await storeClient.post('/billing/events', event);
    expect(await getWallet()).toEqual(wallet);
    return applied && (type === 'purchase' || type === 'renewal');
  }

  const property = fc.asyncProperty(
    fc.array(fc.oneof(callStep, eventStep), { minLength: 6, maxLength: 14 }),
    async (steps) => {
      client = await server.signIn();
      await grantCredits(6);
      const finishers = [];
      let entryCountAtRefill = 0;
      for (const step of steps) {
        if (step.outcome) finishers.push(await runCall(step));
        else if (await deliverEventTwice(step)) entryCountAtRefill = (await listUsage()).length;
      }
      const responses = await Promise.all(finishers.map((finish) => finish()));

      const [wallet, entries] = [await getWallet(), (await listUsage()).toReversed()];
      const periodEntries = wallet.allowanceTotal === 0 ? [] : entries.slice(entryCountAtRefill);
      expect(entries).toHaveLength(responses.filter(({ status }) => status === 200).length);
      expect(responses.filter(({ status }) => status === 500)).toEqual([]);
      expect(entries.filter(({ credits }) => credits < 1)).toEqual([]);
      expect(wallet.prepaidBalance).toBe(6 - sumField(entries, 'fromPrepaid'));
      expect(wallet.allowanceUsed).toBe(sumField(periodEntries, 'fromAllowance'));
    },
  );
  await fc.assert(property, { seed: 20250303, numRuns: 20 });
});
