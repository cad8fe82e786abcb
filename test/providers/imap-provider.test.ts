import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { packUids, unpackUids } from '../../server/src/providers/imap/cursors';
import { toSequenceSets } from '../../server/src/providers/imap/message-ids';
import { buildMessage, startImapkit } from '../support/mail-servers';
import { getSubjects, openMailbox } from './contract/fixture';
import { createImapFixture, LOGIN_COMMANDS } from './imap-fixture';

const LARGE_FILE = randomBytes(900 * 1024);
const LARGE_ATTACHMENTS = [{ filename: 'large.pdf', content: LARGE_FILE }];

async function startMailbox(serverOptions = {}) {
  const server = await startImapkit(serverOptions);
  onTestFinished(() => server.stop());
  const { imapkit } = server;
  const otherClient = await server.createMailbox();
  const mailbox = await openMailbox(async () => createImapFixture(otherClient));

  async function deliverMessage(message = {}) {
    await otherClient.append('INBOX', message);
    return (await mailbox.listMessages())[0].providerId;
  }

  function deliverNumberedMessages(messageCount: number) {
    const subjects = Array.from({ length: messageCount }, (_, index) => `Message ${index}`);
    const account = imapkit.control.account(otherClient.address);
    for (const subject of subjects)
      account.addMessage('INBOX', { raw: `Subject: ${subject}\r\n\r\n` });
    return subjects;
  }

  async function recordCommands(operation: () => Promise<unknown>) {
    const commands = [];
    imapkit.on('command', ({ command }) => commands.push(command));
    await operation();
    return commands;
  }

  const countSessions = () => imapkit.control.sessions().length;
  const helpers = { deliverMessage, deliverNumberedMessages, recordCommands, countSessions };
  return { ...mailbox, ...helpers, imapkit, otherClient };
}

describe('connections', () => {
  it('uses two connections however many calls are in flight', async () => {
    const { provider, otherClient, countSessions } = await startMailbox();
    await otherClient.disconnectClients();
    const calls = Array.from({ length: 5 }, () => provider.listFolders());
    await Promise.all([provider.watchInbox(vi.fn()), ...calls]);
    expect(countSessions()).toBe(2);
  });

  it('ends both connections on close', async () => {
    const { provider, countSessions } = await startMailbox();
    await provider.watchInbox(vi.fn());
    await provider.close();
    await expect.poll(countSessions).toBe(0);
  });

  it('rejects a call in flight on close', async () => {
    const { provider, imapkit } = await startMailbox();
    const rule = imapkit.script.add({ on: 'command', command: 'LIST', drop: true });
    const result = provider.listFolders();
    await expect.poll(() => rule.hits).toBe(1);
    await provider.close();
    await expect(result).rejects.toMatchObject({ kind: 'unavailable' });
  });

  it('repeats a call whose connection is reset', async () => {
    const { provider, imapkit, folders } = await startMailbox();
    imapkit.script.add({ on: 'command', command: 'LIST', times: 1, close: 'reset' });
    expect(await provider.listFolders()).toEqual(folders);
  });

  it('reconnects when opening a message stalls', async () => {
    const { provider, imapkit, deliverMessage } = await startMailbox();
    const providerId = await deliverMessage({ text: 'After the stall' });
    imapkit.script.add({ on: 'command', command: 'UID FETCH', times: 1, drop: true });
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const result = provider.fetchMessage(providerId);
    await once(imapkit, 'script');
    vi.advanceTimersByTime(10_000);
    expect(String((await result).source)).toContain('After the stall');
  });

  it('keeps watching after the server drops the connection', async () => {
    const { provider, otherClient } = await startMailbox();
    const onChange = vi.fn();
    await provider.watchInbox(onChange);
    await otherClient.disconnectClients();
    await expect.poll(() => onChange).toHaveBeenCalledTimes(1);
    await otherClient.append('INBOX');
    await expect.poll(() => onChange).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['NO [AUTHENTICATIONFAILED] Invalid credentials', 'needsSignIn'],
    ['NO Login failed', 'needsSignIn'],
    ['NO [UNAVAILABLE] Temporary failure', 'unavailable'],
    ['NO [LIMIT] Later', 'throttled'],
    ['NO [ALERT] Too many simultaneous connections', 'throttled'],
  ])('reports the login answer "%s" as %s', async (answer, kind) => {
    const { provider, otherClient, imapkit } = await startMailbox();
    imapkit.script.add({ on: 'command', command: LOGIN_COMMANDS, send: `$TAG ${answer}\r\n` });
    await otherClient.disconnectClients();
    await expect(provider.listFolders()).rejects.toMatchObject({ kind });
  });
});

