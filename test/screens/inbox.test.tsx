import { ApiError } from '@letterdone/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { RefreshControl } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { mailActionLoop } from '../../services/mail/mailActionQueue';
import { mailStatusLoop } from '../../services/mail/mailStatus';
import { createMemoryServer, renderApp, restartApp, setAirplaneMode } from '../support/app';
import {
  addConversation,
  pressLabels,
  pressTexts,
  renderInbox,
  waitForServerMessage,
} from '../support/app/mail-steps';

jest.mock('expo-haptics');

let server;

beforeEach(() => {
  jest.clearAllMocks();
  server = createMemoryServer();
});

async function swipeRow(translationX) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

function runRowAction(actionName) {
  fireEvent(screen.getByTestId('message-row'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function pollStatus() {
  return act(() => mailStatusLoop.requestRun());
}

describe('Inbox', () => {
  test('a row shows the sender, subject, snippet, account and unread state', async () => {
    await renderInbox(server, { unread: true });
    const row = within(screen.getByTestId('message-row'));
    for (const text of [
      'Harbour Properties',
      'Lease renewal',
      'Your lease comes up for renewal',
      'Work',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
    expect(row.getByLabelText('Unread')).toBeOnTheScreen();
  });

  test('an empty inbox is not "Inbox zero" during the first sync', async () => {
    server.addAccount({ syncing: true });
    await renderApp(server);
    expect(await screen.findByText('Getting your mail')).toBeOnTheScreen();
    expect(screen.queryByText('Inbox zero')).toBeNull();
  });

  test("an account chip hides the other accounts' mail", async () => {
    server.addMessage({ subject: 'For work' });
    server.addMessage({
      subject: 'For home',
      accountId: server.addAccount({ displayName: 'Home' }).id,
    });
    await renderApp(server);
    await screen.findByText('For work');
    fireEvent.press(screen.getByRole('radio', { name: 'Home' }));
    expect(await screen.findByText('For home')).toBeOnTheScreen();
    expect(screen.queryByText('For work')).toBeNull();
  });

  test("the folder sheet opens an account's own folder", async () => {
    server.addMessage({ subject: 'Paid', folder: server.addFolder({ name: 'Receipts' }).id });
    await renderApp(server);
    fireEvent.press(await screen.findByLabelText('Inbox, switch folder'));
    fireEvent.press(await screen.findByText('Receipts'));
    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  test('a pull shows the mail that the sync finds', async () => {
    await renderInbox(server);
    server.handlers.syncAccounts = () => {
      server.addMessage({ subject: 'Just in' });
      return { done: true };
    };
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('Just in')).toBeOnTheScreen();
  });

  test('a swipe to the right archives, with one haptic tick', async () => {
    const message = await renderInbox(server);
    await swipeRow(150);
    await waitForServerMessage(server, message, { folder: 'archive' });
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('a swipe to the left opens Make to-do', async () => {
    await renderInbox(server);
    await swipeRow(-150);
    expect(await screen.findByDisplayValue('Lease renewal')).toBeOnTheScreen();
  });

  test('a swipe archives the message that a recycled row now shows', async () => {
    server.addMessage({ subject: 'For work' });
    const accountId = server.addAccount({ displayName: 'Home' }).id;
    const message = server.addMessage({ subject: 'For home', accountId });
    await renderApp(server);
    fireEvent.press(await screen.findByRole('radio', { name: 'Work' }));
    await screen.findByText('For work');
    fireEvent.press(screen.getByRole('radio', { name: 'Home' }));
    await screen.findByText('For home');
    await swipeRow(150);
    await waitForServerMessage(server, message, { folder: 'archive' });
  });

  test("a change of an account's sync time does not render its rows", async () => {
    await renderInbox(server);
    const { onAccessibilityAction } = screen.getByTestId('message-row').props;
    const { accounts } = await server.backend.listAccounts();
    server.handlers.listAccounts = () => ({
      accounts: accounts.map((account) => ({
        ...account,
        syncing: true,
        lastSyncAt: new Date().toISOString(),
      })),
    });
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await screen.findByText('Getting your mail…');
    // Each render of a row creates this handler anew.
    expect(screen.getByTestId('message-row').props.onAccessibilityAction).toBe(
      onAccessibilityAction,
    );
  });

  test('a refetch does not bring back a row whose archiving is pending', async () => {
    await renderInbox(server);
    server.suspendNextCall('applyMessageAction');
    runRowAction('archive');
    server.addMessage({ subject: 'Just in' });
    await pollStatus();
    await screen.findByText('Just in');
    expect(screen.queryByText('Lease renewal')).toBeNull();
  });

  test('offline actions survive a restart and replay in order', async () => {
    await renderInbox(server);
    await setAirplaneMode(true);
    runRowAction('archive');
    fireEvent.press(await screen.findByText('Undo'));
    await restartApp(server);
    await screen.findByText('Offline');
    await setAirplaneMode(false);
    await waitFor(() =>
      expect(server.getCalls('applyMessageAction').map(({ body }) => body.action)).toEqual([
        'archive',
        'move',
      ]),
    );
  });

  test('an action that the server refuses is reported and reverted', async () => {
    await renderInbox(server);
    server.failNextCall('applyMessageAction', new ApiError('provider_refused', 'Refused'));
    runRowAction('archive');
    expect(await screen.findByText("Couldn't update 1 email")).toBeOnTheScreen();
    expect(await screen.findByText('Lease renewal')).toBeOnTheScreen();
  });

  test('an action that always fails with a 500 is given up and reported', async () => {
    await renderInbox(server);
    server.handlers.applyMessageAction = () =>
      Promise.reject(new ApiError('internal_error', 'Bug'));
    runRowAction('archive');
    for (let attempt = 0; attempt < 9; attempt++) await act(() => mailActionLoop.requestRun());
    expect(await screen.findByText("Couldn't update 1 email")).toBeOnTheScreen();
  });

  test('an action that the provider refuses later is reported', async () => {
    const { accountId, date } = await renderInbox(server);
    server.failedActions.push({
      id: randomUUID(),
      accountId,
      action: 'archive',
      messageCount: 2,
      failedAt: date,
    });
    await pollStatus();
    expect(await screen.findByText("Couldn't update 2 emails")).toBeOnTheScreen();
  });
});

describe('a conversation', () => {
  test('is one row with a count', async () => {
    addConversation(server);
    await renderApp(server);
    expect(
      within(await screen.findByTestId('message-row')).getByLabelText('3 messages'),
    ).toBeOnTheScreen();
  });

  test('is one row a message with grouping off', async () => {
    addConversation(server);
    await renderApp(server);
    await pressLabels('Settings', 'Group by conversation', 'Inbox');
    await waitFor(() => expect(screen.getAllByTestId('message-row')).toHaveLength(2));
  });
});

describe('organizing', () => {
  test('a long press selects several rows for one action', async () => {
    const messages = ['One', 'Two', 'Three'].map((subject) => server.addMessage({ subject }));
    await renderApp(server);
    fireEvent(await screen.findByText('One'), 'longPress');
    await pressTexts('Three');
    await pressLabels('Delete');
    await waitFor(() =>
      expect(messages.map(({ id }) => server.getMessage(id).folder)).toEqual([
        'trash',
        'inbox',
        'trash',
      ]),
    );
  });

  test('the unread filter hides read mail before the server answers', async () => {
    server.addMessage({ subject: 'Seen' });
    server.addMessage({ subject: 'New', unread: true });
    await renderApp(server);
    await screen.findByText('Seen');
    server.suspendNextCall('listMessages');
    await pressLabels('Filter');
    fireEvent.press(screen.getByRole('switch', { name: 'Unread' }));
    expect(within(await screen.findByTestId('message-row')).getByText('New')).toBeOnTheScreen();
  });
});
