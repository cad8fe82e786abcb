import { fetch } from 'expo/fetch';
import { once } from 'node:events';
import http from 'node:http';
import { UnreachableError } from '../../services/api/backend';
import { createBackgroundLoop } from '../../services/createBackgroundLoop';
import { createHttpBackend } from '../../services/api/httpBackend';
import { getServerTime } from '../../services/api/serverClock';
import { expireSession, startSession } from '../../services/account/session';
import { runWithStallTimeout } from '../../services/api/stallTimeout';
import { useConnectionStore } from '../../store/connection';
import { useSessionStore } from '../../store/session';

// Jest has no XMLHttpRequest, so the client runs on the Node build of axios.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

describe('the HTTP backend', () => {
  const httpServer = http.createServer();
  let backend;

  /** Answers the next request, and resolves to it. */
  async function respondWith(status, body, headers = {}) {
    const [request, response] = await once(httpServer, 'request');
    const isHtml = typeof body === 'string';
    response.writeHead(status, {
      'Content-Type': isHtml ? 'text/html' : 'application/json',
      ...headers,
    });
    response.end(isHtml ? body : JSON.stringify(body));
    return request;
  }

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    backend = createHttpBackend(`http://127.0.0.1:${httpServer.address().port}`);
  });
  beforeEach(() => startSession({ token: 'session-token', user: { id: 'user-id' } }));
  afterAll(() => once(httpServer.close(), 'close'));

  test('sends the bearer header', async () => {
    const request = respondWith(200, {});
    await backend.getUser();
    expect((await request).headers.authorization).toBe('Bearer session-token');
  });

  test('sends no bearer header to a public endpoint', async () => {
    const request = respondWith(202, {});
    await backend.requestEmailLink({ body: { email: 'me@home.example' } });
    expect((await request).headers.authorization).toBeUndefined();
  });

  test('keeps the response to a sign-in during which the stored session expired', async () => {
    const verification = backend.verifyEmailLink({
      body: { email: 'me@home.example', code: '123456' },
    });
    const [, response] = await once(httpServer, 'request');
    await expireSession('session-token');
    response.end(JSON.stringify({ token: 'new-token' }));
    expect(await verification).toEqual({ token: 'new-token' });
  });

  test('encodes path parameters and query values', async () => {
    const request = respondWith(200, {});
    await backend.getMessage({ params: { id: '../me?' }, query: { images: 'a+b&c' } });
    expect((await request).url).toBe('/messages/..%2Fme%3F?images=a%2Bb%26c');
  });

  test('rejects with the code and details of an error response', async () => {
    const error = {
      code: 'rate_limited',
      message: 'Too many calls',
      details: { retryAfterSeconds: 5 },
    };
    respondWith(429, { error });
    await expect(backend.getUser()).rejects.toMatchObject({ name: 'ApiError', ...error });
  });

  test.each([200, 401, 502])(
    'treats an HTML page with status %i as unreachable',
    async (status) => {
      respondWith(status, '<h1>Proxy</h1>');
      await expect(backend.getUser()).rejects.toThrow(UnreachableError);
      expect(useSessionStore.getState().session).not.toBeNull();
    },
  );

  test('does not take an HTML page for the acknowledgement of a write', async () => {
    respondWith(200, '<h1>Hotel network</h1>');
    await expect(backend.deleteUser()).rejects.toThrow(UnreachableError);
  });

  test('is offline from a dropped connection until the next response', async () => {
    httpServer.once('request', (request) => request.socket.destroy());
    await expect(backend.getUser()).rejects.toThrow(UnreachableError);
    expect(useConnectionStore.getState().isOnline).toBe(false);
    respondWith(200, {});
    await backend.getUser();
    expect(useConnectionStore.getState().isOnline).toBe(true);
  });

  test("corrects the device's clock by the Date header", async () => {
    respondWith(200, {}, { Date: 'Sat, 01 Jun 2019 12:00:00 GMT' });
    await backend.getUser();
    expect(new Date(getServerTime()).toISOString()).toMatch(/^2019-06-01T12/);
  });
});

describe('an AI stream', () => {
  /** Streams `events` to the client one byte at a time. */
  function streamEvents(events, onDelta = jest.fn()) {
    const text = events
      .map((event) => `: heartbeat\n\ndata: ${JSON.stringify(event)}\n\n`)
      .join('');
    const body = ReadableStream.from([...Buffer.from(text)].map((byte) => Uint8Array.of(byte)));
    fetch.mockResolvedValue({
      body,
      headers: new Headers({ 'Content-Type': 'text/event-stream' }),
    });
    return createHttpBackend('').streamAiTool('id', { tool: 'translateMessage' }, onDelta);
  }

  test('joins a character that is split across chunks', async () => {
    const onDelta = jest.fn();
    await streamEvents([{ type: 'delta', text: '契約 😀' }], onDelta).catch(() => undefined);
    expect(onDelta.mock.calls).toEqual([['契約 😀']]);
  });

  test('rejects with the code of an error event', async () => {
    const error = { code: 'model_failed', message: 'The stream broke' };
    await expect(streamEvents([{ type: 'error', error }])).rejects.toMatchObject(error);
  });

  test('is unreachable if it ends without an answer', async () => {
    await expect(streamEvents([{ type: 'delta', text: 'The' }])).rejects.toThrow(UnreachableError);
  });
});

describe('with fake timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a transfer without progress for 15 s is aborted as unreachable', async () => {
    const transfer = jest.fn(() => new Promise(() => undefined));
    const outcome = runWithStallTimeout(transfer).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBeInstanceOf(UnreachableError);
    expect(transfer.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('a transfer that progresses runs for longer than 15 s', async () => {
    const outcome = runWithStallTimeout(({ reportProgress }) => {
      setInterval(reportProgress, 14_000);
      return new Promise((resolve) => setTimeout(resolve, 60_000, 'complete'));
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toBe('complete');
  });

  function startLoop(task) {
    const loop = createBackgroundLoop(task);
    return { loop, endSession: loop.start() };
  }

  test('a background loop merges the requests during a run into one more run', async () => {
    const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const { loop } = startLoop(task);
    await jest.advanceTimersByTimeAsync(50);
    loop.requestRun();
    loop.requestRun();
    await jest.advanceTimersByTimeAsync(1000);
    expect(task).toHaveBeenCalledTimes(2);
  });

  test('a background loop retries after 1, 2 and 4 s', async () => {
    const task = jest.fn().mockRejectedValue(new UnreachableError());
    startLoop(task);
    await jest.advanceTimersByTimeAsync(7000);
    expect(task).toHaveBeenCalledTimes(4);
  });

  test('runOnce of a stopped loop runs one iteration and schedules no other', async () => {
    const task = jest.fn().mockResolvedValue(1000);
    await createBackgroundLoop(task).runOnce();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('a background loop stops with the session', async () => {
    const task = jest.fn().mockResolvedValue(1000);
    const { endSession } = startLoop(task);
    await jest.advanceTimersByTimeAsync(1500);
    endSession();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(task).toHaveBeenCalledTimes(2);
  });
});
