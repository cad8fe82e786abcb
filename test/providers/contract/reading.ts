import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { openMailbox, type FixtureFactory } from './fixture';

const LARGE_FILE = randomBytes(1200 * 1024);
const LARGE_MESSAGE_FIELDS = {
  text: 'Grüße',
  html: '<p>Grüße <img src="cid:logo"></p>',
  attachments: [
    { filename: 'logo.png', content: 'logo bytes', cid: 'logo' },
    { filename: 'Übersicht.pdf', content: LARGE_FILE },
  ],
};

export function describeReading(createFixture: FixtureFactory): void {
  async function deliverMessage(fields = {}) {
    const mailbox = await openMailbox(createFixture);
    const handle = await mailbox.deliver(await buildMessage(fields), {});
    const [{ providerId }] = await mailbox.listMessages();
    return { mailbox, provider: mailbox.provider, handle, providerId };
  }

  describe('reading', () => {
    it('returns a small message whole', async () => {
      const attachments = [{ filename: 'note.pdf', content: 'note bytes' }];
      const { provider, providerId } = await deliverMessage({ attachments });
      const { source, detachedAttachments } = await provider.fetchMessage(providerId);
      expect(String((await simpleParser(source)).attachments[0].content)).toBe('note bytes');
      expect(detachedAttachments).toEqual([]);
    });

    it('leaves a fetched message unread', async () => {
      const { mailbox, provider, providerId } = await deliverMessage();
      await provider.fetchMessage(providerId);
      expect(await mailbox.listMessages()).toMatchObject([{ unread: true }]);
    });

    it('returns null for a deleted message', async () => {
      const { mailbox, provider, providerId, handle } = await deliverMessage();
      await mailbox.deletePermanently(handle);
      expect(await provider.fetchMessage(providerId)).toBeNull();
    });

    it('keeps only the headers, text and inline images of a large message', async () => {
      const { provider, providerId } = await deliverMessage(LARGE_MESSAGE_FIELDS);
      const { source } = await provider.fetchMessage(providerId);
      expect(await simpleParser(source, { keepCidLinks: true })).toMatchObject({
        subject: 'Test message',
        html: LARGE_MESSAGE_FIELDS.html,
        attachments: [{ cid: 'logo', content: Buffer.from('logo bytes') }],
      });
    });

    it('streams a detached attachment byte for byte', async () => {
      const { provider, providerId } = await deliverMessage(LARGE_MESSAGE_FIELDS);
      const [attachment] = (await provider.fetchMessage(providerId)).detachedAttachments;
      const { content, ...metadata } = await provider.openAttachment(providerId, attachment.id);
      expect(metadata).toEqual({ name: 'Übersicht.pdf', contentType: 'application/pdf' });
      expect(attachment.size / LARGE_FILE.length).toBeCloseTo(1);
      expect((await buffer(content)).equals(LARGE_FILE)).toBe(true);
    });

    it('returns null for an unknown attachment id', async () => {
      const { provider, providerId } = await deliverMessage();
      expect(await provider.openAttachment(providerId, '7] FLAGS\r\n')).toBeNull();
    });
  });
}
