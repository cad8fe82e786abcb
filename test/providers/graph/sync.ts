import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { getSubjects } from '../contract/fixture';

async function deliverInOrder(mailbox, subjects: string[]) {
  const handles = [];
  for (const [index, subject] of subjects.entries()) {
    const receivedAt = new Date(Date.UTC(2026, 0, index + 1));
    handles.push(await mailbox.deliver(await buildMessage({ subject }), { receivedAt }));
  }
  return handles;
}

export function describeGraphSync(openMailbox, createFixture): void {
  describe('folders', () => {
    it('lists child folders across pages, by their full paths', async () => {
      const { provider, standIn } = await openMailbox();
      await provider.createFolder('Inbox/Clients/Åland', null);
      await provider.createFolder('Inbox/Clients/Bern', null);
      standIn.maxPageSize = 1;
      const folders = (await provider.listFolders()).filter(({ role }) => role === null);
      expect(folders.map(({ name }) => name).sort()).toEqual([
        'Inbox/Clients',
        'Inbox/Clients/Bern',
        'Inbox/Clients/Åland',
      ]);
    });

    it('finds the role of a folder with a localized name', async () => {
      const { provider, standIn } = await createFixture();
      standIn.control.renameMailbox('Trash', 'Papierkorb');
      const folders = await provider.listFolders();
      expect(folders.find(({ role }) => role === 'trash').name).toBe('Papierkorb');
    });

    it('creates the archive of a mailbox that has none', async () => {
      const { provider, standIn } = await createFixture();
      standIn.control.deleteMailbox('Archive');
      const archive = await provider.createFolder('Archive', 'archive');
      const folders = await provider.listFolders();
      expect(folders.filter(({ role }) => role === 'archive')).toEqual([archive]);
    });
  });

  async function startPagedListing() {
    const mailbox = await openMailbox();
    const [oldestHandle] = await deliverInOrder(mailbox, ['a', 'b', 'c']);
    mailbox.standIn.maxPageSize = 2;
    const firstPage = await mailbox.provider.listMessages(mailbox.inboxId, null);
    return { ...mailbox, oldestHandle, firstPage };
  }

  describe('a paged listing', () => {
    it('reports new mail before its last page', async () => {
      const { provider, inboxId, deliver, firstPage } = await startPagedListing();
      await deliver(await buildMessage({ subject: 'new' }));
      const { changes } = await provider.listChanges(inboxId, firstPage.changeCursor);
      expect(changes.at(-1).message.headers.subject).toBe('new');
    });

    it('ends with a cursor that covers its oldest message', async () => {
      const { createMirror, deletePermanently, oldestHandle } = await startPagedListing();
      const mirror = await createMirror();
      await deletePermanently(oldestHandle);
      expect(getSubjects(await mirror.refresh())).toEqual(['c', 'b']);
    });

    it('starts again when its page token has expired', async () => {
      const { provider, inboxId, expireCursors, firstPage } = await startPagedListing();
      await expireCursors();
      const page = await provider.listMessages(inboxId, firstPage.nextPageToken);
      expect(getSubjects(page.messages)).toEqual(['c', 'b']);
    });
  });

  async function openMirroredMailbox() {
    const mailbox = await openMailbox();
    const [handle] = await deliverInOrder(mailbox, ['a', 'b']);
    const mirror = await mailbox.createMirror();
    return { ...mailbox, handle, mirror, providerId: mirror.getMessages()[1].providerId };
  }

  describe('delta', () => {
    it('follows empty pages and accepts repeated events', async () => {
      const { standIn, mirror, deliver, deletePermanently, handle } = await openMirroredMailbox();
      Object.assign(standIn, { hasIrregularDelta: true, maxPageSize: 1 });
      await deletePermanently(handle);
      await deliver(await buildMessage({ subject: 'c' }));
      expect(getSubjects(await mirror.refresh())).toEqual(['b', 'c']);
    });

    it('reports a partial event as an update', async () => {
      const { mirror, setRead, handle, providerId } = await openMirroredMailbox();
      await setRead(handle, true);
      const { changes } = await mirror.listChanges();
      expect(changes).toEqual([{ type: 'updated', providerId, unread: false }]);
    });

    it("keeps a message's id through another client's move", async () => {
      const mailbox = await openMirroredMailbox();
      const trashMirror = await mailbox.createMirror(mailbox.getFolderId('trash'));
      await mailbox.moveToTrash(mailbox.handle);
      expect(await trashMirror.refresh()).toMatchObject([{ providerId: mailbox.providerId }]);
    });

    it.each(['syncStateNotFound', 'resyncRequired', 'ErrorInvalidSyncStateData'])(
      'takes a 400 with %s as an expired cursor',
      async (code) => {
        const { standIn, mirror } = await openMirroredMailbox();
        standIn.faults = [{ status: 400, code }];
        expect(await mirror.listChanges()).toEqual({ status: 'cursorExpired' });
      },
    );

    it('refuses a folder that was deleted', async () => {
      const { standIn, createMirror, getFolderId } = await openMailbox();
      const mirror = await createMirror(getFolderId('archive'));
      standIn.control.deleteMailbox('Archive');
      await expect(mirror.listChanges()).rejects.toMatchObject({ kind: 'refused' });
    });
  });

  describe('headers', () => {
    it.each([
      ['autoReply', { 'Auto-Submitted': 'auto-generated' }],
      ['bounce', { 'Auto-Submitted': 'auto-replied', 'X-MS-Exchange-Message-Is-Ndr': 'true' }],
      ['signIn', { 'X-Letterdone-Kind': 'sign-in' }],
    ])('recognizes the kind %s', async (kind, headers) => {
      const mailbox = await openMailbox();
      await mailbox.deliver(await buildMessage({ headers }));
      expect(await mailbox.listMessages()).toMatchObject([{ headers: { kind } }]);
    });

    it('keeps the quotes, commas and brackets of a display name', async () => {
      const mailbox = await openMailbox();
      const from = { name: 'Lee, Kit "KL" (Sales) \\ <b>', address: 'kit@sender.example' };
      await mailbox.deliver(await buildMessage({ from }));
      expect(await mailbox.listMessages()).toMatchObject([{ headers: { from } }]);
    });
  });
}
