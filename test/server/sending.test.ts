import { MAX_ATTACHMENT_BYTES } from '@letterdone/core';
import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/support/ports';
import { createServer } from '../../server/src/create-server';
import { composeMessage } from '../../server/src/mime/compose-message';
import { ProviderError } from '../../server/src/providers/provider-error';
import { createApiClient } from '../support/api-client';
import { linkMailbox, listMessages, syncMail } from '../support/mail-account';
import { startImapkit } from '../support/mail-servers';
import { createSendRequest, postSend, uploadFile } from '../support/sending';
import { startTestServer } from '../support/test-server';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNKNOWN_ADDRESS = 'unknown@friend.example';

let server, secondServer, secondServerUrl, mailServer;
let client, mailbox, account;
/** Replaces methods of the current account's provider. Each receives the real provider first. */
let overrides;

function refuseUnknownRecipient({ address }, _session, callback) {
  const error = Object.assign(new Error('No such user'), { responseCode: 550 });
  callback(address === UNKNOWN_ADDRESS ? error : undefined);
}

beforeAll(async () => {
  [server, mailServer] = await Promise.all([
    startTestServer(),
    startImapkit({ smtpOptions: { onRcptTo: refuseUnknownRecipient } }),
  ]);
  const { imap } = server.context.providers;
  const { createProvider } = imap;
  imap.createProvider = (login) => {
    const accountOverrides = login.address === mailbox.address ? overrides : {};
    return new Proxy(createProvider(login), {
      get: (target, name) => accountOverrides[name]?.bind(null, target) ?? target[name],
    });
  };

  const settings = { ...server.context.settings, ROLE: 'api', PORT: await findFreePort() };
  secondServer = createServer({ ...server.context, settings });
  secondServerUrl = `http://127.0.0.1:${settings.PORT}`;
  await secondServer.start();
});

afterAll(async () => {
  await secondServer.stop();
  await server.stop();
  await mailServer.stop();
});

beforeEach(async () => {
  overrides = {};
  [client, mailbox] = await Promise.all([server.signIn(), mailServer.createMailbox()]);
  account = await linkMailbox(client, mailbox);
});

const createRequest = (fields = {}) => createSendRequest(account.id, fields);
const sendMail = (fields = {}) => postSend(client, createRequest(fields));
const listDeliveries = () => mailServer.deliveries.filter(({ from }) => from === mailbox.address);
const parseDelivery = () => simpleParser(listDeliveries()[0].source, { keepCidLinks: true });
const listRows = (table) =>
  server.db.selectFrom(table).selectAll().where('user_id', '=', client.user.id).execute();
const uploadPlan = async () => (await uploadFile(client, 'plan.pdf', 'plan')).body;
const rejectAsUnavailable = () =>
  Promise.reject(new ProviderError('unavailable', 'Scripted failure'));

async function appendMessage(fields, path = 'INBOX') {
  const uid = await mailbox.append(path, fields);
  await syncMail(client);
  const [{ id }] = await listMessages(client, { folder: path.toLowerCase() });
  return { id, uid };
}

/** Pauses the next call of a provider method until `resume`, before or after the real call. */
function pauseProviderCall(methodName, position) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const paused = new Promise((onPause) => {
    overrides[methodName] = async (provider, ...parameters) => {
      delete overrides[methodName];
      const result = position === 'after' ? await provider[methodName](...parameters) : undefined;
      onPause();
      await resumed;
      return result ?? provider[methodName](...parameters);
    };
  });
  return { paused, resume };
}

