import { ApiError, MAX_ACCOUNT_COUNT } from '@letterdone/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRecordStore } from '../../store/createRecordStore';
import * as dates from '../../utils/dates';
import { createMemoryServer, renderApp, restartApp } from '../support/app';
import { mockIncomingUrls, openTab, pressButton, typeText } from '../support/app/interactions';

const EMAIL = 'ada@mail.example';
const unsentItemStore = createRecordStore({ name: 'unsent-items', isUnsent: () => true });
const openUrl = mockIncomingUrls();
let server;

beforeEach(() => {
  server = createMemoryServer();
  server.flags.providers = { google: false, microsoft: false, imap: true };
});

async function requestCode(email = EMAIL) {
  await renderApp(server, { session: null });
  await typeText('Email address', email);
  await pressButton('Email me a sign-in link');
}

async function openSignInLink(email: string) {
  await server.backend.requestEmailLink({ body: { email } });
  const parameters = new URLSearchParams({ email, code: server.getSignInCode(email) });
  await openUrl(`letterdone://sign-in?${parameters}`);
}

describe('Welcome', () => {
  test('a typed code leads a new user to Add Account', async () => {
    await requestCode(' Ada@Mail.example ');
    await typeText('Six-digit code', server.getSignInCode(EMAIL));
    expect(await screen.findByText('Add Account')).toBeOnTheScreen();
  });

  test('an incomplete address is refused without a call', async () => {
    await requestCode('ada');
    expect(screen.getByText(/Enter a full address/)).toBeOnTheScreen();
    expect(server.getCalls('requestEmailLink')).toEqual([]);
  });

  test('a wrong code is explained beside the field', async () => {
    await requestCode();
    await typeText('Six-digit code', '000000');
    expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  });

  test('a new code can be requested', async () => {
    await requestCode();
    await pressButton('Send a new code');
    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(server.getCalls('requestEmailLink')).toHaveLength(2);
  });

  test('a rate limit says how long to wait', async () => {
    server.failNextCall(
      'requestEmailLink',
      new ApiError('rate_limited', 'Too many', { retryAfterSeconds: 610 }),
    );
    await requestCode();
    expect(await screen.findByText('Try again in 11 minutes.')).toBeOnTheScreen();
  });

  test('an unreachable server is reported', async () => {
    server.isReachable = false;
    await requestCode();
    expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
  });
});

describe('a sign-in link', () => {
  test('that this device did not request needs a confirmation', async () => {
    await renderApp(server, { session: null });
    await openSignInLink(EMAIL);
    await screen.findByText('Is this you?');
    expect(server.getCalls('verifyEmailLink')).toEqual([]);
    await pressButton(`Continue as ${EMAIL}`);
    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('that this device requested signs in at once', async () => {
    await requestCode();
    await restartApp(server);
    await openSignInLink(EMAIL);
    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test('for another user stays unused when the switch is declined', async () => {
    await renderApp(server);
    await openSignInLink(EMAIL);
    await pressButton('Stay signed in');
    expect(await screen.findByText(`Signed in as ${server.user.email}`)).toBeOnTheScreen();
    expect(server.getCalls('verifyEmailLink')).toEqual([]);
  });

  test('for another user replaces the session when the switch is confirmed', async () => {
    await renderApp(server);
    await openSignInLink(EMAIL);
    await pressButton('Sign out and switch');
    expect(await screen.findByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  });

  test("replaces the same user's revoked token", async () => {
    await renderApp(server);
    await screen.findByText('Add Account');
    server.revokeSessions();
    server.addAccount({ address: 'new@work.example' });
    await openSignInLink(server.user.email);
    await openTab('Settings');
    expect(await screen.findByText('new@work.example')).toBeOnTheScreen();
  });
});

describe('Add Account', () => {
  async function fillLogin() {
    await typeText('Email address', ' Ada@iCloud.com ');
    await typeText('Password or app password', 'secret');
  }

  test('says when the provider needs an app password', async () => {
    await renderApp(server);
    await fillLogin();
    expect(screen.getByText('iCloud needs an app password')).toBeOnTheScreen();
  });

  test("links with the provider's servers and opens the Inbox", async () => {
    await renderApp(server);
    await openTab('Settings');
    await pressButton('Add account');
    await fillLogin();
    await pressButton('Connect');
    expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
    expect(server.listAccounts()).toMatchObject([
      { address: 'ada@icloud.com', imapHost: 'imap.mail.me.com', smtpPort: 587, tls: true },
    ]);
  });

  test('refuses an invalid port without a call', async () => {
    await renderApp(server);
    await fillLogin();
    await typeText('IMAP port', '70000');
    await pressButton('Connect');
    expect(screen.getByText('Use 1 to 65535.')).toBeOnTheScreen();
    expect(server.getCalls('linkAccount')).toEqual([]);
  });

  test('asks before Back discards typed text', async () => {
    await renderApp(server);
    await openTab('Settings');
    await pressButton('Add account');
    await fillLogin();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('removes an account after a confirmation', async () => {
    server.addAccount({ address: 'me@work.example' });
    await renderApp(server);
    await openTab('Settings');
    await pressButton(/me@work.example/);
    await pressButton('Remove account');
    await pressButton('Remove');
    expect(await screen.findByText('Add account')).toBeOnTheScreen();
    expect(screen.queryByText('me@work.example')).toBeNull();
    expect(server.listAccounts()).toEqual([]);
  });

  test("saves an account's name, colour and signature", async () => {
    const account = server.addAccount({ address: 'me@work.example' });
    await renderApp(server);
    await openTab('Settings');
    await pressButton(/me@work.example/);
    await typeText('Account name', ' Studio ');
    await typeText('Signature', 'Ada\nHarbour Yard');
    fireEvent.press(screen.getByLabelText('Green'));
    await pressButton('Save');
    await screen.findByText('Account saved');
    expect(account).toMatchObject({
      displayName: 'Studio',
      colour: '#34d399',
      signature: 'Ada\nHarbour Yard',
    });
  });

  test('offers no Add account at the limit', async () => {
    for (let index = 0; index < MAX_ACCOUNT_COUNT; index++) {
      server.addAccount({ address: `user${index}@work.example` });
    }
    await renderApp(server);
    await openTab('Settings');
    expect(await screen.findByText(/the most accounts allowed/)).toBeOnTheScreen();
    expect(screen.queryByText('Add account')).toBeNull();
  });

  test('warns of unsent work before a sign-out', async () => {
    await renderApp(server);
    await act(async () => unsentItemStore.saveRecords([{ id: 'first' }, { id: 'second' }]));
    await openTab('Settings');
    await pressButton(/Sign out/);
    expect(await screen.findByText("2 changes haven't been sent yet")).toBeOnTheScreen();
  });

  test('a sign-out outlasts a restart', async () => {
    await renderApp(server);
    await openTab('Settings');
    await pressButton(/Sign out/);
    await pressButton('Sign out');
    await screen.findByText('Email me a sign-in link');
    await restartApp(server);
    expect(await screen.findByText('Email me a sign-in link')).toBeOnTheScreen();
  });
});

test('a screen that throws while rendering offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatDateTime = jest.spyOn(dates, 'formatDateTime').mockImplementation(() => {
    throw new RangeError('Invalid time value');
  });
  server.addAccount({ address: 'me@work.example' });
  await renderApp(server);
  await openTab('Settings');
  await pressButton(/me@work.example/);
  await screen.findByText("This screen couldn't be shown");
  await pressButton('Back');
  expect(await screen.findByText('Add account')).toBeOnTheScreen();
  formatDateTime.mockRestore();
  consoleError.mockRestore();
});
