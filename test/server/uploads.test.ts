import { MAX_ATTACHMENT_BYTES } from '@letterdone/core';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { describe, expect, onTestFinished, test } from 'vitest';
import { uploadFile } from '../support/sending';
import {
  client,
  DAY_MS,
  listRows,
  overrides,
  parseDelivery,
  sendMail,
  server,
  setUpSendingEnvironment,
  uploadPlan,
} from '../support/sending-environment';

setUpSendingEnvironment();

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
