import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { withOpenTimeout } from '../../server/src/providers/open-timeout';
import { createVendorClient } from '../../server/src/providers/vendor-client';
import { startScriptedServer } from './scripted-server';

const REQUEST = { path: '/items' };
const withholdResponse = () => undefined;
const sendPartialBody = (response) => response.write('partial');

async function connectClient(replies, options = {}) {
  const server = await startScriptedServer(...replies);
  const client = createVendorClient({
    vendorName: 'Vendor',
    apiOrigin: server.origin,
    getAccessToken: async (rejectedToken) => (rejectedToken ? 'new' : 'old'),
    maxConcurrentRequests: 1,
    readFailure: (_status, body) => ({ code: body?.code ?? null }),
    ...options,
  });
  onTestFinished(() => client.close());
  return { ...server, client };
}

describe('requests', () => {
  it('repeats a request with a new token after a 401', async () => {
    const { client, requests } = await connectClient([{ status: 401 }]);
    await client.requestJson({ ...REQUEST, method: 'POST', json: [1] });
    expect(requests).toMatchObject([
      { headers: { authorization: 'Bearer old' } },
      { headers: { authorization: 'Bearer new', 'content-length': '3' }, body: '[1]' },
    ]);
  });

  it('sends a link of another origin to the configured one', async () => {
    const otherServer = await startScriptedServer();
    const { client, requests } = await connectClient([]);
    await client.requestJson({ path: `${otherServer.origin}/items?$skiptoken=a%2Bb` });
    expect(requests).toMatchObject([{ url: '/items?$skiptoken=a%2Bb' }]);
  });

  it('follows no redirect', async () => {
    const otherServer = await startScriptedServer();
    const { client } = await connectClient([
      { status: 302, headers: { Location: otherServer.origin } },
    ]);
    await expect(client.requestJson(REQUEST)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(otherServer.requests).toEqual([]);
  });

  it('encodes query values, lone surrogates included', async () => {
    const { client, requests } = await connectClient([]);
    await client.requestJson({
      ...REQUEST,
      query: { q: 'a&b #\ud83d', id: ['1', '2'], page: undefined },
    });
    expect(requests[0].url).toBe('/items?q=a%26b%20%23%EF%BF%BD&id=1&id=2');
  });

  it('reads a response without a body as an empty object', async () => {
    const { client } = await connectClient([{ status: 204 }]);
    expect(await client.requestJson(REQUEST)).toEqual({});
  });

  it('keeps a slot free of streams', async () => {
    const { client } = await connectClient([sendPartialBody, { json: 'next' }], {
      maxConcurrentRequests: 2,
    });
    const firstStream = await client.requestStream(REQUEST);
    const queuedStream = client.requestStream(REQUEST);
    expect(await client.requestJson(REQUEST)).toBe('next');
    firstStream.body.destroy();
    await queuedStream;
  });

  it('frees the slot of an open that timed out', async () => {
    const { client, replies } = await connectClient([withholdResponse]);
    const opening = withOpenTimeout((signal) => client.requestJson({ ...REQUEST, signal }), 100);
    await expect(opening).rejects.toMatchObject({ kind: 'unavailable' });
    replies.length = 0;
    expect(await client.requestJson(REQUEST)).toEqual({});
  });

  it('frees the slot of a stream that is destroyed unread', async () => {
    const { client } = await connectClient([sendPartialBody, { json: 'next' }]);
    (await client.requestStream(REQUEST)).body.destroy();
    expect(await client.requestJson(REQUEST)).toBe('next');
  });
});

describe('failures', () => {
  it.each([
    [400, 'refused', false],
    [401, 'needsSignIn', false],
    [429, 'throttled', false],
    [502, 'unavailable', true],
  ])('reports a repeated %i as %s', async (status, kind, mayHaveBeenApplied) => {
    const { client } = await connectClient([{ status }, { status }]);
    await expect(client.requestJson(REQUEST)).rejects.toMatchObject({ kind, mayHaveBeenApplied });
  });

  it("leaves the vendor's message out of the error", async () => {
    const json = { code: 'Invalid', message: 'kit@other.example is invalid' };
    const { client } = await connectClient([{ status: 400, json }]);
    await expect(client.requestJson(REQUEST)).rejects.toThrow(/^Vendor answered 400 \(Invalid\)$/);
  });

  it('makes no request until Retry-After has passed', async () => {
    const { client, requests } = await connectClient([
      { status: 429, headers: { 'Retry-After': '600' } },
    ]);
    await expect(client.requestJson(REQUEST)).rejects.toMatchObject({ retryAfterMs: 600_000 });
    await expect(client.requestJson(REQUEST)).rejects.toMatchObject({ kind: 'throttled' });
    expect(requests).toHaveLength(1);
  });

  it('knows that a refused connection applied nothing', async () => {
    const { client, stop } = await connectClient([]);
    stop();
    await expect(client.requestJson(REQUEST)).rejects.toMatchObject({ mayHaveBeenApplied: false });
  });

  it.each([
    ['before the response', withholdResponse],
    ['inside the body', sendPartialBody],
  ])('times out on a stall %s', async (_title, reply) => {
    const { client } = await connectClient([reply], { stallTimeoutMs: 100 });
    await expect(client.requestBuffer(REQUEST)).rejects.toMatchObject({
      kind: 'unavailable',
      mayHaveBeenApplied: true,
    });
  });

  it('fails a stream whose connection is cut', async () => {
    let serverResponse;
    const { client } = await connectClient([
      (response) => sendPartialBody((serverResponse = response)),
    ]);
    const { body } = await client.requestStream(REQUEST);
    serverResponse.destroy();
    await expect(text(body)).rejects.toMatchObject({ kind: 'unavailable' });
  });

  it('rejects running and queued requests on close', async () => {
    const { client, requests } = await connectClient([withholdResponse]);
    const outcomes = Promise.allSettled([client.requestJson(REQUEST), client.requestJson(REQUEST)]);
    await expect.poll(() => requests).toHaveLength(1);
    client.close();
    expect(await outcomes).toMatchObject(Array(2).fill({ reason: { kind: 'unavailable' } }));
  });
});
