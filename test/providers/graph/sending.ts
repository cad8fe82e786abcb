import { simpleParser } from 'mailparser';
import { createHash, randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { buildOutgoingMessage } from '../contract/sending';

const MIB = 1024 * 1024;
const SEND_REQUEST = /^POST .*\/send$/;
const PARENT_ID = '<parent@sender.example>';

const hashContent = (content) => createHash('sha256').update(content).digest('hex');
const createFile = (size, filename = 'Übersicht.bin') => ({ filename, content: randomBytes(size) });
const describeFiles = (files) => files.map((file) => [file.filename, hashContent(file.content)]);

export function describeGraphSending(openMailbox): void {
  /** Sends to the mailbox's own address, so that its inbox holds what a recipient gets. */
  async function openSender() {
    const mailbox = await openMailbox();
    const { provider, standIn, address } = mailbox;
    const listSources = (path) =>
      standIn.control.listMessages(path, { raw: true }).map(({ raw }) => raw);
    return {
      ...mailbox,
      listSources,
      send: async (fields = {}) =>
        provider.send(await buildOutgoingMessage({ to: address, ...fields })),
      parseDelivery: () =>
        simpleParser(listSources('INBOX')[0], { keepCidLinks: true, ignoreEmbedded: true }),
    };
  }

  describe('sending above the 4 MB request limit', () => {
    it.each([
      ['one file of 25 MiB', [25 * MIB]],
      ['several files that are too small for an upload session', [2 * MIB, 3_000_000, 1]],
    ])('delivers %s', async (_title, sizes) => {
      const { send, parseDelivery } = await openSender();
      const attachments = sizes.map((size) => createFile(size));
      await send({ attachments });
      expect(describeFiles((await parseDelivery()).attachments)).toEqual(
        describeFiles(attachments),
      );
    });

    it('keeps the reply headers, both bodies, inline images and attached messages', async () => {
      const { send, parseDelivery } = await openSender();
      const fields = {
        subject: 'Re: Grüße',
        inReplyTo: PARENT_ID,
        references: PARENT_ID,
        text: 'Grüße',
        html: '<img src="cid:logo">',
      };
      const logo = { ...createFile(3 * MIB, 'logo.png'), cid: 'logo' };
      await send({
        ...fields,
        attachments: [logo, { filename: 'old.eml', content: await buildMessage() }],
      });
      expect(await parseDelivery()).toMatchObject({
        ...fields,
        attachments: [{ cid: 'logo', contentDisposition: 'inline' }, { filename: 'old.eml' }],
      });
    });

    it('leaves no draft and sends nothing when an upload fails', async () => {
      const { send, standIn, listSources } = await openSender();
      standIn.faults = [{ match: /createUploadSession/, status: 500 }];
      await expect(send({ attachments: [createFile(3 * MIB)] })).rejects.toMatchObject({
        kind: 'unavailable',
      });
      expect([...listSources('Drafts'), ...listSources('INBOX')]).toEqual([]);
    });
  });

  describe('the outcome of a send', () => {
    it('is unknown after a gateway timeout, with no second attempt', async () => {
      const { send, standIn } = await openSender();
      standIn.faults = [{ match: SEND_REQUEST, status: 504 }];
      expect(await send()).toEqual({ status: 'unknown' });
      expect(standIn.requests.filter((request) => SEND_REQUEST.test(request))).toHaveLength(1);
    });

    it('is sent after a gateway timeout where the draft has become a Sent copy', async () => {
      const { send, standIn } = await openSender();
      standIn.faults = [{ match: SEND_REQUEST, status: 504, isExecuted: true }];
      expect(await send()).toMatchObject({ status: 'sent' });
    });

    it('is a rejection when the draft cannot be created', async () => {
      const { send, standIn } = await openSender();
      standIn.faults = [{ status: 503 }];
      await expect(send()).rejects.toMatchObject({ kind: 'unavailable' });
    });

    it.each([
      [400, 'ErrorInvalidRecipients', 'recipients'],
      [400, 'ErrorMessageSizeExceeded', 'tooLarge'],
      [403, 'ErrorSendAsDenied', 'sender'],
    ])('is a refusal that leaves no draft after %i %s', async (status, code, reason) => {
      const { send, standIn, listSources } = await openSender();
      standIn.faults = [{ match: SEND_REQUEST, status, code }];
      expect(await send()).toMatchObject({ status: 'refused', reason });
      expect(listSources('Drafts')).toEqual([]);
    });

    it('is tooLarge where the text alone exceeds the request limit', async () => {
      const { send } = await openSender();
      const text = 'A line of text.\n'.repeat(MIB / 4);
      expect(await send({ text })).toMatchObject({ status: 'refused', reason: 'tooLarge' });
    });
  });

  describe('a Sent copy', () => {
    it('has its references, although Graph gives it no transport headers', async () => {
      const { send, createMirror, getFolderId } = await openSender();
      const mirror = await createMirror(getFolderId('sent'));
      await send({ inReplyTo: PARENT_ID });
      expect(await mirror.refresh()).toMatchObject([{ headers: { referenceIds: [PARENT_ID] } }]);
    });

    it('is not deleted through the id that it had as a draft', async () => {
      const { send, provider, listMessages, getFolderId, listSources } = await openSender();
      await send();
      await provider.deleteDraft((await listMessages(getFolderId('sent')))[0].providerId);
      expect(listSources('Sent')).toHaveLength(1);
    });
  });

  describe('a draft', () => {
    it('is from the mailbox where it names no sender', async () => {
      const { provider, address } = await openSender();
      const draftId = await provider.saveDraft(await buildOutgoingMessage({ from: '' }));
      expect(await provider.fetchHeaders([draftId])).toMatchObject([
        { headers: { from: { address } } },
      ]);
    });

    it('leaves Drafts where the mailbox refuses permanentDelete', async () => {
      const { provider, standIn, listSources } = await openSender();
      standIn.faults = [{ match: /permanentDelete/, status: 400 }];
      await provider.deleteDraft(await provider.saveDraft(await buildOutgoingMessage()));
      expect(listSources('Drafts')).toEqual([]);
    });
  });
}
