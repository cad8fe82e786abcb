import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkMailbox, listMessages, postAction, syncMail } from '../support/mail-account';
import { buildMessage, isDovecotAvailable, startDovecot } from '../support/mail-servers';
import { startTestServer } from '../support/test-server';

const PATH_BY_ROLE = { inbox: 'INBOX', archive: 'Archive', trash: 'Trash' };

describe.skipIf(!isDovecotAvailable()).concurrent('message ids on Dovecot', () => {
  let server;
  let dovecot;
  let minimalDovecot;

  beforeAll(async () => {
    [server, dovecot, minimalDovecot] = await Promise.all([
      startTestServer(),
      startDovecot(),
      startDovecot({ hiddenExtensions: ['MOVE', 'UIDPLUS', 'CONDSTORE', 'QRESYNC', 'IDLE'] }),
    ]);
  });
  afterAll(async () => {
    await server.stop();
    await Promise.all([dovecot.stop(), minimalDovecot.stop()]);
  });

  const listIds = async (client, folder: string) =>
    (await listMessages(client, { folder })).map((message) => message.id);
  const getFolderId = async (client, name: string) =>
    (await client.get('/folders')).body.folders.find((folder) => folder.name === name).id;
  const getHeader = (client, id: string) => client.get(`/messages/${id}/header`);

  /** Links a mailbox that has one message, in `path`. */
  async function createAccount(path = 'INBOX') {
    const [client, mailbox] = await Promise.all([server.signIn(), dovecot.createMailbox()]);
    if (path !== 'INBOX') await mailbox.createFolder(path);
    const uid = await mailbox.append(path);
    await linkMailbox(client, mailbox);
    const [id] = await listIds(client, await getFolderId(client, path));
    return { client, mailbox, uid, id };
  }

  test('new mail is listed without a sync request', async ({ expect }) => {
    const { client, mailbox } = await createAccount();
    await mailbox.append('INBOX');
    await expect.poll(() => listMessages(client)).toHaveLength(2);
  });

  test('survives a move to a folder that is checked later', async () => {
    const { client, mailbox, uid, id } = await createAccount();
    await mailbox.move('INBOX', uid, 'Trash');
    await syncMail(client);
    expect(await listIds(client, 'trash')).toEqual([id]);
    expect(await listIds(client, 'inbox')).toEqual([]);
  });

  test('survives a move to a folder that is checked earlier', async ({ expect }) => {
    const { client, mailbox, uid, id } = await createAccount('Projects');
    await mailbox.move('Projects', uid, 'INBOX');
    await expect.poll(() => listIds(client, 'inbox')).toHaveLength(1);
    expect(await listIds(client, 'inbox')).toEqual([id]);
  });

  test('survives a move whose copy is synced before the original is deleted', async () => {
    const { client, mailbox, uid, id } = await createAccount();
    await mailbox.copy('INBOX', uid, 'Archive');
    await syncMail(client);
    await mailbox.expunge('INBOX', uid);
    await syncMail(client);
    expect(await listIds(client, 'archive')).toEqual([id]);
  });

  test('survives a folder rename', async () => {
    const { client, mailbox, id } = await createAccount('Projects');
    await mailbox.renameFolder('Projects', 'Clients');
    await syncMail(client);
    expect(await listIds(client, await getFolderId(client, 'Clients'))).toEqual([id]);
  });

  test('survives a UIDVALIDITY reset, which drops only deleted mail', async () => {
    const { client, mailbox, id } = await createAccount('Projects');
    const uid = await mailbox.append('Projects');
    await syncMail(client);
    await mailbox.expunge('Projects', uid);
    await mailbox.resetUidValidity('Projects');
    await syncMail(client);
    expect(await listIds(client, await getFolderId(client, 'Projects'))).toEqual([id]);
  });

  test('is not found after an expunge', async () => {
    const { client, mailbox, uid, id } = await createAccount();
    await mailbox.expunge('INBOX', uid);
    await syncMail(client);
    expect((await getHeader(client, id)).status).toBe(404);
  });

  test('returns when the \\Deleted flag is removed', async () => {
    const { client, mailbox, uid, id } = await createAccount();
    await mailbox.addFlags('INBOX', uid, ['\\Deleted']);
    await syncMail(client);
    expect(await listIds(client, 'inbox')).toEqual([]);
    await mailbox.removeFlags('INBOX', uid, ['\\Deleted']);
    await syncMail(client);
    expect(await listIds(client, 'inbox')).toEqual([id]);
  });

  test('a true duplicate keeps its own id when the other is deleted', async () => {
    const [client, mailbox] = await Promise.all([server.signIn(), dovecot.createMailbox()]);
    const uid = await mailbox.append('INBOX');
    await mailbox.copy('INBOX', uid, 'Archive');
    await linkMailbox(client, mailbox);
    const archivedIds = await listIds(client, 'archive');
    await mailbox.expunge('INBOX', uid);
    await syncMail(client);
    expect(await listIds(client, 'archive')).toEqual([archivedIds[0]]);
  });

  test('identical messages in one folder move separately', async () => {
    const [client, mailbox] = await Promise.all([server.signIn(), dovecot.createMailbox()]);
    const source = await buildMessage();
    const [olderUid] = await mailbox.appendMany('INBOX', [source, source], { date: new Date() });
    await linkMailbox(client, mailbox);
    const [newerId, olderId] = await listIds(client, 'inbox');
    await mailbox.move('INBOX', olderUid, 'Archive');
    await syncMail(client);
    expect(await listIds(client, 'inbox')).toEqual([newerId]);
    expect(await listIds(client, 'archive')).toEqual([olderId]);
  });

  const subjects = ['a', 'b', 'c'];
  const stepArbitrary = fc.record({
    actor: fc.constantFrom('app', 'otherClient'),
    subject: fc.constantFrom(...subjects),
    change: fc.constantFrom('read', 'unread', ...Object.keys(PATH_BY_ROLE)),
  });

  /** Without MOVE and UIDPLUS, a move leaves the original flagged for another client to expunge. */
  const listUndeleted = async (mailbox, path: string) =>
    (await mailbox.list(path)).filter(({ flags }) => !flags.includes('\\Deleted'));

  async function applyAsOtherClient(mailbox, { subject, folder }, change: string) {
    const path = PATH_BY_ROLE[folder];
    const { uid } = (await listUndeleted(mailbox, path)).find(
      (message) => message.subject === subject,
    );
    if (change === 'read') return mailbox.addFlags(path, uid, ['\\Seen']);
    if (change === 'unread') return mailbox.removeFlags(path, uid, ['\\Seen']);
    return mailbox.move(path, uid, PATH_BY_ROLE[change]);
  }

  async function checkConvergence(mailServer, steps) {
    const [client, mailbox] = await Promise.all([server.signIn(), mailServer.createMailbox()]);
    const messageId = '<shared@sender.example>';
    await mailbox.appendMany(
      'INBOX',
      subjects.map((subject) => ({ subject, messageId })),
    );
    await linkMailbox(client, mailbox);
    const expected = await listMessages(client);
    const subjectsWithActions = new Set();

    for (const { actor, subject, change } of steps) {
      const message = expected.find((header) => header.subject === subject);
      const isMove = change in PATH_BY_ROLE;
      if (actor === 'app') {
        await postAction(client, isMove ? 'move' : change, [message.id], { folder: change });
        subjectsWithActions.add(subject);
      } else {
        // The outcome of two simultaneous changes to one message is not defined.
        if (subjectsWithActions.delete(subject)) await syncMail(client);
        await applyAsOtherClient(mailbox, message, change);
      }
      Object.assign(message, isMove ? { folder: change } : { unread: change === 'unread' });
    }
    await syncMail(client);

    for (const [folder, path] of Object.entries(PATH_BY_ROLE)) {
      const headers = expected.filter((header) => header.folder === folder);
      expect(await listMessages(client, { folder })).toEqual(headers);
      const stored = await listUndeleted(mailbox, path);
      expect(
        stored.map(({ subject, flags }) => [subject, !flags.includes('\\Seen')]).sort(),
      ).toEqual(headers.map(({ subject, unread }) => [subject, unread]).sort());
    }
  }

  test.each([
    ['all extensions', () => dovecot],
    ['no extensions', () => minimalDovecot],
  ])('the index and a server with %s agree after changes on both sides', async (_, getServer) => {
    const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 15 });
    const property = fc.asyncProperty(steps, (steps) => checkConvergence(getServer(), steps));
    await fc.assert(property, { seed: 1, numRuns: 2, endOnFailure: true });
  });
});
