import { ApiError } from '@letterdone/core';
import { AppState } from 'react-native';
import { UnreachableError } from '../../services/api/backend';
import { createDraftEditor } from '../../services/compose/draftEditor';
import { storeDraft } from '../../services/compose/drafts';
import { draftSyncLoop } from '../../services/compose/draftSync';
import { getImmediateDraft, loadMessageDraft } from '../../services/compose/initialDraft';
import { queueDraft, resendOutboxItem, restoreOutboxDraft } from '../../services/compose/outbox';
import { outboxLoop } from '../../services/compose/outboxLoop';
import { cancelScheduledSend, sendCancellationLoop } from '../../services/compose/scheduledSends';
import { expireSession, restoreSession, startSession } from '../../services/account/session';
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

  test.each(['internal_error', 'service_unavailable', 'rate_limited'])(
    'does not give back a message whose repeat gets %s',
    async (errorCode) => {
      server.failNextCall('sendMessage', new UnreachableError('Scripted failure'));
      failNextSend(errorCode);
      const itemId = queueDraft(draft, null);
      await advanceTime(30_000);
      expect(listSendIds()).toHaveLength(2);
      expect(restoreOutboxDraft(itemId)).toBeNull();
    },
  );

  test('reports an unknown outcome when every answer is inconclusive', async () => {
    server.handlers.sendMessage = () =>
      Promise.reject(new ApiError('internal_error', 'Scripted failure'));
    const itemId = queueDraft(draft, null);
    await advanceTime(30 * MINUTE_MS);
    expect(outboxItems.getRecord(itemId)).toMatchObject({
      state: 'failed',
      lastError: 'send_outcome_unknown',
    });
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

describe('a cancelled scheduled send', () => {
  async function scheduleAndCancel(fields, rejected = []) {
    const id = queueDraft({ ...draft, ...fields }, '2099-01-01T08:00:00Z');
    await advanceTime(5000);
    const stopCancellations = sendCancellationLoop.start(server.backend);
    await cancelScheduledSend({ id, rejected });
    stopCancellations();
    return draftRecords.getRecord(id)?.draft;
  }

  test('lists the attachments that its forward keeps', async () => {
    const attachments = ['1', '2'].map((id) => ({
      id,
      name: `${id}.pdf`,
      size: 1,
      contentType: 'application/pdf',
    }));
    const forwardOf = server.addMessage({ attachments }).id;
    expect(await scheduleAndCancel({ forwardOf, omittedAttachmentIds: ['1'] })).toMatchObject({
      attachments: [{ id: '2', origin: 'forward' }],
    });
  });

  test('keeps its reply reminder', async () => {
    expect(await scheduleAndCancel({ remindAt: '2099-01-04' })).toMatchObject({
      remindAt: '2099-01-04',
    });
  });

  test('does not become a draft if it reached some recipients', async () => {
    expect(await scheduleAndCancel({}, ['bo@b.example'])).toBeUndefined();
  });
});

describe('a draft that was saved to the server', () => {
  async function syncDraft(fields) {
    await storeDraft({ ...draft, ...fields });
    const stopSync = draftSyncLoop.start(server.backend);
    await draftSyncLoop.requestRun();
    stopSync();
  }

  async function openDraftText() {
    const request = { draftId: draft.id };
    const accounts = server.listAccounts();
    const initialDraft =
      getImmediateDraft(request, accounts) ??
      (await loadMessageDraft(server.backend, request, accounts));
    return initialDraft.draft.text;
  }

  test("opens with another client's change", async () => {
    await syncDraft({ text: 'Monday' });
    server.drafts.get(draft.id).body = 'Tuesday';
    expect(await openDraftText()).toBe('Tuesday');
  });

  test('opens from the device while the server is unreachable', async () => {
    await syncDraft({ text: 'Monday' });
    server.isReachable = false;
    expect(await openDraftText()).toBe('Monday');
  });

  test('keeps an invalid recipient across a 401', async () => {
    const to = [{ address: 'ada@', name: '' }];
    await syncDraft({ to });
    await expireSession(getSessionToken());
    await startSession(server.createSession());
    expect(draftRecords.getRecord(draft.id).draft.to).toEqual(to);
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
