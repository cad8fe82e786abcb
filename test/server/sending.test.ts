import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { composeMessage } from '../../server/src/mime/compose-message';
import { createApiClient } from '../support/api-client';
import { listMessages, syncMail } from '../support/mail-account';
import { postSend, uploadFile } from '../support/sending';
import {
  account,
  appendMessage,
  client,
  createRequest,
  listDeliveries,
  listRows,
  mailbox,
  MINUTE_MS,
  overrides,
  parseDelivery,
  pauseProviderCall,
  rejectAsUnavailable,
  secondServerUrl,
  sendMail,
  server,
  setUpSendingEnvironment,
  UNKNOWN_ADDRESS,
  uploadPlan,
} from '../support/sending-environment';

setUpSendingEnvironment();

describe('POST /send', () => {
  test('lists the copy after a failed check of Sent', async () => {
    overrides.listChanges = (provider, folder, cursor) => {
      if (folder !== 'Sent') return provider.listChanges(folder, cursor);
      delete overrides.listChanges;
      return rejectAsUnavailable();
    };
    await sendMail();
    await expect.poll(() => listMessages(client, { folder: 'sent' })).toHaveLength(1);
  });

  test('lists the copy in a Sent folder that it had to create, without a sync request', async () => {
    await mailbox.deleteFolder('Sent');
    await syncMail(client);
    await sendMail();
    await expect.poll(() => listMessages(client, { folder: 'sent' })).toHaveLength(1);
  });

  test('delivers the message as written', async () => {
    await client.patch(`/accounts/${account.id}`, { senderName: 'Größl, Sam' });
    const body = 'Grüße 🥐\n.\n<b>From here</b>\n';
    const response = await sendMail({
      subject: '来週の予定',
      body,
      names: { 'jo@friend.example': 'Jo' },
    });
    expect(response).toMatchObject({ status: 200, body: { state: 'sent', rejected: [] } });
    expect(await parseDelivery()).toMatchObject({
      from: { value: [{ address: mailbox.address, name: 'Größl, Sam' }] },
      to: { value: [{ address: 'jo@friend.example', name: 'Jo' }] },
      subject: '来週の予定',
      text: body,
    });
  });

  test('has Bcc in the envelope and the Sent copy, and not in the message', async () => {
    await sendMail({ bcc: ['hidden@friend.example'] });
    const [delivery] = listDeliveries();
    expect(delivery.to).toEqual(['jo@friend.example', 'hidden@friend.example']);
    expect(delivery.source.toString()).not.toContain('hidden');
    await expect
      .poll(async () => String((await mailbox.list('Sent'))[0]?.source))
      .toContain('Bcc: hidden@');
  });

  test('sends once to a repeated address, and encodes a Unicode domain', async () => {
    await sendMail({ to: [' jo@müller.example '], cc: ['jo@MÜLLER.example'] });
    expect(listDeliveries()[0].to).toHaveLength(1);
    expect(listDeliveries()[0].source.toString()).toContain('To: jo@xn--mller-kva.example');
  });

  test('answers 400 for a missing or malformed recipient', async () => {
    for (const to of [
      [],
      ['jo'],
      ['jo@friend.example\r\nBcc: x@friend.example'],
      ['a@b.example, c@d.example'],
    ]) {
      expect((await sendMail({ to })).status).toBe(400);
    }
  });

  test('reports a refused recipient and delivers to the others', async () => {
    const response = await sendMail({ cc: [UNKNOWN_ADDRESS] });
    expect(response.body).toEqual({ state: 'sent', rejected: [UNKNOWN_ADDRESS] });
  });

  test('answers 422 with the reason where every recipient is refused', async () => {
    expect((await sendMail({ to: [UNKNOWN_ADDRESS] })).body.error).toMatchObject({
      code: 'send_rejected',
      details: { reason: 'recipients', rejected: UNKNOWN_ADDRESS },
    });
  });

  test("answers 413 above the provider's size limit", async () => {
    await server.db
      .updateTable('mail_accounts')
      .set({ max_message_bytes: 12_000 })
      .where('id', '=', account.id)
      .execute();
    const upload = await uploadFile(client, 'plan.pdf', randomBytes(10_000));
    expect((await sendMail({ attachmentIds: [upload.body.id] })).status).toBe(413);
  });

  test('erases the content and the uploads afterwards', async () => {
    await sendMail({ attachmentIds: [(await uploadPlan()).id] });
    await expect.poll(() => listRows('sends')).toMatchObject([{ encrypted_content: null }]);
    expect(await listRows('uploads')).toEqual([]);
  });
});

