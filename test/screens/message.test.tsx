import { ApiError } from '@letterdone/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { createMemoryServer, renderApp } from '../support/app';
import {
  addConversation,
  pressLabels,
  pressTexts,
  renderInbox,
  waitForServerMessage,
} from '../support/app/mail-steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let server;

beforeEach(() => {
  jest.clearAllMocks();
  server = createMemoryServer();
});

async function openMessage(fields = {}) {
  const message = await renderInbox(server, fields);
  fireEvent.press(screen.getByTestId('message-row'));
  return message;
}

describe('Message', () => {
  const findWebView = () => screen.findByLabelText('Email content');

  test('shows its header before the server answers', async () => {
    server.suspendNextCall('getMessage');
    server.suspendNextCall('getMessageHeader');
    await openMessage();
    expect(screen.getByRole('heading', { name: 'Lease renewal' })).toBeOnTheScreen();
  });

  test('is marked read when it opens', async () => {
    await waitForServerMessage(server, await openMessage({ unread: true }), { unread: false });
  });

  test('is unread after "Mark unread"', async () => {
    const message = await openMessage();
    fireEvent.press(screen.getByLabelText('Mark unread'));
    await waitForServerMessage(server, message, { unread: true });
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
  test('unfolds an older message on a press', async () => {
    addConversation(server);
    await renderApp(server);
    await pressTexts('Thanks', 'Question');
    expect(await screen.findByText('The whole question')).toBeOnTheScreen();
  });

  test("is archived without the user's own reply", async () => {
    const messages = addConversation(server);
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
  test('a Google message gets a new label', async () => {
    server.addAccount({ kind: 'google' });
    const message = await openMessage();
    await pressLabels('More actions');
    await pressTexts('Labels', 'New label');
    fireEvent.changeText(screen.getByPlaceholderText('Name'), ' Tax ');
    await pressTexts('Create');
    await waitForServerMessage(server, message, { folder: 'inbox', labels: ['Tax'] });
    expect(screen.getByText('Tax')).toBeOnTheScreen();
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
