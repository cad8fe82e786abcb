import { messageSchema } from '@letterdone/core';
import { createHash, randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createMimeProcessor } from '../../server/src/mime/mime-processor';
import { linkMailbox, listMessages, syncMail } from '../support/mail-account';
import { addLargeAttachment, loadMailCases } from '../support/mail-cases';
import { isDovecotAvailable, startDovecot, startImapkit } from '../support/mail-servers';
import { startTestServer } from '../support/test-server';

const MAIL_CASES = loadMailCases();
/** The arrival time of the cases that have no usable Date header. */
const DEFAULT_ARRIVAL = '2025-03-05T12:00:00.000Z';

let server;
let imapkit;

beforeAll(async () => {
  [server, imapkit] = await Promise.all([startTestServer(), startImapkit()]);
});

afterAll(async () => {
  await server.stop();
  await imapkit.stop();
});

/** A minute after the Date header, so that a `date` taken from the arrival time fails the test. */
function getArrivalTime({ date }) {
  return date ? new Date(Date.parse(date) + 60_000) : new Date(DEFAULT_ARRIVAL);
}

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function downloadAttachment(client, messageId, attachmentId) {
  const response = await client.fetchRaw(`/messages/${messageId}/attachments/${attachmentId}`);
  const sha256 = hashBytes(Buffer.from(await response.arrayBuffer()));
  return { status: response.status, headers: Object.fromEntries(response.headers), sha256 };
}

/** Links a mailbox that holds only `message` for a new user. */
async function receiveMessage(message = {}, mailServer = imapkit) {
  const [client, mailbox] = await Promise.all([server.signIn(), mailServer.createMailbox()]);
  const uid = await mailbox.append('INBOX', message);
  await linkMailbox(client, mailbox);
  const [{ id }] = await listMessages(client);
  return { client, mailbox, uid, id, openMessage: () => client.get(`/messages/${id}`) };
}

describe.each([
  ['imapkit', 'whole', startImapkit, (source) => source],
  ['Dovecot', 'whole', startDovecot, (source) => source],
  ['Dovecot', 'before a large part', startDovecot, (source) => addLargeAttachment(source, 'last')],
  ['Dovecot', 'after a large part', startDovecot, (source) => addLargeAttachment(source, 'first')],
])('on %s', (serverName, layoutName, startMailServer, transformSource) => {
  describe.skipIf(serverName === 'Dovecot' && !isDovecotAvailable())(
    `mail cases, ${layoutName}`,
    () => {
      let client;
      let headers;

      beforeAll(async () => {
        const mailServer = await startMailServer();
        const mailbox = await mailServer.createMailbox();
        await mailbox.withClient(async (imap) => {
          for (const { source, expected } of MAIL_CASES) {
            await imap.append('INBOX', transformSource(source), [], getArrivalTime(expected));
          }
        });
        client = await server.signIn();
        await client.post('/accounts', mailbox.accountInput);
        await syncMail(client);
        headers = await listMessages(client);
        return () => mailServer.stop();
      });

      async function openCase(name, query = '') {
        const { expected } = MAIL_CASES.find(({ fileName }) => fileName === name);
        const { id } = headers.find(({ subject }) => subject === expected.subject);
        return messageSchema.parse((await client.get(`/messages/${id}${query}`)).body);
      }

      test.each(MAIL_CASES)('$fileName has its expected values', async ({ fileName, expected }) => {
        const message = await openCase(fileName);
        const text = message.text.replace(/\s+/g, ' ');
        expect(message).toMatchObject({
          subject: expected.subject,
          from: expected.fromAddress,
          fromName: expected.fromName,
          to: expected.to,
          date: new Date(expected.date ?? DEFAULT_ARRIVAL).toISOString(),
        });
        expect(message.simplified).toBeUndefined();
        for (const value of expected.textContains ?? []) expect(text).toContain(value);
        for (const value of expected.textExcludes ?? []) expect(text).not.toContain(value);
        for (const value of expected.snippetContains ?? [])
          expect(message.snippet).toContain(value);
        for (const value of expected.snippetExcludes ?? [])
          expect(message.snippet).not.toContain(value);
      });

      test.each(MAIL_CASES.filter(({ expected }) => expected.attachments))(
        '$fileName has its expected attachments',
        async ({ fileName, expected }) => {
          const { id, attachments, hasAttachments } = await openCase(fileName);
          const downloads = await Promise.all(
            attachments.map(async (attachment) => ({
              name: attachment.name,
              ...(await downloadAttachment(client, id, attachment.id)),
            })),
          );
          expect(hasAttachments).toBe(true);
          for (const attachment of expected.attachments) {
            expect(downloads).toContainEqual(
              expect.objectContaining({ status: 200, ...attachment }),
            );
          }
        },
      );

      test('sorts a message dated 2099 by its arrival', async () => {
        const message = await openCase('date-far-future.eml');
        expect(message.sortedAt).toBe(DEFAULT_ARRIVAL);
        expect(headers[0].id).not.toBe(message.id);
      });

      test('shows a cid picture without images=show', async () => {
        const message = await openCase('cid-image.eml');
        expect(message.html).toContain(
          'src="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAgAAAAI',
        );
        expect(message.blockedImages).toBe(0);
      });

      test('holds remote images only with images=show', async () => {
        const { fileName, expected } = MAIL_CASES.find((mailCase) => mailCase.expected.remoteUrls);
        const blocked = await openCase(fileName);
        const shown = await openCase(fileName, '?images=show');
        expect(expected.remoteUrls.filter((url) => blocked.html.includes(url))).toEqual([]);
        expect(expected.remoteUrls.filter((url) => !shown.html.includes(url))).toEqual([]);
        expect([blocked.blockedImages, shown.blockedImages]).toEqual([
          expected.remoteUrls.length,
          0,
        ]);
      });

      test('drops the meta charset of decoded HTML', async () => {
        expect((await openCase('html-meta-charset.eml')).html).not.toContain('charset');
      });

      test('joins the HTML parts around an attachment', async () => {
        expect((await openCase('apple-html-pdf-html.eml')).html).toMatch(
          /kitchen plan.*The fitter/s,
        );
      });

      test('gives plain mail no HTML', async () => {
        expect((await openCase('plain-text-angle-brackets.eml')).html).toBeNull();
      });

      test.each([
        ['list-with-reply-to.eml', ['walkers@example.net']],
        ['comma-in-display-names.eml', []],
      ])('%s has the Reply-To addresses %j', async (fileName, expectedAddresses) => {
        expect((await openCase(fileName)).replyTo).toEqual(expectedAddresses);
      });

      test.each([
        ['forwarded-message-unnamed.eml', 'message.eml'],
        ['calendar-invite-alternative.eml', 'invite.ics'],
      ])('%s lists its unnamed part as %s', async (fileName, expectedName) => {
        const { attachments } = await openCase(fileName);
        expect(attachments.map(({ name }) => name)).toContain(expectedName);
      });
    },
  );
});

