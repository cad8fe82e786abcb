import { ApiError } from '@letterdone/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Linking, RefreshControl } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { mailActionLoop } from '../../services/mail/mailActionQueue';
import { mailStatusLoop } from '../../services/mail/mailStatus';
import { createMemoryServer, renderApp, restartApp, setAirplaneMode } from '../support/app';

jest.mock('expo-haptics');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let server;

beforeEach(() => {
  jest.clearAllMocks();
  server = createMemoryServer();
});

async function renderInbox(fields = {}) {
  const message = server.addMessage(fields);
  await renderApp(server);
  await screen.findByTestId('message-row');
  return message;
}

async function openMessage(fields = {}) {
  const message = await renderInbox(fields);
  fireEvent.press(screen.getByTestId('message-row'));
  return message;
}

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

async function pressTexts(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

async function pressLabels(...labels) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
}

function pollStatus() {
  return act(() => mailStatusLoop.requestRun());
}

function waitForServerMessage({ id }, expectedFields) {
  return waitFor(() => expect(server.getMessage(id)).toMatchObject(expectedFields));
}

describe('Inbox', () => {
  test('a row shows the sender, subject, snippet, account and unread state', async () => {
    await renderInbox({ unread: true });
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
    await renderInbox();
    server.handlers.syncAccounts = () => {
      server.addMessage({ subject: 'Just in' });
      return { done: true };
    };
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText('Just in')).toBeOnTheScreen();
  });

  test('a swipe to the right archives, with one haptic tick', async () => {
    const message = await renderInbox();
    await swipeRow(150);
    await waitForServerMessage(message, { folder: 'archive' });
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('a swipe to the left opens Make to-do', async () => {
    await renderInbox();
    await swipeRow(-150);
    expect(await screen.findByDisplayValue('Lease renewal')).toBeOnTheScreen();
  });

  test('a refetch does not bring back a row whose archiving is pending', async () => {
    await renderInbox();
    server.suspendNextCall('applyMessageAction');
    runRowAction('archive');
    server.addMessage({ subject: 'Just in' });
    await pollStatus();
    await screen.findByText('Just in');
    expect(screen.queryByText('Lease renewal')).toBeNull();
  });

  test('offline actions survive a restart and replay in order', async () => {
    await renderInbox();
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
    await renderInbox();
    server.failNextCall('applyMessageAction', new ApiError('provider_refused', 'Refused'));
    runRowAction('archive');
    expect(await screen.findByText("Couldn't update 1 email")).toBeOnTheScreen();
    expect(await screen.findByText('Lease renewal')).toBeOnTheScreen();
  });

  test('an action that always fails with a 500 is given up and reported', async () => {
    await renderInbox();
    server.handlers.applyMessageAction = () =>
      Promise.reject(new ApiError('internal_error', 'Bug'));
    runRowAction('archive');
    for (let attempt = 0; attempt < 9; attempt++) await act(() => mailActionLoop.requestRun());
    expect(await screen.findByText("Couldn't update 1 email")).toBeOnTheScreen();
  });

  test('an action that the provider refuses later is reported', async () => {
    const { accountId, date } = await renderInbox();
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

describe('Message', () => {
  const findWebView = () => screen.findByLabelText('Email content');

  test('shows its header before the server answers', async () => {
    server.suspendNextCall('getMessage');
    server.suspendNextCall('getMessageHeader');
    await openMessage();
    expect(screen.getByRole('heading', { name: 'Lease renewal' })).toBeOnTheScreen();
  });

  test('is marked read when it opens', async () => {
    await waitForServerMessage(await openMessage({ unread: true }), { unread: false });
  });

  test('is unread after "Mark unread"', async () => {
    const message = await openMessage();
    fireEvent.press(screen.getByLabelText('Mark unread'));
    await waitForServerMessage(message, { unread: true });
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  test('is "no longer available" after a 404', async () => {
    server.failNextCall('getMessage', new ApiError('not_found', 'Gone'));
    await openMessage();
    expect(await screen.findByText('Email no longer available')).toBeOnTheScreen();
  });

  test('can be loaded again after a 502', async () => {
    server.failNextCall('getMessage', new ApiError('provider_unavailable', 'Timeout'));
    await openMessage({ text: 'Hello' });
    fireEvent.press(await screen.findByText('Try again'));
    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  test('shows HTML with scripts off and remote images forbidden', async () => {
    await openMessage({ html: '<p>Hello</p>' });
    const { props } = await findWebView();
    expect(props.javaScriptEnabled).toBe(false);
    expect(props.source.html).toContain(
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:;",
    );
  });

  test('sizes the frame to the content, whatever the zoom', async () => {
    await openMessage({ html: '<p>Hello</p>' });
    fireEvent(await findWebView(), 'scroll', {
      nativeEvent: {
        contentSize: { width: 700, height: 1800 },
        layoutMeasurement: { width: 350, height: 200 },
      },
    });
    expect(screen.getByTestId('mail-frame')).toHaveStyle({ height: 900 });
  });

  test.each([
    ['https://harbour.example/', [['https://harbour.example/']]],
    ['letterdone://sign-in', []],
  ])('does not navigate the frame to %s', async (url, expectedCalls) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openMessage({ html: '<p>Hello</p>' });
    expect((await findWebView()).props.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(Linking.openURL.mock.calls).toEqual(expectedCalls);
  });

  describe('attachment', () => {
    const attachments = [{ id: '2', name: '../Form.pdf', size: 3, contentType: 'application/pdf' }];

    test('is shared under a name that is not a path', async () => {
      jest
        .spyOn(File, 'downloadFileAsync')
        .mockImplementation(async (_url, file) => file.write('PDF'));
      await openMessage({ attachments });
      fireEvent.press(await screen.findByText('../Form.pdf'));
      await waitFor(() => expect(shareAsync).toHaveBeenCalled());
      const sharedFile = new File(shareAsync.mock.calls[0][0]);
      expect([sharedFile.name, await sharedFile.text()]).toEqual(['_Form.pdf', 'PDF']);
    });

    test('is downloaded again after an interrupted download', async () => {
      jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
        file.write('P');
        throw new Error('Connection reset');
      });
      await openMessage({ attachments });
      fireEvent.press(await screen.findByText('../Form.pdf'));
      await screen.findByText('Server unreachable');
      fireEvent.press(screen.getByText('../Form.pdf'));
      await waitFor(() => expect(File.downloadFileAsync).toHaveBeenCalledTimes(2));
      expect(shareAsync).not.toHaveBeenCalled();
    });
  });
});

describe('a conversation', () => {
  function addConversation() {
    const threadId = randomUUID();
    return [
      { snippet: 'Question', text: 'The whole question' },
      { snippet: 'My answer', folder: 'sent' },
      { snippet: 'Thanks' },
    ].map((fields) => server.addMessage({ threadId, ...fields }));
  }

  test('is one row with a count', async () => {
    addConversation();
    await renderApp(server);
    expect(
      within(await screen.findByTestId('message-row')).getByLabelText('3 messages'),
    ).toBeOnTheScreen();
  });

  test('is one row a message with grouping off', async () => {
    addConversation();
    await renderApp(server);
    await pressLabels('Settings', 'Group by conversation', 'Inbox');
    await waitFor(() => expect(screen.getAllByTestId('message-row')).toHaveLength(2));
  });

  test('unfolds an older message on a press', async () => {
    addConversation();
    await renderApp(server);
    await pressTexts('Thanks', 'Question');
    expect(await screen.findByText('The whole question')).toBeOnTheScreen();
  });

  test("is archived without the user's own reply", async () => {
    const messages = addConversation();
    await renderApp(server);
    await pressTexts('Thanks');
    await screen.findByText('My answer');
    await pressLabels('Archive');
    await waitFor(() =>
      expect(messages.map(({ id }) => server.getMessage(id).folder)).toEqual([
        'archive',
        'sent',
        'archive',
      ]),
    );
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

  test('a Google message gets a new label', async () => {
    server.addAccount({ kind: 'google' });
    const message = await openMessage();
    await pressLabels('More actions');
    await pressTexts('Labels', 'New label');
    fireEvent.changeText(screen.getByPlaceholderText('Name'), ' Tax ');
    await pressTexts('Create');
    await waitForServerMessage(message, { folder: 'inbox', labels: ['Tax'] });
  });

  test('features that the flags forbid are not offered', async () => {
    server.flags.accountFeatures.imap.snooze = false;
    await openMessage();
    await pressLabels('More actions');
    await screen.findByText('Move to');
    expect(screen.queryByText(/^(Snooze|Labels)$/)).toBeNull();
  });

  test("Unsubscribe opens the sender's page after a confirmation", async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openMessage({ unsubscribe: { url: 'https://harbour.example/leave', mailto: null } });
    await pressTexts('Unsubscribe');
    fireEvent.press(
      within(screen.getByLabelText('Unsubscribe from Harbour Properties?')).getByText(
        'Unsubscribe',
      ),
    );
    expect(Linking.openURL.mock.calls).toEqual([['https://harbour.example/leave']]);
  });
});

describe('Search', () => {
  async function searchFor(text) {
    await pressLabels('Search');
    fireEvent.changeText(screen.getByLabelText('Search mail'), text);
    fireEvent(screen.getByLabelText('Search mail'), 'submitEditing');
  }

  test("shows the index's matches before the providers answer", async () => {
    server.addMessage({ subject: 'Old invoice', folder: 'archive' });
    await renderInbox();
    const { searchMessages } = server.handlers;
    server.handlers.searchMessages = (request) =>
      request.query.scope === 'index' ? searchMessages(request) : new Promise(() => {});
    await searchFor('invoice');
    expect(await screen.findByText('Old invoice')).toBeOnTheScreen();
  });

  test.each([
    ['failedAccounts', "Couldn't search Work"],
    ['truncatedAccounts', 'Some results from Work are missing'],
  ])('names the %s', async (field, expectedText) => {
    server.searchProblems[field].push((await renderInbox()).accountId);
    await searchFor('lease');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offline finds cached headers and says so', async () => {
    await renderInbox({ subject: 'Café order' });
    await setAirplaneMode(true);
    await searchFor('cafe');
    expect(
      await screen.findByText('Searching only the mail saved on this device.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Café order')).toBeOnTheScreen();
  });
});
