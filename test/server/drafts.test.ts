import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { linkMailbox, listMessages, syncMail } from '../support/mail-account';
import {
  appendMessage,
  client,
  createRequest,
  mailbox,
  mailServer,
  overrides,
  parseDelivery,
  pauseProviderCall,
  rejectAsUnavailable,
  sendMail,
  server,
  setUpSendingEnvironment,
  UNKNOWN_ADDRESS,
} from '../support/sending-environment';

setUpSendingEnvironment();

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

  test('a replaced version is gone from the index after a check of Drafts alone', async () => {
    const checkedFolders = new Set();
    overrides.listChanges = (provider, folder, cursor) => {
      checkedFolders.add(folder);
      return provider.listChanges(folder, cursor);
    };
    await saveDraft();
    await expect.poll(() => listMessages(client, { folder: 'drafts' })).toHaveLength(1);
    const [{ id }] = await listMessages(client, { folder: 'drafts' });
    await saveDraft({ subject: 'Dinner' });
    await expect.poll(() => client.get(`/messages/${id}/header`)).toMatchObject({ status: 404 });
    expect(checkedFolders).toContain('Drafts');
    expect(checkedFolders).not.toContain('Trash');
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
