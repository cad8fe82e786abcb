import fc from 'fast-check';
import { simpleParser } from 'mailparser';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { decodeDataField } from '../../server/src/providers/google/part-content';
import { buildMessage } from '../support/mail-servers';
import { openMailbox } from './contract/fixture';
import { buildOutgoingMessage } from './contract/sending';
import { createErrorReply, setUpGmail } from './gmail-fixture';

const { createFixture, intercept, requests, deliveries } = setUpGmail();
const LARGE_FILE = randomBytes(700 * 1024);
const SEND = /^POST \/messages\/send$/;

describe('a large message', () => {
  async function deliverLargeMessage(fields = {}) {
    const { provider, deliver, listMessages } = await openMailbox(createFixture);
    const attachments = [{ filename: 'large.pdf', content: LARGE_FILE }];
    await deliver(await buildMessage({ attachments, ...fields }));
    return { provider, providerId: (await listMessages())[0].providerId };
  }

  function editParts(edit) {
    intercept(/^GET \/messages\/\w+$/, async (call, execute) => {
      const reply = await execute(call);
      if (reply.body.payload) edit(reply.body.payload.parts);
      return reply;
    });
  }

  async function fetchText({ provider, providerId }) {
    return (await simpleParser((await provider.fetchMessage(providerId)).source)).text;
  }

  it.each(['latin1', 'utf8'])(
    'reads text labelled Latin-1 that arrives as %s',
    async (encoding) => {
      const message = await deliverLargeMessage();
      editParts(([textPart]) => {
        textPart.headers = [{ name: 'CONTENT-TYPE', value: 'text/plain; charset=iso-8859-1' }];
        textPart.body.data = Buffer.from('Grüße', encoding).toString('base64url');
      });
      expect(await fetchText(message)).toBe('Grüße');
    },
  );

  it('reads text that is behind an attachment id', async () => {
    const message = await deliverLargeMessage();
    editParts(([textPart]) => (textPart.body = { attachmentId: 'text', size: 9 }));
    const body = { size: 9, data: Buffer.from('Long text').toString('base64url') };
    intercept(/attachments\/text$/, () => ({ status: 200, body }));
    expect(await fetchText(message)).toBe('Long text');
  });

  it("downloads an attachment after Gmail's id for it has changed", async () => {
    const { provider, providerId } = await deliverLargeMessage();
    const expiredIds = ['expired'];
    editParts(([, { body }]) => (body.attachmentId = expiredIds.pop() ?? body.attachmentId));
    const [{ id }] = (await provider.fetchMessage(providerId)).detachedAttachments;
    const { content } = await provider.openAttachment(providerId, id);
    expect((await buffer(content)).equals(LARGE_FILE)).toBe(true);
  });

  it('downloads an attachment that is the only part', async () => {
    const { provider, providerId } = await deliverLargeMessage({ text: undefined });
    const [{ id }] = (await provider.fetchMessage(providerId)).detachedAttachments;
    const { content } = await provider.openAttachment(providerId, id);
    expect((await buffer(content)).equals(LARGE_FILE)).toBe(true);
  });

  it('decodes an attachment reply however it is chunked and padded', async () => {
    const arbitraries = [
      fc.uint8Array(),
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom('', '=', '\\u003d'),
    ];
    const property = fc.asyncProperty(...arbitraries, async (bytes, chunkSize, padding) => {
      const json = `{\n  "size": 1,\n  "data": "${Buffer.from(bytes).toString('base64url')}${padding}"\n}`;
      const chunks = json
        .match(new RegExp(`.{1,${chunkSize}}`, 'gs'))
        .map((text) => Buffer.from(text));
      expect(await buffer(decodeDataField(chunks))).toEqual(Buffer.from(bytes));
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('sending', () => {
  async function sendMessage(fields = {}, overrides = {}) {
    const { provider } = await openMailbox(createFixture);
    const message = { ...(await buildOutgoingMessage(fields)), ...overrides };
    return { provider, message, result: await provider.send(message) };
  }

  it('reports the Message-ID that Gmail put in', async () => {
    const { message, result } = await sendMessage();
    expect(result.internetMessageId).not.toBe(message.internetMessageId);
    expect((await simpleParser(deliveries[0].source)).messageId).toBe(result.internetMessageId);
  });

  it('passes Bcc recipients in the header, where Gmail reads them', async () => {
    await sendMessage({ bcc: 'hidden@other.example' });
    expect(deliveries[0].to).toEqual(['ann@other.example', 'hidden@other.example']);
  });

  it('sends and downloads a 25 MiB attachment byte for byte', async () => {
    const file = randomBytes(25 * 1024 * 1024);
    const { provider } = await sendMessage({ attachments: [{ filename: 'a.pdf', content: file }] });
    const [{ providerId }] = (await provider.listMessages(null, null)).messages;
    const { content } = await provider.openAttachment(providerId, '1');
    expect((await buffer(content)).equals(file)).toBe(true);
  });

  it('names the thread, and sends without it where it was deleted', async () => {
    intercept(SEND, (call, execute) =>
      call.body.includes('{"threadId":"t1"}') ? createErrorReply(404, 'notFound') : execute(call),
    );
    await sendMessage({}, { providerThreadId: 't1' });
    expect(requests.filter((route) => SEND.test(route))).toHaveLength(2);
    expect(deliveries).toHaveLength(1);
  });

  it.each([
    ['a 5xx', createErrorReply(500, 'backendError')],
    ['a lost reply', null],
  ])('does not repeat a send after %s, and finds it in Sent', async (_name, reply) => {
    intercept(SEND, (call, execute) => execute(call).then(() => reply));
    const { provider, message, result } = await sendMessage();
    expect(result).toEqual({ status: 'unknown' });
    expect(deliveries).toHaveLength(1);
    expect(await provider.findSentMessage(message.internetMessageId, new Date())).not.toBeNull();
  });

  it('reports a send as sent although reading it back fails', async () => {
    intercept(/^GET \/messages\//, () => createErrorReply(500, 'backendError'));
    expect((await sendMessage()).result).toMatchObject({ status: 'sent' });
  });

  it('reports an invalid recipient as refused', async () => {
    intercept(SEND, () => createErrorReply(400, 'invalidArgument', 'Invalid To header'));
    expect((await sendMessage()).result).toMatchObject({ status: 'refused', reason: 'recipients' });
  });

  it('rejects as throttled at the sending limit', async () => {
    intercept(SEND, () => createErrorReply(429, 'rateLimitExceeded'));
    await expect(sendMessage()).rejects.toMatchObject({ kind: 'throttled' });
  });
});
