import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { getSubjects, openMailbox, type FixtureFactory } from './fixture';

/** In whole seconds, which is the precision of an IMAP date. */
function getDateHoursAgo(hourCount: number): Date {
  return new Date((Math.floor(Date.now() / 1000) - hourCount * 3600) * 1000);
}

export function describeListing(createFixture: FixtureFactory): void {
  describe('folders', () => {
    it('gives each standard role to exactly one folder', async () => {
      const { folders } = await openMailbox(createFixture);
      const roles = folders.map(({ role }) => role).filter((role) => role && role !== 'archive');
      expect(roles.sort()).toEqual(['drafts', 'inbox', 'sent', 'spam', 'trash']);
    });

    it('lists a created folder under its non-ASCII name', async () => {
      const { provider } = await openMailbox(createFixture);
      const folder = await provider.createFolder('Büro & 税金: 2027', null);
      expect(folder).toMatchObject({ name: 'Büro & 税金: 2027', role: null });
      expect(await provider.listFolders()).toContainEqual(folder);
    });

    it('returns the existing folder when the name is taken', async () => {
      const { provider } = await openMailbox(createFixture);
      const folder = await provider.createFolder('Receipts', null);
      expect(await provider.createFolder('Receipts', null)).toEqual(folder);
    });

    it('has one archive after it is requested, whether or not it had one', async () => {
      const { provider } = await openMailbox(createFixture);
      const archive = await provider.createFolder('Archive', 'archive');
      const folders = await provider.listFolders();
      expect(folders.filter(({ role }) => role === 'archive')).toEqual([archive]);
    });
  });

  describe('listing', () => {
    it('describes a message with decoded headers and a snippet', async () => {
      const mailbox = await openMailbox(createFixture);
      const receivedAt = getDateHoursAgo(3);
      const source = await buildMessage({
        from: 'Jörg Müller <joerg@sender.example>',
        subject: 'Grüße aus Köln',
        text: 'Schöne Grüße',
        date: receivedAt,
      });
      await mailbox.deliver(source, { receivedAt });

      expect(await mailbox.listMessages()).toMatchObject([
        {
          headers: {
            from: { address: 'joerg@sender.example', name: 'Jörg Müller' },
            subject: 'Grüße aus Köln',
          },
          receivedAt,
          unread: true,
          hasAttachments: false,
          snippet: 'Schöne Grüße',
        },
      ]);
    });

    it('lists the newest message first', async () => {
      const mailbox = await openMailbox(createFixture);
      for (const [index, subject] of ['oldest', 'middle', 'newest'].entries()) {
        const receivedAt = getDateHoursAgo(3 - index);
        await mailbox.deliver(await buildMessage({ subject }), { receivedAt });
      }
      expect(getSubjects(await mailbox.listMessages())).toEqual(['newest', 'middle', 'oldest']);
    });

    it('finds the text and the attachment in a nested multipart', async () => {
      const mailbox = await openMailbox(createFixture);
      const attachments = [{ filename: 'plan.pdf', content: '%PDF' }];
      const source = await buildMessage({ text: 'The plan', html: '<p>The plan</p>', attachments });
      await mailbox.deliver(source, {});
      expect(await mailbox.listMessages()).toMatchObject([
        { snippet: 'The plan', hasAttachments: true },
      ]);
    });

    it('fetches headers and previews by id, without those of a deleted message', async () => {
      const mailbox = await openMailbox(createFixture);
      await mailbox.deliver(await buildMessage({ subject: 'kept', html: '<b>Only HTML</b>' }), {});
      const handle = await mailbox.deliver(await buildMessage({ subject: 'deleted' }), {});
      const ids = (await mailbox.listMessages()).map((message) => message.providerId);
      await mailbox.deletePermanently(handle);

      expect(getSubjects(await mailbox.provider.fetchHeaders(ids))).toEqual(['kept']);
      expect([...(await mailbox.provider.fetchPreviews(ids)).values()]).toMatchObject([
        { snippet: 'Only HTML', hasAttachments: false },
      ]);
    });
  });
}
