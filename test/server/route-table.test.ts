import { endpoints, serverEndpoints, transferEndpoints } from '@letterdone/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { dumpDatabase, formatRow } from '../support/database-dump';
import { startFullEnvironment } from '../support/full-environment';
import { createPopulatedUser } from '../support/populated-user';
import {
  createValidRequest,
  listRequestShapes,
  sendRequest,
  setField,
} from '../support/route-requests';

const ENDPOINTS = Object.values({ ...endpoints, ...transferEndpoints, ...serverEndpoints });
const getLabel = ({ method, path }) => `${method} ${path}`;

/** These take away what other calls need, so they come last, in this order. */
const DESTRUCTIVE_ROUTES = [
  'PUT /drafts/:id',
  'DELETE /drafts/:id',
  'POST /send',
  'DELETE /scheduled-sends/:id',
  'PATCH /me',
  'DELETE /accounts/:id',
];
const SHAPES = ENDPOINTS.flatMap(listRequestShapes).toSorted(
  (first, second) =>
    DESTRUCTIVE_ROUTES.indexOf(first.label) - DESTRUCTIVE_ROUTES.indexOf(second.label),
);

let environment, server;

beforeAll(async () => {
  environment = await startFullEnvironment();
  ({ server } = environment);
});
afterAll(() => environment.stop());

test('the server has one route for each declared endpoint, and no other', () => {
  expect(server.routes.map(({ endpoint }) => getLabel(endpoint)).sort()).toEqual(
    ENDPOINTS.map(getLabel).sort(),
  );
});

