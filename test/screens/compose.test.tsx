import { ApiError, MAX_ATTACHMENT_BYTES } from '@letterdone/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { UnreachableError } from '../../services/api/backend';
import { retryOutboxItem } from '../../services/compose/outbox';
import { outboxLoop } from '../../services/compose/outboxLoop';
import { outboxItems } from '../../store/outbox';
import { createMemoryServer, renderApp, restartApp, setAirplaneMode } from '../support/app';
import { clearAppMemory } from '../support/app/app-memory';
import { registeredTaskNames, runBackgroundTasks } from '../support/app/background-tasks';
import { isNetworkConnected } from '../support/app/device';
import { mockIncomingUrls, pressButton, typeText } from '../support/app/interactions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let server;
let account;
let openUrl;

beforeEach(() => {
  server = createMemoryServer();
  account = server.addAccount({ signature: 'Unit 4' });
  openUrl = mockIncomingUrls();
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function uploadFile(
    url,
    { headers },
  ) {
    if (!isNetworkConnected()) throw new Error('The network is unreachable');
    const name = new URL(url).searchParams.get('name');
    const upload = server.addUpload({
      name,
      size: this.size,
      contentType: headers['Content-Type'],
      text: await this.text(),
    });
    return { status: 201, body: JSON.stringify(upload) };
  });
});

afterEach(() => focusManager.setFocused(undefined));

async function writeMessage(recipients = 'ada@a.example') {
  await renderApp(server);
  await pressButton('Compose');
  await typeText('To', recipients);
  await typeText('Subject', 'Signed form');
  await typeText('Message', 'Here it is.');
}

async function attachFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, 'picked-file');
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: file.uri, name: 'Form.pdf', mimeType: 'application/pdf' }],
  });
  await pressButton('Attach files');
  await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());
}

async function skipUndoDelay() {
  await act(async () => {
    for (const { id } of outboxItems.listRecords()) retryOutboxItem(id);
    await outboxLoop.requestRun();
  });
}

async function sendNow() {
  await pressButton('Send');
  await skipUndoDelay();
}

const listDeliveredFiles = () =>
  server.deliveries.flatMap(({ attachmentIds }) =>
    attachmentIds.map((id) => server.uploads.get(id)),
  );

test('swaps the signature when From changes', async () => {
  const home = server.addAccount({
    displayName: 'Home',
    address: 'me@home.example',
    signature: 'Robin',
  });
  await writeMessage();
  await pressButton(/change account/);
  fireEvent.press(screen.getByText('me@home.example'));
  await sendNow();
  expect(server.deliveries).toMatchObject([
    { accountId: home.id, to: ['ada@a.example'], body: 'Here it is.\n\n-- \nRobin' },
  ]);
});

test('keeps the signature field when its text is deleted', async () => {
  server.addAccount({ displayName: 'Home', address: 'me@home.example', signature: 'Robin' });
  await writeMessage();
  await pressButton(/change account/);
  fireEvent.press(screen.getByText('me@home.example'));
  fireEvent.changeText(await screen.findByDisplayValue('Robin'), '');
  expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
});

test('keeps the signature above an edited quotation', async () => {
  server.addMessage({ accountId: account.id });
  await renderApp(server);
  fireEvent.press(await screen.findByTestId('message-row'));
  await pressButton('Reply');
  await typeText('Message', 'Yes.');
  await pressButton(/Quoted text/);
  await pressButton('Edit quote');
  await typeText('Quoted text', '> Friday?');
  await sendNow();
  expect(server.deliveries).toMatchObject([{ body: 'Yes.\n\n-- \nUnit 4\n\n> Friday?' }]);
});

describe('offline, without the body of a message', () => {
  let message;

  beforeEach(async () => {
    message = server.addMessage({ accountId: account.id });
    jest.spyOn(server.backend, 'getMessage').mockRejectedValue(new UnreachableError());
    await renderApp(server);
    const row = await screen.findByTestId('message-row');
    await setAirplaneMode(true);
    fireEvent.press(row);
  });

  test('Reply answers the sender without a quotation', async () => {
    await pressButton('Reply');
    expect(await screen.findByText('Replying without a quote')).toBeOnTheScreen();
    await typeText('Message', 'Yes.');
    await setAirplaneMode(false);
    await sendNow();
    expect(server.deliveries).toMatchObject([
      { to: [message.from], inReplyTo: message.id, body: 'Yes.\n\n-- \nUnit 4' },
    ]);
  });

  test('Reply all opens no draft, because its Cc list is unknown', async () => {
    await pressButton('Reply all');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Subject')).toBeNull();
  });
});

