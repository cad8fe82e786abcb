import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { getSubjects, openMailbox, type FixtureFactory } from './fixture';

export function describeActions(createFixture: FixtureFactory): void {
  async function deliverTwoMessages() {
    const mailbox = await openMailbox(createFixture);
    await mailbox.deliver(await buildMessage({ subject: 'other' }), {});
    const handle = await mailbox.deliver(await buildMessage({ subject: 'selected' }), {});
    const messages = await mailbox.listMessages();
    const { providerId } = messages.find(({ headers }) => headers.subject === 'selected');
    const trashId = mailbox.getFolderId('trash');
    return { mailbox, provider: mailbox.provider, handle, providerId, trashId };
  }

  describe('actions', () => {
    it('marks only the selected message read', async () => {
      const { mailbox, provider, providerId } = await deliverTwoMessages();
      expect(await provider.setUnread([providerId], false)).toEqual([providerId]);
      const messages = await mailbox.listMessages();
      expect(getSubjects(messages.filter((message) => message.unread))).toEqual(['other']);
    });

    it('marks a read message unread', async () => {
      const { mailbox, provider, providerId, handle } = await deliverTwoMessages();
      await mailbox.setRead(handle, true);
      await provider.setUnread([providerId], true);
      expect(await provider.fetchHeaders([providerId])).toMatchObject([{ unread: true }]);
    });

    it('archives only the selected message', async () => {
      const { mailbox, provider, providerId } = await deliverTwoMessages();
      const archive = await provider.createFolder('Archive', 'archive');
      await provider.moveMessages([providerId], archive.providerId);
      expect(getSubjects(await mailbox.listMessages())).toEqual(['other']);
      expect(getSubjects(await mailbox.listMessages(archive.providerId))).toEqual(['selected']);
    });

    it('answers a move with the id in the target folder, or null', async () => {
      const { mailbox, provider, providerId, trashId } = await deliverTwoMessages();
      const newIds = await provider.moveMessages([providerId], trashId);
      const [movedMessage] = await mailbox.listMessages(trashId);
      expect([movedMessage.providerId, null]).toContain(newIds.get(providerId));
    });

    it('leaves a deleted message out of its answers', async () => {
      const { mailbox, provider, providerId, handle, trashId } = await deliverTwoMessages();
      await mailbox.deletePermanently(handle);
      expect(await provider.setUnread([providerId], false)).toEqual([]);
      expect(await provider.moveMessages([providerId], trashId)).toEqual(new Map());
    });

    it('refuses a move to a missing folder, and keeps the message', async () => {
      const { mailbox, provider, providerId } = await deliverTwoMessages();
      const move = provider.moveMessages([providerId], 'MissingFolder');
      await expect(move).rejects.toMatchObject({ name: 'ProviderError', kind: 'refused' });
      expect(getSubjects(await mailbox.listMessages())).toContain('selected');
    });
  });
}