test('only signing in and the health check are public', () => {
  const publicPaths = ENDPOINTS.filter(({ access }) => access === 'public').map(({ path }) => path);
  expect(publicPaths.filter((path) => !/^\/o?auth\//.test(path))).toEqual(['/health']);
});

describe('isolation', () => {
  /** Ids that are not looked up, with the reason. They answer without a 404, and reveal nothing. */
  const UNCHECKED_IDS = [
    // The caller chooses these, and each user has their own.
    /^POST (?!\/folders).* body\.id$/,
    /body\.draftId$/,
    // A link to mail that is not the user's is kept as unavailable.
    /body\.link\./,
  ];
  const ID_CASES = SHAPES.filter(({ endpoint }) => !endpoint.access).flatMap((shape) =>
    shape.fields
      .filter(({ idKind }) => idKind)
      .map((field) => [`${shape.label} ${field.label}`, shape, field]),
  );
  let owner, caller, ownerRows;

  /** Without what the passing of time changes. */
  async function listStableRows() {
    const { rate_limits: _limits, sync_states: _states, ...tables } = await dumpDatabase(server.db);
    return Object.values(tables)
      .flat()
      .map(({ last_sync_at: _time, ...row }) => row);
  }

  beforeAll(async () => {
    owner = await createPopulatedUser(environment);
    ownerRows = new Set((await listStableRows()).map(formatRow));
    caller = await createPopulatedUser(environment);
  });

  test.each(SHAPES.filter(({ endpoint }) => endpoint.access !== 'public'))(
    '$label answers 401 without a valid token',
    async (shape) => {
      for (const client of [server.anonymous, createApiClient(server.url, 'unknown')]) {
        const response = await sendRequest(
          client,
          shape.endpoint,
          createValidRequest(shape, owner),
        );
        expect(response.status).toBe(401);
      }
    },
  );

  test.each(ID_CASES)("%s does not accept another user's id", async (label, shape, field) => {
    const request = createValidRequest(shape, caller);
    setField(request, field, owner.ids[field.idKind]);
    // Keeps the caller's own draft for the last test.
    if (field.label !== 'body.draftId') delete request.body.draftId;
    const { status, text } = await sendRequest(caller.client, shape.endpoint, request);
    const isUnchecked = UNCHECKED_IDS.some((pattern) => pattern.test(label));
    expect(status, text).toBeOneOf(isUnchecked ? [200, 204, 409] : [404]);
    expect(Object.values(owner.markers).filter((marker) => text.includes(marker))).toEqual([]);
  });

  test("no list without an id shows another user's data", async () => {
    const privateValues = [
      ...Object.values(owner.markers),
      owner.client.user.id,
      owner.mailbox.address,
    ];
    for (const { endpoint } of SHAPES.filter(
      ({ endpoint }) => endpoint.method === 'GET' && !endpoint.params,
    )) {
      const { text } = await sendRequest(caller.client, endpoint, {
        query: { q: owner.markers.subject.slice(0, 7) },
      });
      expect(
        privateValues.filter((value) => text.includes(value)),
        endpoint.path,
      ).toEqual([]);
    }
  });

  test("none of those calls has changed, removed or added a row of the other user's", async () => {
    const ownerIds = [owner.client.user.id, owner.ids.account, owner.ids.googleAccount];
    const isOwned = (row) =>
      ownerRows.has(formatRow(row)) || ownerIds.includes(row.user_id ?? row.account_id);
    expect(new Set((await listStableRows()).filter(isOwned).map(formatRow))).toEqual(ownerRows);
  });

  test("the same requests are valid and found with the caller's own ids", async () => {
    for (const shape of new Set(ID_CASES.map(([, shape]) => shape))) {
      // A consent grant cannot be made up.
      if (shape.fields.some(({ label }) => label === 'body.codeVerifier')) continue;
      const { status, text } = await sendRequest(
        caller.client,
        shape.endpoint,
        createValidRequest(shape, caller),
      );
      expect.soft(status, `${shape.label} ${text}`).not.toBeOneOf([400, 404]);
    }
  });
});

describe('bad input', () => {
  const RUNS_PER_FIELD = 4;
  /** They stay those of the test's own mail server, so that no other address is ever dialled. */
  const PINNED_FIELD = /^body\.(imap|smtp)(Host|Port)$/;
  const anyValue = fc.constantFrom(undefined, null, true, -1, 0.5, 2 ** 53, 1e308, [], {}, '');
  const text = fc.oneof(
    fc.constantFrom(
      '\0',
      'a\0b',
      '\ud83d',
      ' ',
      'a\r\nA1 LOGOUT',
      '\'"\\%_*(){1}',
      '../..',
      '__proto__',
      'constructor',
      '9'.repeat(15),
    ),
    fc.constantFrom(40, 100, 200, 500, 1000).map((length) => '議'.repeat(length)),
    fc.string({ unit: 'binary' }),
  );
  const timestamp = fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '0001-01-01T00:00:00Z',
    '1969-12-31T23:59:59Z',
    '2025-02-30T00:00:00Z',
    '2025-03-07T10:00:00.123456789012Z',
    '9999-12-31T23:59:59-23:59',
    '0000-01-01',
    '9999-12-31',
  );
  let user;

  beforeAll(async () => {
    user = await createPopulatedUser(environment);
  });

  function createBadValue({ schema }) {
    const typedValue = { 'date-time': timestamp, uuid: fc.uuid() }[schema.format] ?? text;
    return fc.oneof({ arbitrary: typedValue, weight: 4 }, anyValue, text);
  }

  /** A call that ends the session gets a user of its own. */
  function getClient({ endpoint }) {
    if (endpoint.path === '/auth/signout') return server.signIn();
    if (endpoint.access !== 'secret') return user.client;
    return createApiClient(server.url, environment.store.settings.BILLING_WEBHOOK_SECRET);
  }

  test.each([
    ['malformed JSON', '{"id":', 400],
    ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 400],
    ['JSON above the size limit', JSON.stringify({ id: 'a'.repeat(2 * 1024 * 1024) }), 413],
  ])('every route with a body refuses %s', async (_name, bodyText, expectedStatus) => {
    for (const shape of SHAPES.filter(({ endpoint }) => endpoint.body)) {
      const request = { ...createValidRequest(shape, user), bodyText };
      const { status } = await sendRequest(await getClient(shape), shape.endpoint, request);
      expect.soft(status, shape.label).toBe(expectedStatus);
    }
  });

  test.each(SHAPES.filter(({ fields }) => fields.length > 0))(
    '$label answers below 500 whatever one field holds',
    async (shape) => {
      const fields = shape.fields.filter(({ label }) => !PINNED_FIELD.test(label));
      const change = fc.oneof(
        ...fields.map((field) => fc.tuple(fc.constant(field.path), createBadValue(field))),
      );
      const property = fc.asyncProperty(change, async ([path, value]) => {
        await server.db.deleteFrom('rate_limits').execute();
        const request = createValidRequest(shape, user);
        setField(request, { path }, value);
        const response = await sendRequest(await getClient(shape), shape.endpoint, request);
        expect(response.status, response.text).toBeLessThan(500);
      });
      await fc.assert(property, {
        seed: 20250303,
        numRuns: fields.length * RUNS_PER_FIELD,
        endOnFailure: true,
      });
    },
  );

  test('none of that input made a request or a background task log an error', () => {
    expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });
});
