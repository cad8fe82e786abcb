import AsyncStorage from '@react-native-async-storage/async-storage';
import { readCachedText, writeCachedText } from '../../services/device/fileStore';
import { queryClient } from '../../services/api/queryClient';
import { startQueryPersistence } from '../../services/api/queryPersistence';
import { restoreSession, signOut, startSession } from '../../services/account/session';
import { createPreferenceStore } from '../../store/createPreferenceStore';
import { createRecordStore } from '../../store/createRecordStore';
import { readCaches, writeCache } from '../../store/deviceCache';
import { retryUnsavedWrites, useStorageStatusStore } from '../../store/deviceStorage';
import { useSessionStore } from '../../store/session';
import { getUserPrefix } from '../../store/storageKeys';
import { countUnsentWork, reloadStorageKey } from '../../store/userStores';
import { clearAppMemory } from '../support/app/app-memory';
import { createMemoryServer } from '../support/app/backend';

const noteStore = createRecordStore({ name: 'notes', isUnsent: (note) => note.isUnsent });
const deferredStore = createRecordStore({
  name: 'deferred',
  isUnsent: () => false,
  isDeferred: true,
});
const useLayoutStore = createPreferenceStore('layout', { isCompact: false });
const unsentNote = { id: 'unsent', isUnsent: true, text: 'x'.repeat(1000) };
const syncedNote = { id: 'synced', isUnsent: false };
const unlimitedMultiSet = AsyncStorage.multiSet.getMockImplementation();
let server;

beforeEach(async () => {
  server = createMemoryServer();
  await startSession(server.createSession());
});
afterEach(removeStorageQuota);

function setStorageQuota(maxLength) {
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const values = [...new Map([...storedEntries, ...entries]).values()];
    if (values.join('').length > maxLength) throw new Error('database or disk is full');
    await unlimitedMultiSet(entries);
  });
}

function removeStorageQuota() {
  AsyncStorage.multiSet.mockImplementation(unlimitedMultiSet);
}

async function restartProcess() {
  await clearAppMemory();
  await restoreSession();
}

