import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { QuotaWindow } from '../../server/src/providers/google/quota-window';
import { buildMessage } from '../support/mail-servers';
import { describeProviderContract } from './contract';
import { getSubjects, openMailbox } from './contract/fixture';
import { createErrorReply, setUpGmail } from './gmail-fixture';

const { createFixture, intercept, requests } = setUpGmail();
const GET_MESSAGE = /^GET \/messages\/\w+$/;

/** Replaces the body of matching replies with the result of `editBody`. */
function editReplies(pattern: RegExp, editBody) {
  intercept(pattern, async (call, execute) => {
    const reply = await execute(call);
    return { ...reply, body: editBody(reply.body) };
  });
}

/** Message `index` arrives at second `getSecond(index)`. */
async function openFilledMailbox(messageCount: number, getSecond = (index) => index, options = {}) {
  const mailbox = await openMailbox(() => createFixture(options));
  const subjects = Array.from({ length: messageCount }, (_, index) => `Message ${index}`);
  for (const [index, subject] of subjects.entries()) {
    const receivedAt = new Date(Date.UTC(2026, 0, 1, 0, 0, getSecond(index)));
    await mailbox.deliver(`Subject: ${subject}\r\n\r\n`, { receivedAt });
  }
  return { ...mailbox, subjects };
}

describe('contract', () => {
  describeProviderContract(createFixture);
});

describe('testConnection', () => {
  it("returns the mailbox's address", async () => {
    const { testConnection, address } = await createFixture();
    expect(await testConnection()).toMatchObject({ address });
  });

  it('refuses a Google account without Gmail', async () => {
    const { testConnection } = await createFixture();
    intercept(/profile/, () => createErrorReply(400, 'failedPrecondition'));
    await expect(testConnection()).rejects.toMatchObject({ code: 'mailbox_unavailable' });
  });
});

describe('errors', () => {
  it.each([
    [403, 'rateLimitExceeded', 'throttled'],
    [403, 'userRateLimitExceeded', 'throttled'],
    [403, 'dailyLimitExceeded', 'throttled'],
    [403, 'domainPolicy', 'unavailable'],
    [403, 'insufficientPermissions', 'needsSignIn'],
    [500, 'backendError', 'unavailable'],
  ])('reports %i %s as %s', async (status, reason, kind) => {
    const { provider } = await openFilledMailbox(0);
    intercept(/labels/, () => createErrorReply(status, reason));
    await expect(provider.listFolders()).rejects.toMatchObject({ kind });
  });

  it("reads the retry time from a 429's message", async () => {
    const { provider } = await openFilledMailbox(0);
    const message = `User-rate limit exceeded.  Retry after ${new Date(Date.now() + 3_600_000).toISOString()}`;
    intercept(/labels/, () => createErrorReply(429, 'rateLimitExceeded', message));
    const error = await provider.listFolders().catch((reason) => reason);
    expect(error.retryAfterMs / 3_600_000).toBeCloseTo(1, 1);
  });

  it('reports a revoked token', async () => {
    const { provider, revokeTokens } = await openFilledMailbox(0);
    revokeTokens();
    await expect(provider.listFolders()).rejects.toMatchObject({ kind: 'needsSignIn' });
  });
});

describe('listing', () => {
  it('reads a bodiless 204 as an empty list', async () => {
    const { listMessages } = await openFilledMailbox(0);
    intercept(/^GET \/messages$/, () => ({ status: 204 }));
    expect(await listMessages()).toEqual([]);
  });

  it('follows the token of an empty page', async () => {
    const { listMessages } = await openFilledMailbox(1);
    intercept(/^GET \/messages$/, (call, execute) => {
      if (!call.query.has('pageToken')) return { status: 200, body: { nextPageToken: 'next' } };
      call.query.delete('pageToken');
      return execute(call);
    });
    expect(await listMessages()).toHaveLength(1);
  });

  it('lists every message when more than a page shares one second', async () => {
    const { listMessages, subjects } = await openFilledMailbox(110, (index) => Math.min(index, 5));
    expect(getSubjects(await listMessages())).toEqual(subjects.toReversed());
  });

  it('continues at the same message after newer mail was deleted', async () => {
    const { provider, control } = await openFilledMailbox(52);
    const { nextPageToken } = await provider.listMessages(null, null);
    control.expungeMessages('INBOX', [50, 51, 52]);
    const { messages } = await provider.listMessages(null, nextPageToken);
    expect(getSubjects(messages)).toEqual(['Message 1', 'Message 0']);
  });

  it('skips a message that is deleted between the list and its fetch', async () => {
    const { listMessages, control } = await openFilledMailbox(2);
    editReplies(/^GET \/messages$/, (body) => {
      control.expungeMessages('INBOX', [1]);
      return body;
    });
    expect(getSubjects(await listMessages())).toEqual(['Message 1']);
  });

  it.each([
    ['archive', 'all', ['Archive read', 'Archive unread']],
    ['TRASH', 'unread', ['Trash unread']],
    ['INBOX', 'attachments', []],
  ])('lists the ids in %s with the filter %s', async (folderProviderId, filter, subjects) => {
    const { provider, control } = await openFilledMailbox(0);
    for (const path of ['INBOX', 'Archive', 'Sent', 'Drafts', 'Trash']) {
      control.addMessage(path, { raw: `Subject: ${path} unread\r\n\r\n` });
      control.addMessage(path, { raw: `Subject: ${path} read\r\n\r\n`, flags: ['\\Seen'] });
    }
    const query = { folderProviderId, filter, before: new Date(Date.now() + 1000) };
    const { providerIds } = await provider.listMessageIds(query, 10);
    expect(getSubjects(await provider.fetchHeaders(providerIds))).toEqual(subjects);
  });

  it('unescapes the snippet', async () => {
    const { deliver, listMessages } = await openFilledMailbox(0);
    await deliver(await buildMessage({ text: `Kit's "R&D" <plan>` }));
    expect(await listMessages()).toMatchObject([{ snippet: `Kit's "R&D" <plan>` }]);
  });

  it.each([
    [undefined, ['archive']],
    [
      ['INBOX', 'CATEGORY_SOCIAL', 'IMPORTANT', 'Label_1'],
      ['INBOX', 'Label_1'],
    ],
    [
      ['Label_1', 'STARRED'],
      ['archive', 'Label_1'],
    ],
    [['SENT', 'Label_1', 'TRASH'], ['TRASH']],
  ])('maps the labels %j to the folders %j', async (labelIds, folderProviderIds) => {
    const { provider } = await openFilledMailbox(1);
    editReplies(GET_MESSAGE, (message) => ({ ...message, labelIds }));
    expect((await provider.listMessages(null, null)).messages).toMatchObject([
      { folderProviderIds },
    ]);
  });
});