describe('POST /send', () => {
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

describe('uploads', () => {
  test('a 25 MiB attachment arrives byte for byte', async () => {
    overrides.ensureSentCopy = async () => undefined;
    const content = randomBytes(MAX_ATTACHMENT_BYTES);
    const upload = await uploadFile(client, 'Übersicht März.pdf', content);
    await sendMail({ attachmentIds: [upload.body.id] });
    const [attachment] = (await parseDelivery()).attachments;
    expect(attachment.filename).toBe('Übersicht März.pdf');
    expect(attachment.content.equals(content)).toBe(true);
  });

  test('empty, text and message files arrive unchanged', async () => {
    const contents = [
      ['', 'application/pdf'],
      ['a\nb\r', 'text/plain'],
      ['Subject: a\n\nb', 'message/rfc822'],
    ];
    const uploads = await Promise.all(
      contents.map((content) => uploadFile(client, 'file', ...content)),
    );
    await sendMail({ body: '', attachmentIds: uploads.map(({ body }) => body.id) });
    const { attachments } = await parseDelivery();
    expect(attachments.map(({ content }) => content.toString())).toEqual(
      contents.map(([text]) => text),
    );
  });

  test.each([
    ['with', (bytes) => bytes],
    ['without', (bytes) => Readable.from([bytes])],
  ])('one byte more is 413 %s a Content-Length, and nothing stays', async (_name, createBody) => {
    const response = await uploadFile(
      client,
      'plan.pdf',
      createBody(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)),
    );
    expect(response.status).toBe(413);
    expect(await listRows('uploads')).toEqual([]);
  });

  test("an upload above the user's quota is refused", async () => {
    const { id } = await uploadPlan();
    await server.db
      .updateTable('uploads')
      .set({ size: 2 ** 30 })
      .where('id', '=', id)
      .execute();
    expect((await uploadPlan()).error.code).toBe('limit_reached');
  });

  test('the sweep deletes an old upload unless a scheduled send uses it', async () => {
    const [usedUpload] = [await uploadPlan(), await uploadPlan()];
    await sendMail({ attachmentIds: [usedUpload.id], sendAt: '2999-01-01T00:00:00Z' });
    server.clock.advance(8 * DAY_MS);
    // Lookups in Sent compare our clock with the mail server's.
    onTestFinished(() => server.clock.advance(-8 * DAY_MS));
    await server.runJob('sweep-outgoing-mail');
    expect(await listRows('uploads')).toMatchObject([{ id: usedUpload.id }]);
  });
});

describe('send later', () => {
  const listScheduled = async () => (await client.get('/scheduled-sends')).body.sends;

  async function scheduleMail(fields = {}) {
    const sendAt = new Date(server.clock.now().getTime() + 60 * MINUTE_MS).toISOString();
    const request = createRequest({ sendAt, ...fields });
    expect((await postSend(client, request)).body).toEqual({ state: 'scheduled' });
    return request;
  }

  async function advanceMinutes(minutes) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.runJob('start-due-sends');
    const isIdle = (send) => !send.next_attempt_at || send.next_attempt_at > server.clock.now();
    await expect.poll(async () => (await listRows('sends')).every(isIdle)).toBe(true);
  }

  test('holds the message until its time', async () => {
    const { id, sendAt } = await scheduleMail();
    await advanceMinutes(58);
    expect(await listScheduled()).toMatchObject([
      { id, sendAt, subject: 'Lunch', state: 'scheduled' },
    ]);
    await advanceMinutes(2);
    expect(listDeliveries()).toHaveLength(1);
    expect(await listScheduled()).toEqual([]);
  });

  test('a row restored from a backup is not sent again', async () => {
    const { id } = await scheduleMail();
    const [dumpedRow] = await listRows('sends');
    await advanceMinutes(62);
    await server.db.updateTable('sends').set(dumpedRow).where('id', '=', id).execute();
    await advanceMinutes(1);
    expect(await listRows('sends')).toMatchObject([{ state: 'sent' }]);
    expect(listDeliveries()).toHaveLength(1);
  });

  test('cancelling returns the content, also when repeated', async () => {
    const upload = await uploadPlan();
    const { id } = await scheduleMail({ attachmentIds: [upload.id] });
    await client.delete(`/scheduled-sends/${id}`);
    expect((await client.delete(`/scheduled-sends/${id}`)).body).toMatchObject({
      body: 'Noon?',
      attachments: [upload],
    });
  });

  test('a cancelled message is not revived by a repeat', async () => {
    const request = await scheduleMail();
    await client.delete(`/scheduled-sends/${request.id}`);
    await advanceMinutes(61);
    expect((await postSend(client, request)).body).toEqual({ state: 'cancelled' });
    expect(listDeliveries()).toEqual([]);
  });

  test('cancelling a sent message answers 409', async () => {
    const { id } = await scheduleMail();
    await advanceMinutes(61);
    expect((await client.delete(`/scheduled-sends/${id}`)).body.error.code).toBe('already_sent');
  });

  test('is listed as failed after the retries at 1, 5 and 15 minutes', async () => {
    overrides.send = rejectAsUnavailable;
    await scheduleMail();
    for (const minutes of [60, 1, 5]) await advanceMinutes(minutes);
    expect(await listScheduled()).toMatchObject([{ state: 'scheduled' }]);
    await advanceMinutes(15);
    expect(await listScheduled()).toMatchObject([
      { state: 'failed', errorCode: 'provider_unavailable' },
    ]);
  });

  test('stays listed where a recipient was refused', async () => {
    await scheduleMail({ cc: [UNKNOWN_ADDRESS] });
    await advanceMinutes(61);
    expect(await listScheduled()).toMatchObject([{ state: 'failed', rejected: [UNKNOWN_ADDRESS] }]);
  });

  test('waits for an account that has to sign in again', async () => {
    const setStatus = (status) =>
      server.db.updateTable('mail_accounts').set({ status }).where('id', '=', account.id).execute();
    await scheduleMail();
    await setStatus('needsReauth');
    for (let count = 0; count < 5; count++) await advanceMinutes(61);
    expect(await listScheduled()).toMatchObject([
      { state: 'scheduled', errorCode: 'needs_reauth' },
    ]);
    await setStatus('active');
    await advanceMinutes(2);
    expect(listDeliveries()).toHaveLength(1);
  });
});

