import { beforeAll, describe, expect, test } from 'vitest';
import { startIndexEnvironment } from '../support/index-environment';
import { syncMail } from '../support/mail-account';

let createAccount;

beforeAll(async () => {
  const environment = await startIndexEnvironment();
  ({ createAccount } = environment);
  return environment.stop;
});

describe('GET /contacts', () => {
  let client;

  beforeAll(async () => {
    const senders = [
      'Zoë Müller <Zoe@sender.example>',
      'zoe@sender.example',
      'no-reply@shop.example',
    ];
    const fixture = await createAccount(senders.map((from) => ({ from })));
    client = fixture.client;
    await fixture.mailbox.append('Sent', { to: 'Ben <ben@sender.example>' });
    await fixture.mailbox.append('Junk', { from: 'spammer@sender.example' });
    await syncMail(client);
  });

  test('lists recipients before senders, without spam and no-reply addresses', async () => {
    expect((await client.get('/contacts')).body.contacts).toEqual([
      { address: 'ben@sender.example', name: 'Ben' },
      { address: 'zoe@sender.example', name: 'Zoë Müller' },
    ]);
  });

  test('matches a name without its accents', async () => {
    expect((await client.get('/contacts?q=mull')).body.contacts).toMatchObject([
      { name: 'Zoë Müller' },
    ]);
  });
});