describe('exactly one delivery', () => {
  const expireLeases = () =>
    server.db
      .updateTable('sends')
      .set({ lease_token: null, lease_until: null })
      .where('user_id', '=', client.user.id)
      .execute();

  test('parallel and later repeats on two servers give one delivery and one Sent copy', async () => {
    const request = createRequest({ attachmentIds: [(await uploadPlan()).id] });
    const clients = [client, createApiClient(secondServerUrl, client.token)];
    const responses = await Promise.all(
      [...clients, ...clients, ...clients].map((caller) => postSend(caller, request)),
    );
    await expect.poll(() => listMessages(client, { folder: 'sent' })).toHaveLength(1);
    responses.push(await postSend(client, request));
    expect(responses.map(({ body }) => body.state)).toEqual(Array(7).fill('sent'));
    expect(listDeliveries()).toHaveLength(1);
    expect(await mailbox.list('Sent')).toHaveLength(1);
  });

  test('a plain failure does not use up the id', async () => {
    const request = createRequest({ attachmentIds: [(await uploadPlan()).id] });
    overrides.send = rejectAsUnavailable;
    expect((await postSend(client, request)).body.error.code).toBe('provider_unavailable');
    delete overrides.send;
    expect((await postSend(client, request)).body.state).toBe('sent');
  });

  test('a failed Sent copy is retried without sending again', async () => {
    overrides.ensureSentCopy = rejectAsUnavailable;
    expect((await sendMail()).body.state).toBe('sent');
    await expect.poll(() => listRows('sends')).toMatchObject([{ failure_count: 1 }]);
    delete overrides.ensureSentCopy;
    server.clock.advance(MINUTE_MS);
    await server.runJob('start-due-sends');
    await expect.poll(() => mailbox.list('Sent')).toHaveLength(1);
    expect(listDeliveries()).toHaveLength(1);
  });

  test('a stalled attempt cannot deliver after another server has taken over', async () => {
    const request = createRequest();
    const { paused, resume } = pauseProviderCall('send', 'before');
    const stalledResponse = postSend(client, request);
    await paused;
    await expireLeases();
    await postSend(createApiClient(secondServerUrl, client.token), request);
    resume();
    expect((await stalledResponse).body.state).toBe('sent');
    expect(listDeliveries()).toHaveLength(1);
  });

  describe('after an attempt is lost once the message has left', () => {
    let request;

    beforeEach(async () => {
      request = createRequest();
      const { paused, resume } = pauseProviderCall('send', 'after');
      const lostResponse = client.post('/send', request);
      await paused;
      await expireLeases();
      resume();
      await lostResponse;
    });

    test('every repeat answers 409 and sends nothing', async () => {
      expect((await postSend(client, request)).body.error.code).toBe('send_outcome_unknown');
      expect((await postSend(client, request)).status).toBe(409);
      expect(listDeliveries()).toHaveLength(1);
    });

    test("the provider's own Sent copy settles it as sent", async () => {
      await postSend(client, request);
      await mailbox.append('Sent', listDeliveries()[0].source);
      expect((await postSend(client, request)).body.state).toBe('sent');
    });
  });

  test('a missing answer from the provider gives 409', async () => {
    overrides.send = async () => ({ status: 'unknown' });
    expect((await sendMail()).body.error.code).toBe('send_outcome_unknown');
  });
});

