import { ApiError } from '@letterdone/core';
import { AppState } from 'react-native';
import { UnreachableError } from '../../services/backend';
import { createDraftEditor } from '../../services/draftEditor';
import { queueDraft, resendOutboxItem, restoreOutboxDraft } from '../../services/outbox';
import { outboxLoop } from '../../services/outboxLoop';
import { expireSession, restoreSession, startSession } from '../../services/session';
import { draftRecords } from '../../store/drafts';
import { outboxItems } from '../../store/outbox';
import { getSessionToken } from '../../store/session';
import { createDraft } from '../../utils/drafts';
import { clearAppMemory } from '../support/app/app-memory';
import { createMemoryServer } from '../support/app/backend';

const MINUTE_MS = 60_000;

let server;
let draft;
let stopLoop;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  draft = createDraft(server.addAccount(), { to: [{ address: 'ada@a.example', name: '' }] });
  await startSession(server.createSession());
  stopLoop = outboxLoop.start(server.backend);
});

afterEach(() => {
  stopLoop();
  jest.useRealTimers();
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listSendIds = () => server.getCalls('sendMessage').map(({ body }) => body.id);
const failNextSend = (code) =>
  server.failNextCall('sendMessage', new ApiError(code, 'Scripted failure'));
const enterBackground = () => AppState.addEventListener.mock.lastCall[1]('background');

async function restartProcess() {
  stopLoop();
  await clearAppMemory();
  await restoreSession();
  stopLoop = outboxLoop.start(server.backend);
  await advanceTime(0);
}

describe('the Outbox', () => {
  test('sends after the 5 s for Undo', async () => {
    queueDraft(draft, null);
    await advanceTime(4999);
    expect(server.deliveries).toHaveLength(0);
    await advanceTime(1);
    expect(server.deliveries).toHaveLength(1);
  });

  test('sends at once when the app enters the background', async () => {
    queueDraft(draft, null);
    enterBackground();
    await advanceTime(0);
    expect(server.deliveries).toHaveLength(1);
  });

  test('retries after 1, 5 and 15 minutes, then fails', async () => {
    const attemptTimes = [];
    server.handlers.sendMessage = () => {
      attemptTimes.push(Date.now());
      throw new ApiError('provider_unavailable', 'Scripted failure');
    };
    const itemId = queueDraft(draft, null);
    await advanceTime(120 * MINUTE_MS);
    expect(attemptTimes.map((time) => (time - attemptTimes[0]) / MINUTE_MS)).toEqual([0, 1, 6, 21]);
    expect(outboxItems.getRecord(itemId)).toMatchObject({
      state: 'failed',
      lastError: 'provider_unavailable',
    });
  });

  test('uses up no attempt while offline', async () => {
    server.isReachable = false;
    const itemId = queueDraft(draft, null);
    await advanceTime(30 * MINUTE_MS);
    expect(outboxItems.getRecord(itemId)).toMatchObject({ state: 'queued', attempts: 0 });
  });

  test('uses up no attempt while the account needs a sign-in', async () => {
    failNextSend('needs_reauth');
    const itemId = queueDraft(draft, null);
    await advanceTime(5000);
    expect(outboxItems.getRecord(itemId)).toMatchObject({
      state: 'queued',
      attempts: 0,
      lastError: 'needs_reauth',
    });
  });

  test('repeats the same id after a restart during the request', async () => {
    server.suspendNextCall('sendMessage');
    const itemId = queueDraft(draft, null);
    await advanceTime(5000);
    await restartProcess();
    expect(listSendIds()).toEqual([itemId, itemId]);
  });

  test('does not give back a message whose answer was lost', async () => {
    server.failNextCall('sendMessage', new UnreachableError('Scripted failure'));
    const itemId = queueDraft(draft, null);
    await advanceTime(5000);
    expect(restoreOutboxDraft(itemId)).toBeNull();
  });

  test('repeats the call while the server is still sending', async () => {
    jest.spyOn(server.handlers, 'sendMessage').mockReturnValueOnce({ state: 'sending' });
    const itemId = queueDraft(draft, null);
    await advanceTime(10_000);
    expect(outboxItems.getRecord(itemId)).toMatchObject({ state: 'sent', attempts: 0 });
  });

  test('sends a message with an unknown outcome again only on request, under a new id', async () => {
    failNextSend('send_outcome_unknown');
    const itemId = queueDraft(draft, null);
    await advanceTime(30 * MINUTE_MS);
    resendOutboxItem(itemId);
    await advanceTime(0);
    expect(listSendIds()).toEqual([itemId, expect.not.stringMatching(itemId)]);
  });
});

describe('autosave', () => {
  let stopAutosave;
  const getStoredText = () => draftRecords.getRecord(draft.id)?.draft.text;

  beforeEach(() => {
    const editor = createDraftEditor(draft);
    stopAutosave = editor.startAutosave();
    editor.updateDraft({ text: 'Half a sentence' });
  });
  afterEach(() => stopAutosave());

  test('saves within 5 s', async () => {
    await advanceTime(5000);
    expect(getStoredText()).toBe('Half a sentence');
  });

  test('saves when the app enters the background', () => {
    enterBackground();
    expect(getStoredText()).toBe('Half a sentence');
  });

  test('keeps the latest text across a 401', async () => {
    await expireSession(getSessionToken());
    await startSession(server.createSession());
    expect(getStoredText()).toBe('Half a sentence');
  });

  test("saves nothing into the next user's storage", async () => {
    const session = server.createSession();
    await startSession({ ...session, user: { ...session.user, id: 'other-user' } });
    stopAutosave();
    await advanceTime(0);
    expect(getStoredText()).toBeUndefined();
  });
});
