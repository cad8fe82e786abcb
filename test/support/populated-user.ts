import { randomBytes, randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { buildTodoInput } from '../../dev/support/todo-input';
import { grantCredits } from '../../server/src/credits/adjustments';
import { linkMailbox, listMessages, syncMail } from './mail-account';
import { requestMailboxGrant } from './mailbox-consent';
import { createSendRequest, postSend, uploadFile } from './sending';

const MARKER_NAMES =
  'password subject body attachment searchWord todoTitle fileName upload sentBody scheduledBody draftBody question answer'.split(
    ' ',
  );
/** Keeps what follows it out of the snippet. */
const SNIPPET_FILLER = 'Nothing private here. '.repeat(12);

async function expectSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

async function addMail({ mailServer, google }, { client, markers, ids }) {
  const mailbox = await mailServer.createMailbox({ password: markers.password });
  await mailbox.appendMany('INBOX', [
    { from: 'mailer-daemon@mail.example', date: new Date(Date.now() - 60_000) },
    {
      subject: markers.subject,
      text: SNIPPET_FILLER + markers.body,
      attachments: [{ filename: 'plan.pdf', content: markers.attachment }],
    },
  ]);
  ids.account = (await linkMailbox(client, mailbox)).id;
  const [message] = await listMessages(client);
  Object.assign(ids, { message: message.id, thread: message.threadId });

  const googleAddress = `google-${mailbox.address}`;
  await google.addMailbox(googleAddress);
  const requestGrant = () =>
    requestMailboxGrant(client, google, { provider: 'google', address: googleAddress });
  ids.googleAccount = (
    await linkMailbox(client, { accountInput: { kind: 'google', ...(await requestGrant()) } })
  ).id;
  await requestGrant();

  await expectSuccess(
    client.post('/folders', { id: ids.folder, accountId: ids.account, name: 'Plans' }),
  );
  await expectSuccess(
    client.post('/messages/actions', {
      id: ids.request,
      action: 'read',
      messageIds: [ids.message],
    }),
  );
  await expectSuccess(client.get(`/search?q=${markers.searchWord}`));
  return mailbox;
}

async function addTodos({ server }, { client, markers, ids }) {
  const now = new Date().toISOString();
  const todo = buildTodoInput({ title: markers.todoTitle, source: 'fromEmail' }, now);
  const link = {
    accountId: ids.account,
    messageId: ids.message,
    subject: markers.subject,
    from: 'sam@sender.example',
    date: now,
  };
  await expectSuccess(client.put(`/todos/${ids.todo}`, { ...todo, link, waiting: true }));
  await server.runJob('read-bounces');

  const purgedId = randomUUID();
  await expectSuccess(client.put(`/todos/${purgedId}`, { ...todo, deleted: true }));
  await server.db
    .updateTable('todos')
    .set({ deleted_at: new Date(0) })
    .where('id', '=', purgedId)
    .execute();
  await server.runJob('purge-todos');
}

async function addOutgoingMail({ server }, { client, markers, ids }) {
  const createRequest = (marker, fields) =>
    createSendRequest(ids.account, { body: SNIPPET_FILLER + marker, ...fields });
  ids.upload = (await expectSuccess(uploadFile(client, markers.fileName, markers.upload))).id;
  await expectSuccess(postSend(client, createRequest(markers.sentBody, { id: ids.request })));
  await expectSuccess(
    postSend(
      client,
      createRequest(markers.scheduledBody, {
        id: ids.scheduledSend,
        attachmentIds: [ids.upload],
        sendAt: '2999-01-01T00:00:00Z',
      }),
    ),
  );
  await expectSuccess(client.put(`/drafts/${ids.draft}`, createRequest(markers.draftBody)));

  const findFinishedSend = () =>
    server.db
      .selectFrom('sends')
      .select('id')
      .where('id', '=', ids.request)
      .where('next_attempt_at', 'is', null)
      .executeTakeFirst();
  await vi.waitUntil(findFinishedSend, { timeout: 30_000 });
  await syncMail(client);
  ids.draftMessage = (await listMessages(client, { folder: 'drafts' }))[0].id;
}

async function addAiUse({ server, model, store }, { client, markers, ids }) {
  await store.sendEvent(client.user.id, 'purchase');
  await grantCredits(server.db, client.user.id, 10_000, new Date());
  model.setScript({ text: markers.answer });
  const question = { id: ids.request, messageIds: [ids.message], question: markers.question };
  ids.chatThread = (await expectSuccess(client.post('/ai/chat', question))).threadId;
  model.setScript({});
}

/**
 * A user who has used every feature of a full environment. `markers` holds a unique text for each
 * kind of private value, and `ids` one id of each kind.
 */
export async function createPopulatedUser(environment) {
  const createMarker = (name) => [name, `${name}${randomBytes(6).toString('hex')}`];
  const chosenIdNames = ['request', 'folder', 'todo', 'scheduledSend', 'draft'];
  const user = {
    client: await environment.server.signIn(),
    markers: Object.fromEntries(MARKER_NAMES.map(createMarker)),
    ids: Object.fromEntries(chosenIdNames.map((name) => [name, randomUUID()])),
  };
  await expectSuccess(
    environment.server.anonymous.post('/auth/email-link', { email: user.client.user.email }),
  );
  const mailbox = await addMail(environment, user);
  await addTodos(environment, user);
  await addOutgoingMail(environment, user);
  await addAiUse(environment, user);
  await syncMail(user.client);
  return { ...user, mailbox };
}