describe('quota', () => {
  it('pauses listing at half of the quota, and still serves other calls', async () => {
    const { provider } = await openFilledMailbox(51, undefined, { quotaUnitsPerMinute: 3000 });
    const { messages, nextPageToken, nextPageDelayMs } = await provider.listMessages(null, null);
    expect(nextPageDelayMs).toBeGreaterThan(0);
    await expect(provider.listMessages(null, nextPageToken)).rejects.toMatchObject({
      kind: 'throttled',
    });
    expect(await provider.fetchMessage(messages[0].providerId)).not.toBeNull();
  });

  it('frees units one minute after they were spent', () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => vi.useRealTimers());
    const quota = new QuotaWindow(100);
    quota.record(60);
    vi.advanceTimersByTime(20_000);
    quota.record(30);
    expect([10, 70, 71].map((units) => quota.getDelayMs(units))).toEqual([0, 40_000, 60_000]);
  });

  it('changes many messages in one call', async () => {
    const { provider, listMessages } = await openFilledMailbox(11);
    await provider.setUnread(
      (await listMessages()).map(({ providerId }) => providerId),
      false,
    );
    expect(requests.filter((route) => route.startsWith('POST'))).toEqual([
      'POST /messages/batchModify',
    ]);
    expect((await listMessages()).filter(({ unread }) => unread)).toEqual([]);
  });
});

describe('history', () => {
  it('reports more arrivals than fit one page', async () => {
    const { createMirror, deliver } = await openFilledMailbox(0);
    const mirror = await createMirror();
    for (let index = 0; index < 55; index++) await deliver(`Subject: ${index}\r\n\r\n`);
    expect(await mirror.refresh()).toHaveLength(55);
  });

  it("follows Gmail's own pages", async () => {
    const { createMirror, deliver } = await openFilledMailbox(0);
    const mirror = await createMirror();
    intercept(/history/, (call, execute) => {
      call.query.set('maxResults', '1');
      return execute(call);
    });
    for (let index = 0; index < 3; index++) await deliver(`Subject: ${index}\r\n\r\n`);
    expect(await mirror.refresh()).toHaveLength(3);
  });

  it('fetches the labels that a record omits', async () => {
    const { createMirror, setRead } = await openFilledMailbox(1);
    const mirror = await createMirror();
    await setRead(1, true);
    editReplies(/history/, (body) => {
      delete body.history[0].labelsRemoved[0].message.labelIds;
      return body;
    });
    expect(await mirror.refresh()).toMatchObject([{ unread: false, folderProviderIds: ['INBOX'] }]);
  });
});

describe('labels', () => {
  async function labelMessage() {
    const { provider, listMessages } = await openFilledMailbox(1);
    const ids = (await listMessages()).map(({ providerId }) => providerId);
    const { providerId: labelId } = await provider.createFolder('Receipts', null);
    await provider.setLabel(ids, labelId, true);
    const fetchFolderIds = async () => (await provider.fetchHeaders(ids))[0].folderProviderIds;
    return { provider, ids, labelId, fetchFolderIds };
  }

  it('restores a trashed message to Sent', async () => {
    const { provider, control, listMessages } = await openFilledMailbox(0);
    control.addMessage('Sent', { raw: 'Subject: Sent\r\n\r\n' });
    const [{ providerId }] = await listMessages('SENT');
    await provider.moveMessages([providerId], 'TRASH');
    await provider.moveMessages([providerId], 'SENT');
    expect(await listMessages('SENT')).toMatchObject([{ providerId }]);
  });

  it('removes a label', async () => {
    const { provider, ids, labelId, fetchFolderIds } = await labelMessage();
    await provider.setLabel(ids, labelId, false);
    expect(await fetchFolderIds()).toEqual(['INBOX']);
  });

  it.each(['archive', 'TRASH', 'SPAM'])('keeps a label through %s and back', async (folderId) => {
    const { provider, ids, labelId, fetchFolderIds } = await labelMessage();
    await provider.moveMessages(ids, folderId);
    await provider.moveMessages(ids, 'INBOX');
    expect(await fetchFolderIds()).toEqual(['INBOX', labelId]);
  });
});
