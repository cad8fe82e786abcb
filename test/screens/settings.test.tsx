import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createRecordStore } from '../../store/createRecordStore';
import { createMemoryServer, renderApp } from '../support/app';
import { clearAppMemory } from '../support/app/app-memory';
import { registeredTaskNames, runBackgroundTasks } from '../support/app/background-tasks';
import { openTab, pressButton } from '../support/app/interactions';
import { notificationCentre, pressNotification } from '../support/app/notification-centre';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const unsentItemStore = createRecordStore({ name: 'unsent-items', isUnsent: () => true });
let server;

beforeEach(async () => {
  server = createMemoryServer();
  server.addAccount({ displayName: 'Work' });
  await renderApp(server);
  await openTab('Settings');
});

describe('new-mail alerts', () => {
  async function toggleWorkAlerts() {
    const toggle = await screen.findByRole('switch', { name: 'Work' });
    await act(async () => fireEvent.press(toggle));
  }

  async function enableWorkAlerts() {
    await pressButton(/Notifications/);
    await toggleWorkAlerts();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Work' })).toBeChecked());
  }

  function deliverMessage(subject: string, fields = {}) {
    const time = new Date(Date.now() + 5000).toISOString();
    server.addMessage({ subject, unread: true, receivedAt: time, sortedAt: time, ...fields });
  }

  function listAlertBodies() {
    return [...notificationCentre.delivered.values()].map(({ content }) => content.body);
  }

  test('are only for the accounts that are switched on', async () => {
    const homeAccount = server.addAccount({ address: 'me@home.example', displayName: 'Home' });
    await enableWorkAlerts();
    deliverMessage('For Work');
    deliverMessage('For Home', { accountId: homeAccount.id });
    await act(() => runBackgroundTasks());
    expect(listAlertBodies()).toEqual(['For Work']);
  });

  test('are not repeated by a process that starts for the task alone', async () => {
    await enableWorkAlerts();
    const taskNames = [...registeredTaskNames];
    deliverMessage('First');
    await act(() => runBackgroundTasks());
    screen.unmount();
    await clearAppMemory();
    notificationCentre.delivered.clear();

    deliverMessage('Second');
    await runBackgroundTasks(taskNames);
    expect(listAlertBodies()).toEqual(['Second']);
  });

  test('open their mail when pressed', async () => {
    await enableWorkAlerts();
    deliverMessage('Lease', { text: 'Please sign by Friday.' });
    await act(() => runBackgroundTasks());
    await act(async () => pressNotification([...notificationCentre.delivered.values()][0]));
    expect(await screen.findByText('Please sign by Friday.')).toBeOnTheScreen();
  });

  test('leave no background task once switched off', async () => {
    await enableWorkAlerts();
    await toggleWorkAlerts();
    expect(registeredTaskNames.size).toBe(0);
  });

  test('offer no further prompt after a denial', async () => {
    notificationCentre.promptAnswer = 'denied';
    await pressButton(/Notifications/);
    await toggleWorkAlerts();
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

test('Export my data shares a JSON file', async () => {
  await pressButton(/Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const json = await new File(shareAsync.mock.lastCall[0]).text();
  expect(JSON.parse(json).user).toEqual(server.user);
});

test('Delete my account leaves nothing of the user on the device', async () => {
  await pressButton(/Delete my account/);
  await pressButton('Delete everything');
  await screen.findByText('Email me a sign-in link');
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(server.getCalls('deleteUser')).toHaveLength(1);
  expect(JSON.stringify(entries)).not.toContain(server.user.id);
});

test('Delete my account erases the device when another call gets a 401 first', async () => {
  await act(async () => unsentItemStore.saveRecords([{ id: 'draft' }]));
  const { deleteUser } = server.handlers;
  server.handlers.deleteUser = async (request) => {
    deleteUser(request);
    await server.backend.getUser().catch(() => undefined);
  };
  await pressButton(/Delete my account/);
  await pressButton('Delete everything');
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(server.user.id),
  );
});
