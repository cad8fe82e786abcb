import { describe, expect, test } from 'vitest';
import { postSend } from '../support/sending';
import {
  account,
  client,
  createRequest,
  listDeliveries,
  listRows,
  MINUTE_MS,
  overrides,
  rejectAsUnavailable,
  server,
  setUpSendingEnvironment,
  UNKNOWN_ADDRESS,
  uploadPlan,
} from '../support/sending-environment';

setUpSendingEnvironment();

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
