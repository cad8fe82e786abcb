import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildTodo,
  client,
  DAY_MS,
  getTimestamp,
  MINUTE_MS,
  pullTodos,
  saveTodo,
  server,
  setUpTodoEnvironment,
  signIn,
} from '../support/todo-environment';

setUpTodoEnvironment();

describe('PUT /todos/:id', () => {
  test('stores every field', async () => {
    const todo = buildTodo({
      notes: 'Second class',
      dueAt: '2027-03-01',
      priority: 'high',
      done: true,
      doneAt: getTimestamp(),
    });
    await saveTodo(todo);
    expect((await pullTodos()).todos).toMatchObject([{ ...todo, userId: client.user.id }]);
  });

  test.each([
    ['title', ' \n '],
    ['title', 'a'.repeat(201)],
    ['priority', 'urgent'],
    ['dueAt', '2027-02-30'],
    ['updatedAt', 'yesterday'],
    ['createdAt', '0000-01-01T00:00:00Z'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await client.put(`/todos/${randomUUID()}`, buildTodo({ [field]: value }));
    expect(response).toMatchObject({ status: 400, body: { error: { details: { field } } } });
  });

  test('counts an emoji as one character of the title', async () => {
    const title = '😀'.repeat(200);
    expect(await saveTodo({ title })).toMatchObject({ title });
  });

  test('drops the characters that PostgreSQL cannot store', async () => {
    const link = {
      accountId: randomUUID(),
      messageId: randomUUID(),
      subject: 'Le\0ase\ud83d',
      from: '',
      date: getTimestamp(),
    };
    expect(await saveTodo({ title: 'Si\0gn', link })).toMatchObject({
      title: 'Sign',
      link: { subject: 'Lease' },
    });
  });

  test.each([
    [1, 'second'],
    [0, 'first'],
    [-1, 'first'],
  ])('keeps, of two writes %i ms apart, the %s', async (offsetMs, expectedTitle) => {
    const todo = await saveTodo({ title: 'first' });
    const updatedAt = new Date(Date.parse(todo.updatedAt) + offsetMs).toISOString();
    expect(await saveTodo({ ...todo, title: 'second', updatedAt })).toMatchObject({
      title: expectedTitle,
    });
  });

  test('keeps the latest of concurrent writes', async () => {
    const id = randomUUID();
    await Promise.all(
      [3, 1, 5, 2, 4].map((age) =>
        saveTodo({ id, title: `${age}`, updatedAt: getTimestamp(-age * MINUTE_MS) }),
      ),
    );
    expect((await pullTodos()).todos).toMatchObject([{ title: '1' }]);
  });

  test('counts a far future updatedAt as now', async () => {
    const startTime = getTimestamp();
    const { updatedAt } = await saveTodo({ updatedAt: getTimestamp(365 * DAY_MS) });
    expect(updatedAt >= startTime && updatedAt <= getTimestamp()).toBe(true);
  });

  test.each([1, 10])(
    'ignores the repeat of a future write after %i minutes',
    async (minuteCount) => {
      const futureWrite = buildTodo({ updatedAt: getTimestamp(5 * MINUTE_MS) });
      await saveTodo(futureWrite);
      const laterVersion = await saveTodo({
        ...futureWrite,
        title: 'Edited',
        updatedAt: getTimestamp(1),
      });
      server.clock.advance(minuteCount * MINUTE_MS);
      expect(await saveTodo(futureWrite)).toEqual(laterVersion);
    },
  );
});

describe('GET /todos', () => {
  test('gives only the changes after the cursor', async () => {
    await saveTodo();
    const { cursor } = await pullTodos();
    const backdatedTodo = await saveTodo({ updatedAt: getTimestamp(-365 * DAY_MS) });
    expect((await pullTodos(cursor)).todos).toEqual([backdatedTodo]);
  });

  test('misses no concurrent write', async () => {
    const pulledIds = new Set();
    let { cursor } = await pullTodos();
    async function pullChanges() {
      const changes = await pullTodos(cursor);
      for (const { id } of changes.todos) pulledIds.add(id);
      cursor = changes.cursor;
    }

    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 60 }, () => saveTodo())).finally(
      () => (isWriting = false),
    );
    while (isWriting) await pullChanges();
    await pullChanges();
    expect(pulledIds).toEqual(new Set((await writes).map(({ id }) => id)));
  });

  test('gives everything for a cursor from before a database restore', async () => {
    const todo = await saveTodo();
    expect((await pullTodos('999999999999')).todos).toEqual([todo]);
  });

  test('refuses a malformed cursor', async () => {
    expect(await client.get('/todos?since=yesterday')).toMatchObject({ status: 400 });
  });
});

describe('DELETE /todos/:id', () => {
  test('removes the to-do from the list, even if it is dated slightly ahead', async () => {
    const { id } = await saveTodo({ updatedAt: getTimestamp(MINUTE_MS / 2) });
    await client.delete(`/todos/${id}`);
    expect((await pullTodos()).todos).toEqual([]);
  });

  test('appears among the changes', async () => {
    const { id } = await saveTodo();
    const { cursor } = await pullTodos();
    await client.delete(`/todos/${id}`);
    expect((await pullTodos(cursor)).todos).toMatchObject([{ id, deleted: true }]);
  });

  test('loses against a later edit, with updatedAt in the query or the body', async () => {
    const todo = await saveTodo();
    const updatedAt = getTimestamp(-DAY_MS);
    await client.delete(`/todos/${todo.id}?updatedAt=${updatedAt}`);
    await client.delete(`/todos/${todo.id}`, { updatedAt });
    expect((await pullTodos()).todos).toEqual([todo]);
  });

  test('answers 404 for an unknown id', async () => {
    expect(await client.delete(`/todos/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});

test.each(['PUT', 'DELETE'])("%s answers 404 for another user's to-do", async (method) => {
  const todo = await saveTodo();
  const otherClient = await server.signIn();
  const response = await otherClient.request(method, `/todos/${todo.id}`, {
    ...todo,
    updatedAt: getTimestamp(),
  });
  expect(response.status).toBe(404);
  expect((await pullTodos()).todos).toEqual([todo]);
});

describe('the purge', () => {
  let todo, cursor;

  beforeEach(async () => {
    todo = await saveTodo({ notes: 'Second class' });
    ({ cursor } = await pullTodos());
    await client.delete(`/todos/${todo.id}`);
  });

  async function runPurgeAfter(dayCount: number) {
    server.clock.advance(dayCount * DAY_MS);
    await server.runJob('purge-todos');
    await signIn(client.user.email);
  }

  test('keeps a to-do that was deleted 29 days ago', async () => {
    await runPurgeAfter(29);
    expect((await pullTodos(cursor)).todos).toMatchObject([{ title: todo.title, deleted: true }]);
  });

  test('leaves only the id for a device that was absent', async () => {
    await runPurgeAfter(31);
    expect((await pullTodos(cursor)).todos).toMatchObject([
      { id: todo.id, title: '', notes: null, deleted: true },
    ]);
  });

  test('lets no later write revive the to-do', async () => {
    await runPurgeAfter(31);
    expect(await saveTodo({ ...todo, updatedAt: getTimestamp() })).toMatchObject({ deleted: true });
    expect((await pullTodos()).todos).toEqual([]);
  });
});
