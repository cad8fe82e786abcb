import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { buildTodoInput } from '../../dev/support/todo-input';
import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { startImapkit } from './mail-servers';
import { startTestServer } from './test-server';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export let server, mailServer, googleServer, client;

/** Replaces `client`. Without `email` it is a new user. */
export async function signIn(email?: string) {
  client = await server.signIn(email);
}

/** Starts the servers for a test file, and signs in a new user before each test. */
export function setUpTodoEnvironment() {
  beforeAll(async () => {
    [mailServer, googleServer] = await Promise.all([startImapkit(), startGoogleServer()]);
    server = await startTestServer({
      environment: { ...googleServer.settings, GMAIL_QUOTA_PER_MINUTE: '1000000' },
      partOptions: { vendors: { google: googleServer.endpoints } },
    });
  });

  beforeEach(() => signIn());

  afterAll(async () => {
    await server.stop();
    await Promise.all([mailServer.stop(), googleServer.stop()]);
  });
}

export const getTimestamp = (offsetMs = 0) =>
  new Date(server.clock.now().getTime() + offsetMs).toISOString();

export function buildTodo(fields = {}) {
  return { id: randomUUID(), ...buildTodoInput(fields, getTimestamp(-MINUTE_MS)) };
}

export async function saveTodo(fields = {}) {
  const todo = buildTodo(fields);
  const response = await client.put(`/todos/${todo.id}`, todo);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

export async function pullTodos(since?: string) {
  return (await client.get(since ? `/todos?since=${since}` : '/todos')).body;
}

export async function getLink() {
  return (await pullTodos()).todos[0].link;
}