async function receiveUnauthorized() {
  server.revokeSessions();
  await expect(server.backend.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
}

describe('a restart', () => {
  test('keeps the session', async () => {
    await restartProcess();
    expect(await server.backend.getUser()).toEqual(server.user);
  });

  test('keeps saved records and not removed ones', async () => {
    await noteStore.saveRecords([unsentNote, syncedNote]);
    await noteStore.removeRecords([syncedNote.id]);
    await restartProcess();
    expect(noteStore.listRecords()).toEqual([unsentNote]);
  });

  test('keeps preferences', async () => {
    useLayoutStore.setState({ isCompact: true });
    await restartProcess();
    expect(useLayoutStore.getState()).toEqual({ isCompact: true });
  });

  test('skips a corrupt record and loads the others', async () => {
    await noteStore.saveRecords([unsentNote]);
    await AsyncStorage.setItem(`${getUserPrefix(server.user.id)}notes/corrupt`, '{"id":');
    await restartProcess();
    expect(noteStore.listRecords()).toEqual([unsentNote]);
  });
});

describe('a deferred store', () => {
  const items = Array.from({ length: 600 }, (_, index) => ({ id: String(index) }));

  beforeEach(async () => {
    await deferredStore.saveRecords(items);
    await restartProcess();
  });

  test('loads after the session has started', async () => {
    expect(deferredStore.listRecords()).toEqual([]);
    await deferredStore.waitUntilLoaded();
    expect(deferredStore.listRecords()).toEqual(items);
  });

  test('keeps a record that is saved while it loads', async () => {
    deferredStore.saveRecords([{ id: '0', text: 'Edited' }]);
    await deferredStore.waitUntilLoaded();
    expect(deferredStore.getRecord('0').text).toBe('Edited');
  });

  test('is cleared by a 401 that arrives while it loads', async () => {
    await receiveUnauthorized();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('a 401', () => {
  test('ends the session', async () => {
    await receiveUnauthorized();
    expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
  });

  test('keeps only unsent work for the same user', async () => {
    await noteStore.saveRecords([unsentNote, syncedNote]);
    await receiveUnauthorized();
    await startSession(server.createSession());
    expect(noteStore.listRecords()).toEqual([unsentNote]);
  });

  test('keeps an edit that is saved as the session ends', async () => {
    await noteStore.saveRecords([syncedNote]);
    const editedNote = { ...syncedNote, isUnsent: true };
    const unsubscribe = useSessionStore.subscribe(() => noteStore.saveRecords([editedNote]));
    await receiveUnauthorized();
    unsubscribe();
    await startSession(server.createSession());
    expect(noteStore.listRecords()).toEqual([editedNote]);
  });

  test('hides unsent work from another user', async () => {
    await noteStore.saveRecords([unsentNote]);
    await receiveUnauthorized();
    await startSession(server.createSession(server.findOrCreateUser('other@home.example')));
    expect(noteStore.listRecords()).toEqual([]);
  });

  test('clears cached headers and bodies', async () => {
    await writeCache('headers', ['Lease renewal']);
    await writeCachedText('body', 'Please sign');
    await receiveUnauthorized();
    await startSession(server.createSession());
    expect([await readCaches('headers'), await readCachedText('body')]).toEqual([[], null]);
  });

  test('for an earlier token leaves the current session', async () => {
    const resumeCall = server.suspendNextCall('getUser');
    const earlierCall = server.backend.getUser();
    server.revokeSessions();
    const currentSession = server.createSession();
    await startSession(currentSession);
    resumeCall();
    await expect(earlierCall).rejects.toMatchObject({ code: 'unauthorized' });
    expect(useSessionStore.getState().session).toEqual(currentSession);
  });
});

test("a response to one user's call does not reach the next user", async () => {
  const resumeCall = server.suspendNextCall('getUser');
  const earlierCall = server.backend.getUser();
  await startSession(server.createSession(server.findOrCreateUser('other@home.example')));
  resumeCall();
  await expect(earlierCall).rejects.toMatchObject({ code: 'unauthorized' });
});

describe('sign-out', () => {
  test('can count the unsent work first', async () => {
    await noteStore.saveRecords([unsentNote, syncedNote]);
    expect(countUnsentWork()).toBe(1);
  });

  test('empties the storage, also offline', async () => {
    await noteStore.saveRecords([unsentNote]);
    await writeCache('headers', ['Lease renewal']);
    useLayoutStore.setState({ isCompact: true });
    server.isReachable = false;
    await signOut(server.backend);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('everywhere keeps the session unless the server confirms', async () => {
    server.isReachable = false;
    await expect(signOut(server.backend, { everywhere: true })).rejects.toThrow('unreachable');
    expect(useSessionStore.getState().session).not.toBeNull();
  });
});

describe('a full storage', () => {
  test('evicts the cache for a record', async () => {
    await writeCache('headers', 'x'.repeat(1000));
    setStorageQuota(2000);
    expect(await noteStore.saveRecords([unsentNote])).toBe(true);
    expect(await readCaches('headers')).toEqual([]);
  });

  test('evicts synced records for an unsent one', async () => {
    await noteStore.saveRecords([{ ...syncedNote, text: unsentNote.text }]);
    setStorageQuota(2000);
    await noteStore.saveRecords([unsentNote]);
    await noteStore.saveRecords([{ id: 'cursor', isUnsent: false }]);
    await restartProcess();
    expect(noteStore.listRecords()).toEqual([unsentNote]);
  });

  test('stores a small record while a large one does not fit', async () => {
    setStorageQuota(500);
    await noteStore.saveRecords([unsentNote]);
    expect(await noteStore.saveRecords([{ id: 'small', isUnsent: true }])).toBe(true);
  });

  test('reports a record that still does not fit', async () => {
    setStorageQuota(500);
    expect(await noteStore.saveRecords([unsentNote])).toBe(false);
    expect(useStorageStatusStore.getState().hasUnsavedWrites).toBe(true);
  });

  test('stores a refused record once there is room', async () => {
    setStorageQuota(500);
    await noteStore.saveRecords([unsentNote]);
    removeStorageQuota();
    await retryUnsavedWrites();
    expect(await AsyncStorage.getAllKeys()).toContain(
      `${getUserPrefix(server.user.id)}notes/unsent`,
    );
  });
});

describe('another browser tab', () => {
  test('adds its record beside the local ones', async () => {
    await noteStore.saveRecords([unsentNote]);
    const key = `${getUserPrefix(server.user.id)}notes/synced`;
    await AsyncStorage.setItem(key, JSON.stringify(syncedNote));
    await reloadStorageKey(key);
    expect(noteStore.listRecords()).toEqual([unsentNote, syncedNote]);
  });

  test('removes a record', async () => {
    await noteStore.saveRecords([unsentNote]);
    const key = `${getUserPrefix(server.user.id)}notes/unsent`;
    await AsyncStorage.removeItem(key);
    await reloadStorageKey(key);
    expect(noteStore.listRecords()).toEqual([]);
  });
});

test('the key of a cached file is never a path', async () => {
  await writeCachedText('../../escape', 'Please sign');
  expect(await readCachedText('../../escape')).toBe('Please sign');
  await receiveUnauthorized();
  await startSession(server.createSession());
  expect(await readCachedText('../../escape')).toBeNull();
});

describe('query persistence', () => {
  let stopQueryPersistence;
  beforeEach(() => {
    stopQueryPersistence = startQueryPersistence();
  });
  afterEach(() => stopQueryPersistence());

  function fetchQuery(name, data, meta = { persist: true }) {
    return queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
  }

  test('restores only the queries that ask for it', async () => {
    await fetchQuery('accounts', ['Work']);
    await fetchQuery('search', ['Lease renewal'], {});
    await restartProcess();
    expect(queryClient.getQueriesData({})).toEqual([[['accounts'], ['Work']]]);
  });

  test('evicts the oldest query above its size limit', async () => {
    for (const name of ['first', 'second', 'third']) await fetchQuery(name, 'x'.repeat(400_000));
    await restartProcess();
    expect(queryClient.getQueriesData({}).map(([[name]]) => name)).toEqual(['second', 'third']);
  });
});
