import { ApiError, getNextUpdatedAt } from '@letterdone/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildTodoInput } from '../../dev/support/todo-input';
import { UnreachableError } from '../../services/api/backend';
import { syncTodos } from '../../services/todos/todoSync';
import { startTestServer } from '../support/test-server';

const DAY_MS = 24 * 60 * 60_000;
const DEVICE_COUNT = 3;
let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { ROLE: 'api' } });
});
afterAll(() => server.stop());

function createMemoryStore() {
  const records = new Map();
  return {
    getRecord: (id) => records.get(id),
    listRecords: () => [...records.values()],
    async saveRecords(items) {
      for (const item of items) records.set(item.id, item);
      return true;
    },
    async removeRecords(ids) {
      for (const id of ids) records.delete(id);
    },
  };
}

/** Runs the app's sync against the real server. `session.client` is replaced after an absence. */
function createDevice(session) {
  const todoStore = createMemoryStore();
  const cursorStore = createMemoryStore();
  let clockErrorMs = 0;
  const getTime = () => server.clock.now().getTime() + clockErrorMs;

  function editTodo(todoIndex, changes) {
    const todos = todoStore.listRecords().filter((todo) => !todo.deleted);
    if (todos.length === 0) return undefined;
    const todo = todos[todoIndex % todos.length];
    const updatedAt = getNextUpdatedAt(todo.updatedAt, getTime());
    todoStore.saveRecords([{ ...todo, ...changes, updatedAt, isUnsent: true }]);
    return todo.id;
  }

  function createTodo(title = 'Buy stamps') {
    const createdAt = new Date(getTime()).toISOString();
    const todo = { ...buildTodoInput({ title }, createdAt), id: randomUUID(), isUnsent: true };
    todoStore.saveRecords([todo]);
    return todo.id;
  }

  /** `onResponse(callIndex)` runs after the server has handled a call, before the device sees it. */
  function sync(onResponse = (_callIndex) => undefined) {
    let callCount = 0;
    async function callServer(method, path, requestBody?) {
      const { body } = await session.client.request(method, path, requestBody);
      onResponse(callCount++);
      if (body.error) throw new ApiError(body.error.code, body.error.message);
      return body;
    }
    const backend = {
      saveTodo: ({ params, body }) => callServer('PUT', `/todos/${params.id}`, body),
      listTodos: ({ query }) => callServer('GET', `/todos?since=${query.since ?? ''}`),
    };
    return syncTodos({ backend, todoStore, cursorStore, signal: new AbortController().signal });
  }

  return {
    createTodo,
    editTodo,
    sync,
    listTodos: todoStore.listRecords,
    setClockError: (errorMs) => (clockErrorMs = errorMs),
  };
}

async function createScenario() {
  const session = { client: await server.signIn() };
  const devices = Array.from({ length: DEVICE_COUNT }, () => createDevice(session));
  return { session, devices, neverDeletedIds: new Set(), purgedIds: new Set() };
}

const STEPS = {
  create: (scenario, device) => scenario.neverDeletedIds.add(device.createTodo()),
  edit: (_scenario, device, index) => device.editTodo(index, { title: randomUUID() }),
  delete: (scenario, device, index) =>
    scenario.neverDeletedIds.delete(device.editTodo(index, { deleted: true })),
  sync: (_scenario, device) => device.sync(),
  syncAll: (scenario) => syncAllDevices(scenario),
  loseResponse: (_scenario, device, index) =>
    device
      .sync((callIndex) => {
        if (callIndex === index) throw new UnreachableError();
      })
      .catch((error) => expect(error).toBeInstanceOf(UnreachableError)),
  editDuringSync: (_scenario, device, index) =>
    device.sync((callIndex) => callIndex === 0 && device.editTodo(index, { title: randomUUID() })),
  setClock: (_scenario, device, index) => device.setClockError((index - 1) * 365 * DAY_MS),
  async pass31Days({ session, purgedIds }) {
    const { todos } = (await session.client.get('/todos?since=0')).body;
    for (const todo of todos) if (todo.deleted) purgedIds.add(todo.id);
    server.clock.advance(31 * DAY_MS);
    await server.runJob('purge-todos');
    session.client = await server.signIn(session.client.user.email);
  },
};

/** The first round delivers each device's changes, and the second distributes them. */
async function syncAllDevices({ devices }) {
  for (const device of [...devices, ...devices]) await device.sync();
}

function indexById(todos) {
  return new Map(todos.map(({ userId, ...todo }) => [todo.id, todo]));
}

test('three devices converge, lose no new to-do and revive no purged one', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.nat(DEVICE_COUNT - 1),
    fc.nat(2),
  );
  const editAfterPurge = [
    ['create', 0, 0],
    ['syncAll', 0, 0],
    ['delete', 0, 0],
    ['sync', 0, 0],
    ['pass31Days', 0, 0],
    ['edit', 1, 0],
  ];

  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const scenario = await createScenario();
      for (const [name, deviceIndex, index] of steps)
        await STEPS[name](scenario, scenario.devices[deviceIndex], index);
      await syncAllDevices(scenario);

      const serverTodos = indexById((await scenario.session.client.get('/todos')).body.todos);
      for (const device of scenario.devices)
        expect(indexById(device.listTodos())).toEqual(serverTodos);
      expect([...scenario.neverDeletedIds].filter((id) => !serverTodos.has(id))).toEqual([]);
      expect([...scenario.purgedIds].filter((id) => serverTodos.has(id))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 25, examples: [[editAfterPurge]] });
});

test('an edit during its own upload is not lost', async () => {
  const {
    devices: [device],
  } = await createScenario();
  device.createTodo();
  await device.sync((callIndex) => callIndex === 0 && device.editTodo(0, { title: 'Edited' }));
  await device.sync();
  expect(device.listTodos()).toMatchObject([{ title: 'Edited' }]);
});

test('a clock that is a year ahead does not block a later edit', async () => {
  const scenario = await createScenario();
  const [skewedDevice, otherDevice] = scenario.devices;
  skewedDevice.setClockError(365 * DAY_MS);
  skewedDevice.createTodo();
  await syncAllDevices(scenario);
  otherDevice.editTodo(0, { title: 'Edited' });
  await syncAllDevices(scenario);
  expect(skewedDevice.listTodos()).toMatchObject([{ title: 'Edited' }]);
});

test('a refused to-do blocks no other', async () => {
  const scenario = await createScenario();
  const [device, otherDevice] = scenario.devices;
  device.createTodo('');
  device.createTodo('Valid');
  await syncAllDevices(scenario);
  expect(otherDevice.listTodos()).toMatchObject([{ title: 'Valid' }]);
});