describe('drafts', () => {
  let draftId;
  beforeEach(() => {
    draftId = randomUUID();
  });

  const saveDraft = (fields = {}) => client.put(`/drafts/${draftId}`, createRequest(fields));
  const openDraft = async (messageId) => (await client.post(`/messages/${messageId}/draft`)).body;

  test('each save replaces the last, also in parallel', async () => {
    await Promise.all([saveDraft({ to: [] }), saveDraft(), saveDraft()]);
    await saveDraft({ subject: 'Dinner' });
    expect(await mailbox.list('Drafts')).toMatchObject([{ subject: 'Dinner' }]);
  });

  test('a repeated save leaves the saved version as it is', async () => {
    await saveDraft();
    await syncMail(client);
    const versions = await mailbox.list('Drafts');
    await saveDraft();
    expect(await mailbox.list('Drafts')).toEqual(versions);
  });

  test('a change of account moves the draft', async () => {
    const otherMailbox = await mailServer.createMailbox();
    await saveDraft();
    await saveDraft({ accountId: (await linkMailbox(client, otherMailbox)).id });
    expect(await mailbox.list('Drafts')).toEqual([]);
    expect(await otherMailbox.list('Drafts')).toHaveLength(1);
  });

  test('a deletion is carried out once the provider is back', async () => {
    await saveDraft();
    overrides.deleteDraft = rejectAsUnavailable;
    expect((await client.delete(`/drafts/${draftId}`)).status).toBe(204);
    delete overrides.deleteDraft;
    await expect
      .poll(() => server.runJob('delete-drafts').then(() => mailbox.list('Drafts')))
      .toEqual([]);
  });

  test('a save in flight does not outlive the send', async () => {
    const { paused, resume } = pauseProviderCall('saveDraft', 'before');
    const saving = saveDraft();
    await paused;
    await sendMail({ draftId });
    resume();
    await saving;
    expect(await mailbox.list('Drafts')).toEqual([]);
  });

  test('a failed send keeps its draft', async () => {
    await saveDraft();
    await sendMail({ draftId, to: [UNKNOWN_ADDRESS] });
    expect(await mailbox.list('Drafts')).toHaveLength(1);
  });

  test('a saved forward reopens as a forward', async () => {
    const { id: forwardOf } = await appendMessage({ html: '<p>Menu</p>' });
    await saveDraft({ forwardOf });
    await syncMail(client);
    const [{ id }] = await listMessages(client, { folder: 'drafts' });
    expect(await openDraft(id)).toMatchObject({
      draftId,
      forwardOf,
      body: 'Noon?',
      formattingRemoved: false,
    });
  });

  test("another client's draft is sent with its attachment, Bcc and thread, and then deleted", async () => {
    await appendMessage({ messageId: '<1@friend.example>' });
    const attachments = [{ filename: 'plan.pdf', content: 'plan' }];
    const { id } = await appendMessage(
      {
        html: '<p>Hello</p>',
        bcc: 'hidden@friend.example',
        inReplyTo: '<1@friend.example>',
        attachments,
      },
      'Drafts',
    );
    const draft = await openDraft(id);
    expect(draft).toMatchObject({
      body: 'Hello',
      bcc: ['hidden@friend.example'],
      formattingRemoved: true,
    });
    await sendMail(draft);
    expect(await parseDelivery()).toMatchObject({
      inReplyTo: '<1@friend.example>',
      attachments: [{ filename: 'plan.pdf', content: Buffer.from('plan') }],
    });
    await expect.poll(() => mailbox.list('Drafts')).toEqual([]);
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