describe.each([
  ['with CONDSTORE', []],
  ['without CONDSTORE', ['CONDSTORE', 'QRESYNC']],
])('sync %s', (_name, hiddenExtensions) => {
  it('pages through a large folder newest first', async () => {
    const { deliverNumberedMessages, listMessages } = await startMailbox({ hiddenExtensions });
    const subjects = deliverNumberedMessages(1100);
    expect(getSubjects(await listMessages())).toEqual(subjects.toReversed());
  });

  it('reports more arrivals than fit one page', async () => {
    const { deliverNumberedMessages, createMirror } = await startMailbox({ hiddenExtensions });
    const mirror = await createMirror();
    const subjects = deliverNumberedMessages(260);
    expect(getSubjects(await mirror.refresh()).sort()).toEqual(subjects.sort());
  });

  it('reports the removal of a moved message that it never listed', async () => {
    const mailbox = await startMailbox({ hiddenExtensions });
    const mirror = await mailbox.createMirror('Trash');
    const oldId = await mailbox.deliverMessage();
    const newIds = await mailbox.provider.moveMessages([oldId], 'Trash');
    await mailbox.otherClient.expunge('Trash', 1);
    const { changes } = await mirror.listChanges();
    expect(changes).toEqual([{ type: 'removed', providerId: newIds.get(oldId) }]);
  });

  it('mirrors the messages without \\Deleted through any sequence of changes', async () => {
    const { imapkit, otherClient, createMirror } = await startMailbox({ hiddenExtensions });
    const account = imapkit.control.account(otherClient.address);
    const mirror = await createMirror();
    const step = fc.record({
      action: fc.constantFrom('add', 'setFlags', 'expunge'),
      index: fc.nat(),
      flags: fc.subarray(['\\Seen', '\\Deleted']),
    });

    const property = fc.asyncProperty(fc.array(step, { maxLength: 5 }), async (steps) => {
      for (const { action, index, flags } of steps) {
        const messages = account.listMessages('INBOX');
        const uid = messages[index % messages.length]?.uid;
        if (action === 'add' || !uid) account.addMessage('INBOX', { raw: 'A: b\r\n\r\n', flags });
        else if (action === 'setFlags') account.setFlags('INBOX', [uid], flags);
        else account.expungeMessages('INBOX', [uid]);
      }
      const expected = account
        .listMessages('INBOX')
        .filter(({ flags }) => !flags.includes('\\Deleted'))
        .map(({ uid, flags }) => [`1:${uid}:INBOX`, !flags.includes('\\Seen')]);
      const actual = (await mirror.refresh()).map(({ providerId, unread }) => [providerId, unread]);
      expect(new Map(actual)).toEqual(new Map(expected));
    });
    await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  });
});