describe('replies and forwards', () => {
  const original = { messageId: '<2@friend.example>', references: '<1@friend.example>' };

  test('a reply continues the References chain', async () => {
    await sendMail({ inReplyTo: (await appendMessage(original)).id });
    expect(await parseDelivery()).toMatchObject({
      inReplyTo: '<2@friend.example>',
      references: ['<1@friend.example>', '<2@friend.example>'],
    });
  });

  test('a reply to a deleted message still names it', async () => {
    const { id, uid } = await appendMessage(original);
    await mailbox.expunge('INBOX', uid);
    await sendMail({ inReplyTo: id });
    expect((await parseDelivery()).inReplyTo).toBe('<2@friend.example>');
  });

  test('a message without a Message-ID can be answered', async () => {
    await sendMail({ inReplyTo: (await appendMessage('Subject: Parcel\r\n\r\nLocker 14')).id });
    expect(listDeliveries()[0].source.toString()).not.toMatch(/In-Reply-To|References/i);
  });

  test('a forward keeps the HTML, the pictures and the chosen attachments', async () => {
    const largeFile = randomBytes(400_000);
    const { id } = await appendMessage({
      html: '<h1>Menu</h1><img src="cid:logo"><img src="https://img.example/a.png">',
      attachments: [
        { cid: 'logo', filename: 'logo.png', content: Buffer.from('png') },
        { filename: 'menu.pdf', content: largeFile },
        { filename: 'private.pdf', content: 'private' },
      ],
    });
    const [, omitted] = (await client.get(`/messages/${id}`)).body.attachments;
    await sendMail({ forwardOf: id, omittedAttachmentIds: [omitted.id] });
    const { html, attachments } = await parseDelivery();
    expect(attachments.map(({ filename }) => filename)).toEqual(['image.png', 'menu.pdf']);
    expect(attachments[1].content.equals(largeFile)).toBe(true);
    expect(html).toContain(
      `<h1>Menu</h1><img src="cid:${attachments[0].cid}" /><img src="https://img.example/a.png" />`,
    );
  });

  test('a forward of a message past a parsing limit attaches its source', async () => {
    await sendMail({ forwardOf: (await appendMessage({ html: `${'<div>'.repeat(600)}Menu` })).id });
    expect((await parseDelivery()).attachments).toMatchObject([{ filename: 'message.eml' }]);
  });

  test('text typed above a forward does not become markup', async () => {
    await sendMail({
      forwardOf: (await appendMessage({ html: '<p>Menu</p>' })).id,
      body: '<b>Q&A',
    });
    expect((await parseDelivery()).html).toContain('&lt;b&gt;Q&amp;A');
  });
});

test('no typed text becomes a header field', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(
      '\r\nX-Added: 1',
      '\nBcc: x@y.example',
      '\r\n\r\n',
      '", <x@y.example>, "',
      '=?utf-8?Q?=0D=0A?=',
    ),
  );
  const typedText = fc.array(fragment).map((fragments) => `a${fragments.join('')}`);
  const property = fc.asyncProperty(typedText, async (text) => {
    const named = { address: 'jo@friend.example', name: text };
    const { openSource } = await composeMessage({
      from: named,
      to: [named],
      cc: [],
      bcc: [],
      subject: text,
      body: { text },
      date: new Date(),
      internetMessageId: '<1@friend.example>',
      referenceIds: [],
      attachments: [],
    });
    const mail = await simpleParser(openSource());
    expect(
      mail.headerLines
        .map(({ key }) => key)
        .sort()
        .join(' '),
    ).toBe('content-transfer-encoding content-type date from message-id mime-version subject to');
    expect(mail.to.value).toMatchObject([{ address: 'jo@friend.example' }]);
  });
  await fc.assert(property, { seed: 20250303, numRuns: 100 });
});
