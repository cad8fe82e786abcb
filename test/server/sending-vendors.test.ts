import { simpleParser } from 'mailparser';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startFullEnvironment } from '../support/full-environment';
import { linkMailbox, listMessages, syncMail } from '../support/mail-account';
import { buildMessage } from '../support/mail-servers';
import { createAddress } from '../support/mail-servers/test-mailbox';
import { requestMailboxGrant } from '../support/mailbox-consent';
import { createSendRequest, postSend, uploadFile } from '../support/sending';

let environment;

beforeAll(async () => {
  environment = await startFullEnvironment();
});
afterAll(() => environment.stop());

describe.each(['google', 'microsoft'])('sending from a %s account', (kind) => {
  let client, account, original;

  beforeEach(async () => {
    const vendor = environment[kind];
    const address = createAddress();
    await vendor.addMailbox(address);
    await vendor.appendMessage(
      address,
      'INBOX',
      await buildMessage({ subject: 'Lunch', messageId: '<1@friend.example>' }),
    );
    client = await environment.server.signIn();
    const grant = await requestMailboxGrant(client, vendor, { provider: kind, address });
    account = await linkMailbox(client, { accountInput: { kind, ...grant } });
    [original] = await listMessages(client);
    environment.vendorDeliveries.length = 0;
  });

  const parseDelivery = () => simpleParser(environment.vendorDeliveries[0].source);

  async function listSyncedMessages(folder) {
    await syncMail(client);
    return listMessages(client, { folder });
  }

  test("a repeated reply gives one delivery, and one Sent copy in the original's thread", async () => {
    const request = createSendRequest(account.id, { subject: 'Re: Lunch', inReplyTo: original.id });
    await postSend(client, request);
    await postSend(client, request);
    expect(environment.vendorDeliveries).toHaveLength(1);
    expect((await parseDelivery()).inReplyTo).toBe('<1@friend.example>');
    expect(await listSyncedMessages('sent')).toMatchObject([{ threadId: original.threadId }]);
  });

  test('the Sent copy is listed without a sync request', async () => {
    await postSend(client, createSendRequest(account.id));
    await expect.poll(() => listMessages(client, { folder: 'sent' })).toHaveLength(1);
  });

  test('an attachment above the size of one request arrives byte for byte', async () => {
    const content = randomBytes(5_500_000);
    const upload = await uploadFile(client, 'plan.pdf', content);
    await postSend(client, createSendRequest(account.id, { attachmentIds: [upload.body.id] }));
    expect((await parseDelivery()).attachments[0].content.equals(content)).toBe(true);
  });

  test('a draft is replaced, reopened, and deleted by its send', async () => {
    const draftId = randomUUID();
    await client.put(`/drafts/${draftId}`, createSendRequest(account.id));
    await client.put(`/drafts/${draftId}`, createSendRequest(account.id, { body: 'At one?' }));
    const drafts = await listSyncedMessages('drafts');
    expect(drafts).toHaveLength(1);
    const { body: draft } = await client.post(`/messages/${drafts[0].id}/draft`);
    expect(draft).toMatchObject({ draftId, body: 'At one?' });
    await postSend(client, createSendRequest(account.id, draft));
    await expect.poll(() => listSyncedMessages('drafts')).toEqual([]);
  });
});
