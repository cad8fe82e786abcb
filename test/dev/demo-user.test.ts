import { beforeAll, expect, test } from 'vitest';
import { createDemoDates } from '../../dev/demo/dates';
import { addDemoMailboxes } from '../../dev/demo/mailboxes';
import { DEMO_USER_EMAIL, seedDemoUser } from '../../dev/demo/user';
import { startMailProviders } from '../../dev/stand-ins/mail-providers';
import { createServiceGroup } from '../../dev/support/service-group';
import { listMessages } from '../support/mail-account';
import { startTestServer } from '../support/test-server';

let client;

beforeAll(async () => {
  const services = createServiceGroup();
  const providers = await startMailProviders(services);
  const { google, microsoft } = providers;
  const server = services.add(
    await startTestServer({
      environment: { ...google.settings, ...microsoft.settings },
      partOptions: { vendors: { google: google.endpoints, microsoft: microsoft.endpoints } },
    }),
  );
  const dates = createDemoDates(new Date());
  await addDemoMailboxes(providers, dates, 'https://images.example');
  await seedDemoUser(server.context, providers, dates, new AbortController().signal);
  client = await server.signIn(DEMO_USER_EMAIL);
  return () => services.stop();
});

test('the demo inbox has at least 60 messages', async () => {
  expect((await listMessages(client)).length).toBeGreaterThanOrEqual(60);
});

test('a demo thread includes the replies in Sent', async () => {
  const messages = await listMessages(client);
  const { threadId } = messages.find(({ subject }) => subject.includes('spring catalogue'));
  const sentMessages = await listMessages(client, { folder: 'sent' });
  expect(sentMessages.filter((message) => message.threadId === threadId)).toHaveLength(2);
});

test('the demo to-dos link to available messages', async () => {
  const { body } = await client.get('/todos');
  const links = body.todos.flatMap(({ link }) => link ?? []);
  expect(new Set(links.map(({ available }) => available))).toEqual(new Set([true]));
});