test('completes a recipient from the contacts, ignoring accents', async () => {
  server.contacts.push({ address: 'em@a.example', name: 'Élodie Marchand' });
  await writeMessage('elo');
  await pressButton(/Élodie Marchand/);
  await sendNow();
  expect(server.deliveries).toMatchObject([
    { to: ['em@a.example'], names: { 'em@a.example': 'Élodie Marchand' } },
  ]);
});

test('names a bad address and queues nothing', async () => {
  await writeMessage('ada@example');
  await pressButton('Send');
  expect(screen.getByText("“ada@example” isn't a valid email address.")).toBeVisible();
  expect(outboxItems.listRecords()).toEqual([]);
});

test('refuses a file above 25 MB', async () => {
  await writeMessage();
  await attachFile(new Uint8Array(MAX_ATTACHMENT_BYTES + 1));
  expect(
    await screen.findByText("Form.pdf wasn't attached. A file can be up to 25 MB."),
  ).toBeVisible();
});

test("queues nothing above the provider's size limit", async () => {
  account.maxMessageBytes = 2048;
  await writeMessage();
  await attachFile(new Uint8Array(2000));
  await pressButton('Send');
  expect(screen.getByText(/this account allows 2 KB/)).toBeVisible();
  expect(outboxItems.listRecords()).toEqual([]);
});

test('sends a file that was picked offline, after a restart', async () => {
  await writeMessage();
  await setAirplaneMode(true);
  await attachFile('%PDF');
  await sendNow();
  await restartApp(server);
  await setAirplaneMode(false);
  await waitFor(() =>
    expect(listDeliveredFiles()).toMatchObject([{ name: 'Form.pdf', text: '%PDF' }]),
  );
});

test('the background task sends a queued message while the app is not running', async () => {
  AppState.addEventListener.mockClear();
  await writeMessage();
  await setAirplaneMode(true);
  await pressButton('Send');
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  const taskNames = [...registeredTaskNames];
  screen.unmount();
  await clearAppMemory();

  await setAirplaneMode(false);
  await runBackgroundTasks(taskNames);
  expect(server.deliveries).toHaveLength(1);
});

test('uploads a file again when its upload has expired', async () => {
  await writeMessage();
  await attachFile('%PDF');
  await waitFor(() => expect(server.uploads.size).toBe(1));
  server.uploads.clear();
  await sendNow();
  expect(listDeliveredFiles()).toMatchObject([{ text: '%PDF' }]);
});

test('shows why a message failed, and retries it', async () => {
  server.failNextCall('sendMessage', new ApiError('send_rejected', 'Scripted failure'));
  await writeMessage();
  await sendNow();
  await pressButton('View');
  expect(await screen.findByText('Your mail provider refused this message')).toBeVisible();
  await pressButton('Retry');
  await waitFor(() => expect(server.deliveries).toHaveLength(1));
});

test('reports refused recipients', async () => {
  server.refusedAddresses.push('bo@b.example');
  await writeMessage('ada@a.example, bo@b.example');
  await sendNow();
  await pressButton('View');
  expect(await screen.findByTestId('outbox-card')).toHaveTextContent(/Refused: bo@b\.example/);
});

test('saves a draft that was closed offline once the connection is back', async () => {
  await writeMessage();
  await setAirplaneMode(true);
  await pressButton('Close');
  await setAirplaneMode(false);
  await waitFor(() =>
    expect([...server.drafts.values()]).toMatchObject([{ subject: 'Signed form' }]),
  );
});

test("opens the system's mailto: link", async () => {
  await renderApp(server);
  await screen.findByLabelText('Compose');
  await openUrl('mailto:ada@a.example?subject=50%25%20off%20%26%20more');
  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('50% off & more');
});
