import { describe, expect, it, vi } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { getSubjects, openMailbox, type FixtureFactory } from './fixture';

export function describeChanges(createFixture: FixtureFactory): void {
  async function openMirroredMailbox() {
    const mailbox = await openMailbox(createFixture);
    const readSource = await buildMessage({ subject: 'read' });
    const readHandle = await mailbox.deliver(readSource, { isRead: true });
    const unreadHandle = await mailbox.deliver(await buildMessage({ subject: 'unread' }), {});
    return { mailbox, readHandle, unreadHandle, mirror: await mailbox.createMirror() };
  }

  describe('changes', () => {
    it('reports none when nothing changed', async () => {
      const { mirror } = await openMirroredMailbox();
      expect(await mirror.listChanges()).toMatchObject({ changes: [], hasMore: false });
    });

    it('reports the first message of an empty inbox, with its snippet', async () => {
      const mailbox = await openMailbox(createFixture);
      const mirror = await mailbox.createMirror();
      await mailbox.deliver(await buildMessage({ text: 'Just arrived' }), {});
      expect(await mirror.refresh()).toMatchObject([{ snippet: 'Just arrived', unread: true }]);
    });

    it('reports read states that changed while the unread count did not', async () => {
      const { mailbox, mirror, readHandle, unreadHandle } = await openMirroredMailbox();
      await mailbox.setRead(readHandle, false);
      await mailbox.setRead(unreadHandle, true);
      const messages = await mirror.refresh();
      expect(getSubjects(messages.filter((message) => message.unread))).toEqual(['read']);
    });

    it('reports a deletion and an arrival that leave the message count as it was', async () => {
      const { mailbox, mirror, unreadHandle } = await openMirroredMailbox();
      await mailbox.deletePermanently(unreadHandle);
      await mailbox.deliver(await buildMessage({ subject: 'new' }), {});
      expect(getSubjects(await mirror.refresh()).sort()).toEqual(['new', 'read']);
    });

    it("reports another client's move in both folders", async () => {
      const { mailbox, mirror, unreadHandle } = await openMirroredMailbox();
      const trashMirror = await mailbox.createMirror(mailbox.getFolderId('trash'));
      await mailbox.moveToTrash(unreadHandle);
      expect(getSubjects(await mirror.refresh())).toEqual(['read']);
      expect(getSubjects(await trashMirror.refresh())).toEqual(['unread']);
    });

    it('reports an expired cursor', async () => {
      const { mailbox, mirror } = await openMirroredMailbox();
      await mailbox.expireCursors();
      expect(await mirror.listChanges()).toEqual({ status: 'cursorExpired' });
    });

    it('announces new mail where it can watch the inbox', async ({ skip }) => {
      const mailbox = await openMailbox(createFixture);
      const onChange = vi.fn();
      skip(!(await mailbox.provider.watchInbox(onChange)), 'The provider has to be polled');
      await mailbox.deliver(await buildMessage(), {});
      await expect.poll(() => onChange).toHaveBeenCalled();
    });
  });
}
