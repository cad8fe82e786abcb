import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import type { OutgoingMessage } from '../../../server/src/providers/outgoing-mail';
import { buildMessage } from '../../support/mail-servers';
import { getSubjects, openMailbox, type FixtureFactory } from './fixture';

export async function buildOutgoingMessage(fields = {}): Promise<OutgoingMessage> {
  const internetMessageId = `<${randomUUID()}@mail.example>`;
  const message = { to: 'ann@other.example', messageId: internetMessageId, ...fields };
  const source = await buildMessage(message);
  return {
    // The first chunk ends inside the header.
    openSource: () => Readable.from([source.subarray(0, 50), source.subarray(50)]),
    sourceBytes: source.length,
    internetMessageId,
    recipients: [message.to, message.bcc ?? []].flat(),
    providerThreadId: null,
  };
}

export function describeSending(createFixture: FixtureFactory): void {
  const getOneMinuteAgo = () => new Date(Date.now() - 60_000);

  async function sendMessage(skip) {
    const mailbox = await openMailbox(createFixture);
    skip(mailbox.discardsSentCopies === true, 'The server discards an uploaded Sent copy');
    const message = await buildOutgoingMessage({ subject: 'outgoing' });
    const result = await mailbox.provider.send(message);
    await mailbox.provider.ensureSentCopy(message, getOneMinuteAgo());
    return { mailbox, provider: mailbox.provider, message, result };
  }

  describe('sending', () => {
    it('keeps one read Sent copy, with the Message-ID that it reports', async ({ skip }) => {
      const { mailbox, provider, message, result } = await sendMessage(skip);
      await provider.ensureSentCopy(message, getOneMinuteAgo());
      expect(result).toMatchObject({ status: 'sent', rejected: [] });
      expect(await mailbox.listMessages(mailbox.getFolderId('sent'))).toMatchObject([
        { unread: false, headers: { internetMessageId: result.internetMessageId } },
      ]);
    });

    it("finds a sent message by its source's Message-ID only", async ({ skip }) => {
      const { provider, message } = await sendMessage(skip);
      const found = await provider.findSentMessage(message.internetMessageId, getOneMinuteAgo());
      expect(found.headers.subject).toBe('outgoing');
      expect(await provider.findSentMessage('<other@mail.example>', getOneMinuteAgo())).toBeNull();
    });
  });

  async function saveFirstDraft() {
    const mailbox = await openMailbox(createFixture);
    const { provider } = mailbox;
    const saveDraft = async (subject) =>
      provider.saveDraft(await buildOutgoingMessage({ subject, bcc: 'bo@other.example' }));
    const listDrafts = () => mailbox.listMessages(mailbox.getFolderId('drafts'));
    return { provider, saveDraft, listDrafts, draftId: await saveDraft('first') };
  }

  describe('drafts', () => {
    it('keeps the Bcc recipients of a draft', async () => {
      const { provider, draftId } = await saveFirstDraft();
      const { bcc } = await simpleParser((await provider.fetchMessage(draftId)).source);
      expect(bcc.value).toMatchObject([{ address: 'bo@other.example' }]);
    });

    it('lists a saved draft under the id that it reports', async () => {
      const { listDrafts, draftId } = await saveFirstDraft();
      expect(await listDrafts()).toMatchObject([
        { providerId: draftId, headers: { subject: 'first' } },
      ]);
    });

    it('deletes only the selected draft, also when repeated', async () => {
      const { provider, saveDraft, listDrafts, draftId } = await saveFirstDraft();
      await saveDraft('other');
      await provider.deleteDraft(draftId);
      await provider.deleteDraft(draftId);
      expect(getSubjects(await listDrafts())).toEqual(['other']);
    });

    it('does not delete a message that is no draft', async () => {
      const mailbox = await openMailbox(createFixture);
      await mailbox.deliver(await buildMessage(), {});
      await mailbox.provider.deleteDraft((await mailbox.listMessages())[0].providerId);
      expect(await mailbox.listMessages()).toHaveLength(1);
    });
  });
}
