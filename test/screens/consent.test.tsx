import { ApiError } from '@letterdone/core';
import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createMemoryServer, renderApp, restartApp } from '../support/app';
import { mockIncomingUrls, pressButton, typeText } from '../support/app/interactions';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `letterdone://${path}` }));
// expo-auth-session has its own copy of expo-crypto, whose default mock returns no values.
jest.mock(require.resolve('expo-crypto', { paths: [require.resolve('expo-auth-session')] }), () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

const ADDRESS = 'ada@gmail.example';
const openUrl = mockIncomingUrls();
let server;

beforeEach(() => {
  server = createMemoryServer();
});

/** The address that the most recently opened consent page returns to. */
function createReturnUrl(parameters) {
  const [authorizationUrl, returnUrl] = openAuthSessionAsync.mock.lastCall;
  const state = new URL(authorizationUrl).searchParams.get('state');
  return `${returnUrl}?${new URLSearchParams({ state, ...parameters })}`;
}

function answerNextConsent(parameters) {
  openAuthSessionAsync.mockImplementationOnce(async () => ({
    type: 'success',
    url: createReturnUrl(parameters),
  }));
}

async function dismissGoogleSignIn() {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
  await renderApp(server, { session: null });
  await pressButton('Continue with Google');
  await screen.findByText('Sign-in cancelled');
}

describe('provider sign-in', () => {
  test('starts a session', async () => {
    answerNextConsent({ code: ADDRESS });
    await renderApp(server, { session: null });
    await pressButton('Continue with Google');
    expect(await screen.findByText(`Signed in as ${ADDRESS}`)).toBeOnTheScreen();
  });

  test('completes when the response arrives after a reported dismissal', async () => {
    await dismissGoogleSignIn();
    await openUrl(createReturnUrl({ code: ADDRESS }));
    expect(await screen.findByText(`Signed in as ${ADDRESS}`)).toBeOnTheScreen();
  });

  test('completes when the response starts a new process', async () => {
    await dismissGoogleSignIn();
    const initialUrl = jest.spyOn(Linking, 'getInitialURL');
    initialUrl.mockResolvedValue(createReturnUrl({ code: ADDRESS }));
    await restartApp(server);
    initialUrl.mockResolvedValue(null);
    expect(await screen.findByText(`Signed in as ${ADDRESS}`)).toBeOnTheScreen();
  });

  test('redeems no response that has a foreign state', async () => {
    await dismissGoogleSignIn();
    await openUrl(createReturnUrl({ code: ADDRESS, state: 'foreign' }));
    expect(await screen.findByText('Sign-in took too long')).toBeOnTheScreen();
    expect(server.getCalls('signInWithProvider')).toEqual([]);
  });
});

describe('Add Account', () => {
  test('omits a provider that the flags hide', async () => {
    server.flags.providers.google = false;
    await renderApp(server);
    await screen.findByText('Microsoft mail');
    expect(screen.queryByText('Google mail')).toBeNull();
  });

  test('redeems a response once when it is delivered twice', async () => {
    answerNextConsent({ code: ADDRESS });
    const resumeCall = server.suspendNextCall('linkAccount');
    await renderApp(server);
    await pressButton(/Google mail/);
    await screen.findByText('Connecting…');
    await openUrl(createReturnUrl({ code: ADDRESS }));
    resumeCall();
    expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
    expect(server.getCalls('linkAccount')).toHaveLength(1);
  });

  test.each([
    ['cancelled', 'Sign-in cancelled'],
    ['admin_approval_required', 'Your administrator needs to approve Letterdone'],
    ['failed', "Couldn't sign in"],
  ])('explains the consent error %s', async (error, expectedText) => {
    answerNextConsent({ error });
    await renderApp(server);
    await pressButton(/Microsoft mail/);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('explains unticked scopes and links on the next try', async () => {
    answerNextConsent({ code: ADDRESS });
    server.failNextCall('linkAccount', new ApiError('scopes_missing', 'No mail scope'));
    await renderApp(server);
    await pressButton(/Google mail/);
    await screen.findByText('Letterdone needs access to your mail');
    answerNextConsent({ code: ADDRESS });
    await pressButton('Try again');
    expect(await screen.findByText('Inbox zero')).toBeOnTheScreen();
  });

  test("reports a provider that the server refuses in the user's region", async () => {
    server.failNextCall('startMailboxConsent', new ApiError('region_unsupported', 'Hidden'));
    await renderApp(server);
    await pressButton(/Google mail/);
    expect(await screen.findByText('Provider not supported in your region')).toBeOnTheScreen();
  });
});

describe('the re-authentication banner', () => {
  const BANNER_TITLE = 'Work needs you to sign in again';

  async function startSignIn(kind: string) {
    server.addAccount({ kind, address: ADDRESS, displayName: 'Work', status: 'needsReauth' });
    await renderApp(server);
    await screen.findByText(BANNER_TITLE);
    await pressButton('Sign in');
  }

  test('disappears after a new IMAP password', async () => {
    await startSignIn('imap');
    await typeText('Password or app password', 'new secret');
    await pressButton('Connect');
    await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
  });

  test('disappears after a new consent', async () => {
    answerNextConsent({ code: ADDRESS });
    await startSignIn('google');
    await screen.findByText(`${ADDRESS} is connected`);
    await screen.findByText('Inbox zero');
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('leads to a refusal when the consent is for another mailbox', async () => {
    answerNextConsent({ code: 'other@gmail.example' });
    await startSignIn('google');
    expect(await screen.findByText("That's a different mailbox")).toBeOnTheScreen();
  });
});