describe('a server that refuses FETCH', () => {
  const REFUSAL = { on: 'command', command: 'UID FETCH', send: '$TAG NO [SERVERBUG] Failed\r\n' };

  it.each([
    ['body', /FETCH (\d:)?3 .*BODYSTRUCTURE/, 'Message 2'],
    ['header', /FETCH (\d:)?3 .*HEADER/, ''],
  ])('still lists a message whose %s is damaged', async (_name, match, subject) => {
    const { imapkit, deliverNumberedMessages, listMessages } = await startMailbox();
    deliverNumberedMessages(3);
    imapkit.script.add({ ...REFUSAL, match });
    expect(getSubjects(await listMessages())).toEqual([subject, 'Message 1', 'Message 0']);
  });

  it('is unavailable when it refuses every message', async () => {
    const { imapkit, deliverNumberedMessages, listMessages } = await startMailbox();
    deliverNumberedMessages(3);
    imapkit.script.add(REFUSAL);
    await expect(listMessages()).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('moves', () => {
  it.each([[[]], [['MOVE']], [['MOVE', 'UIDPLUS']]])(
    "keeps another client's \\Deleted message when %j is hidden",
    async (hiddenExtensions) => {
      const { provider, otherClient, deliverMessage } = await startMailbox({ hiddenExtensions });
      await otherClient.append('INBOX', { subject: 'flagged' }, { flags: ['\\Deleted'] });
      await provider.moveMessages([await deliverMessage({ subject: 'moved' })], 'Archive');
      await provider.close();
      expect((await otherClient.list('INBOX'))[0].subject).toBe('flagged');
      expect(await otherClient.list('Archive')).toMatchObject([{ subject: 'moved', flags: [] }]);
    },
  );

  it('leaves one copy when the connection drops between COPY and STORE', async () => {
    const { provider, imapkit, otherClient, deliverMessage } = await startMailbox({
      hiddenExtensions: ['MOVE'],
    });
    const providerId = await deliverMessage();
    imapkit.script.add({ on: 'command', command: 'UID STORE', times: 1, close: true });
    const newIds = await provider.moveMessages([providerId], 'Archive');
    expect(await otherClient.list('Archive')).toHaveLength(1);
    expect(await otherClient.list('INBOX')).toEqual([]);
    expect(await provider.fetchMessage(newIds.get(providerId))).not.toBeNull();
  });

  it('copies a message although the target has another with its Message-ID', async () => {
    const { provider, otherClient, deliverMessage } = await startMailbox({
      hiddenExtensions: ['MOVE'],
    });
    const fields = { messageId: '<shared@sender.example>', date: new Date() };
    await otherClient.append('Archive', { ...fields, subject: 'A' });
    await provider.moveMessages([await deliverMessage({ ...fields, subject: 'B' })], 'Archive');
    expect(await otherClient.list('Archive')).toMatchObject([{ subject: 'A' }, { subject: 'B' }]);
  });

  it('moves nothing by an id from before a UIDVALIDITY reset', async () => {
    const { provider, otherClient, deliverMessage } = await startMailbox();
    const providerId = await deliverMessage();
    await otherClient.resetUidValidity();
    expect(await provider.moveMessages([providerId], 'Trash')).toEqual(new Map());
    expect(await otherClient.list('Trash')).toEqual([]);
  });

  it('reports a temporary refusal as unavailable', async () => {
    const { provider, imapkit, deliverMessage } = await startMailbox();
    imapkit.script.add({ on: 'command', command: 'UID MOVE', send: '$TAG NO [INUSE] Locked\r\n' });
    const move = provider.moveMessages([await deliverMessage()], 'Trash');
    await expect(move).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('search', () => {
  it('does not delay opening a message', async () => {
    const { provider, imapkit, deliverMessage } = await startMailbox();
    const providerId = await deliverMessage();
    const rule = imapkit.script.add({ on: 'command', command: 'UID SEARCH', drop: true });
    provider.search({ text: 'ferry' }, 10).catch(() => undefined);
    await expect.poll(() => rule.hits).toBe(1);
    expect(await provider.fetchMessage(providerId)).not.toBeNull();
  });

  it('finds the newest of many hits where it has the lowest UID', async () => {
    const { provider, imapkit, otherClient, deliverMessage } = await startMailbox();
    const providerId = await deliverMessage();
    const oldMessage = { raw: 'Subject: Old\r\n\r\n', internaldate: new Date('2020-01-01') };
    const account = imapkit.control.account(otherClient.address);
    for (let index = 0; index < 300; index++) account.addMessage('INBOX', oldMessage);
    expect(await provider.search({ text: '' }, 1)).toMatchObject({
      providerIds: [providerId],
      hasMore: true,
    });
  });
});

describe('Gmail', () => {
  it('shows a message in the archive once another client removes it from the inbox', async () => {
    const mailbox = await startMailbox({ profile: 'gmail' });
    await mailbox.otherClient.append('INBOX', { subject: 'in the inbox' });
    const uid = await mailbox.otherClient.append('INBOX', { subject: 'archived' });
    const archiveMirror = await mailbox.createMirror(mailbox.getFolderId('archive'));
    await mailbox.otherClient.expunge('INBOX', uid);
    expect(getSubjects(await archiveMirror.refresh())).toEqual(['archived']);
  });
});

describe('an image with a Content-ID', () => {
  it.each([
    [{ text: 'A photo' }, true],
    [{ html: '<img src="cid:photo">' }, false],
  ])('beside %j sets hasAttachments to %s', async (body, hasAttachments) => {
    const { deliverMessage, listMessages } = await startMailbox();
    await deliverMessage({
      ...body,
      attachments: [{ filename: 'a.png', content: 'a', cid: 'photo' }],
    });
    expect(await listMessages()).toMatchObject([{ hasAttachments }]);
  });
});

describe('round trips on a warm connection', () => {
  it('checks an unchanged folder with one command', async () => {
    const { deliverMessage, createMirror, recordCommands } = await startMailbox();
    await deliverMessage();
    expect(await recordCommands((await createMirror()).listChanges)).toEqual(['EXAMINE']);
  });

  it.each([
    ['a small message', {}],
    ['a large one', { text: 'Text', html: '<p>Text</p>', attachments: LARGE_ATTACHMENTS }],
  ])('opens %s with one command', async (_name, fields) => {
    const { provider, deliverMessage, recordCommands } = await startMailbox();
    const providerId = await deliverMessage(fields);
    expect(await recordCommands(() => provider.fetchMessage(providerId))).toEqual(['UID FETCH']);
  });
});

describe('large messages', () => {
  it.each([[[]], [LARGE_ATTACHMENTS]])('returns all of a long text (%#)', async (attachments) => {
    const { provider, deliverMessage } = await startMailbox();
    const text = 'A line of text\n'.repeat(20_000);
    const { source } = await provider.fetchMessage(await deliverMessage({ text, attachments }));
    expect((await simpleParser(source, { skipTextToHtml: true })).text).toHaveLength(text.length);
  });

  it('detaches an attachment that is the whole body', async () => {
    const { provider, deliverMessage } = await startMailbox();
    const fields = { text: undefined, attachments: LARGE_ATTACHMENTS };
    const providerId = await deliverMessage(await buildMessage(fields));
    const { source, detachedAttachments } = await provider.fetchMessage(providerId);
    const { content } = await provider.openAttachment(providerId, detachedAttachments[0].id);
    expect(await simpleParser(source)).toMatchObject({ subject: 'Test message', attachments: [] });
    expect((await buffer(content)).equals(LARGE_FILE)).toBe(true);
  });

  it('serves other folders while a download is not being read', async () => {
    const { provider, deliverMessage, listMessages } = await startMailbox();
    const providerId = await deliverMessage({ attachments: LARGE_ATTACHMENTS });
    const { content } = await provider.openAttachment(providerId, '2');
    expect(await listMessages('Sent')).toEqual([]);
    expect((await buffer(content)).equals(LARGE_FILE)).toBe(true);
  });

  it('fails a download whose message disappears, instead of truncating it', async () => {
    const { provider, imapkit, deliverMessage } = await startMailbox();
    const providerId = await deliverMessage({ attachments: LARGE_ATTACHMENTS });
    imapkit.script.add({ on: 'command', match: /<[1-9]\d*\./, send: '$TAG OK No messages\r\n' });
    const { content } = await provider.openAttachment(providerId, '2');
    await expect(buffer(content)).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('UID sets', () => {
  const uid = fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 2 ** 32 - 1 }));
  const uidList = fc.uniqueArray(uid, { maxLength: 700, size: 'max' });
  const sortUids = (uids) => uids.toSorted((first, second) => first - second);

  function expandRange(range: string): number[] {
    const [first, last = first] = range.split(':').map(Number);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  }

  it('survive packing', () => {
    const property = fc.property(uidList, (uids) => {
      expect(unpackUids(packUids(uids))).toEqual(sortUids(uids));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('are named exactly by their sequence sets', () => {
    const property = fc.property(uidList, (uids) => {
      const ranges = toSequenceSets(uids).flatMap((sequenceSet) => sequenceSet.split(','));
      expect(ranges.flatMap(expandRange)).toEqual(sortUids(uids));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