describe('GET /messages/:id', () => {
  test('leaves the message unread on the mail server', async () => {
    const { mailbox, openMessage } = await receiveMessage();
    expect((await openMessage()).status).toBe(200);
    expect(await mailbox.list('INBOX')).toMatchObject([{ flags: [] }]);
  });

  test('follows a message that another client has just moved', async () => {
    const { mailbox, uid, openMessage } = await receiveMessage({ text: 'Hello' });
    await mailbox.move('INBOX', uid, 'Archive');
    expect(await openMessage()).toMatchObject({ status: 200, body: { text: 'Hello' } });
  });

  test('answers 404 for a deleted message', async () => {
    const { mailbox, uid, openMessage } = await receiveMessage();
    await mailbox.expunge('INBOX', uid);
    expect((await openMessage()).status).toBe(404);
  });

  test('answers 502 while the mail server is down', async () => {
    const mailServer = await startImapkit();
    const { openMessage } = await receiveMessage({}, mailServer);
    await mailServer.stop();
    expect((await openMessage()).status).toBe(502);
  });

  test('opens HTML past the nesting limit as text with its attachments', async () => {
    const attachments = [{ filename: 'plan.pdf', content: 'plan' }];
    const { openMessage } = await receiveMessage({
      html: `${'<div>'.repeat(5000)}Hello`,
      attachments,
    });
    expect((await openMessage()).body).toMatchObject({
      html: null,
      text: 'Hello',
      attachments: [{ name: 'plan.pdf' }],
      simplified: true,
    });
  });

  test('opens a message past the part limit as raw text', async () => {
    const parts = '--b\r\n\r\nHello\r\n'.repeat(1100);
    const { openMessage } = await receiveMessage(
      `Content-Type: multipart/mixed; boundary=b\r\n\r\n${parts}--b--\r\n`,
    );
    expect((await openMessage()).body).toMatchObject({
      text: expect.stringContaining('Hello'),
      simplified: true,
    });
  });
});

describe('GET /messages/:id/attachments/:attachmentId', () => {
  async function receiveAttachment(attachment) {
    const { client, id, openMessage } = await receiveMessage({ attachments: [attachment] });
    const [listed] = (await openMessage()).body.attachments;
    return { client, id, listed, download: await downloadAttachment(client, id, listed.id) };
  }

  describe.each([
    ['small', randomBytes(1000)],
    ['large', randomBytes(1_200_000)],
  ])('in a %s message', (_sizeName, content) => {
    test('sends the exact bytes', async () => {
      const { download } = await receiveAttachment({ filename: 'plan.pdf', content });
      expect(download).toMatchObject({
        status: 200,
        sha256: hashBytes(content),
        headers: { 'content-type': 'application/pdf' },
      });
    });

    test('gives a file name that is no path', async () => {
      const { listed, download } = await receiveAttachment({ filename: '../../план.pdf', content });
      expect(listed.name).toBe('план.pdf');
      expect(decodeURIComponent(download.headers['content-disposition'])).toMatch(
        /filename\*=UTF-8''план\.pdf$/i,
      );
    });
  });

  test.each(['page.html', 'logo.svg'])('does not let %s run on our origin', async (filename) => {
    const { download } = await receiveAttachment({ filename, content: '<script></script>' });
    expect(download.headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  test.each(['source-9', '9.9'])('answers 404 for the unknown id %s', async (attachmentId) => {
    const { client, id } = await receiveMessage();
    expect((await downloadAttachment(client, id, attachmentId)).status).toBe(404);
  });
});

test('the MIME processor aborts a task at its timeout', async () => {
  const workerUrl = new URL('../../dev/support/mime-worker.mjs', import.meta.url);
  const processor = createMimeProcessor(workerUrl, 50);
  onTestFinished(() => processor.close());
  // Each CSS syntax error costs time in proportion to the sheet, so this would take minutes.
  const source = Buffer.from(`Content-Type: text/html\r\n\r\n<style>p{${'a b;'.repeat(250_000)}`);
  await expect(processor.parseBody(source, { showRemoteImages: false })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
