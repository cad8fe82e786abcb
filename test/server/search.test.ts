import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { searchIndex } from '../../server/src/messages/search-index';
import { listTablesContaining } from '../support/database-dump';
import { getDate, listAllSubjects, startIndexEnvironment } from '../support/index-environment';
import { listAllPages, syncMail } from '../support/mail-account';

let server, createAccount;

beforeAll(async () => {
  const environment = await startIndexEnvironment();
  ({ server, createAccount } = environment);
  return environment.stop;
});

describe('GET /search', () => {
  let client;
  let secondAccount;

  const search = (query) => listAllSubjects(client, `${new URLSearchParams(query)}`, '/search');

  beforeAll(async () => {
    const attachments = [{ filename: 'notes.txt', content: 'notes' }];
    const first = await createAccount([
      { subject: 'Café menu', from: 'Zoë Müller <zoe@sender.example>', date: getDate(1) },
      { subject: '100% "done"', attachments, date: getDate(2) },
      { subject: '来週の会議について', date: getDate(3) },
      ...['a', 'b', 'c'].map((subject) => ({ subject, text: 'The budget', date: getDate(5) })),
    ]);
    client = first.client;
    await first.mailbox.append('Trash', { subject: 'Deleted budget' });
    await first.mailbox.createFolder('Trash/Old');
    await first.mailbox.append('Trash/Old', { subject: 'Budget in a deleted folder' });
    await first.mailbox.append('Junk', { subject: 'Spam budget' });
    const messages = [
      { subject: 'Budget', date: getDate(4) },
      { subject: 'd', text: 'budget', date: getDate(6) },
    ];
    secondAccount = (await createAccount(messages, client)).account;
    await syncMail(client);
  });

  test.each([
    [{ q: 'CAFE' }, ['Café menu']],
    [{ q: 'menu mull' }, ['Café menu']],
    [{ q: '%' }, ['100% "done"']],
    [{ q: '“done”' }, ['100% "done"']],
    [{ q: '会議' }, ['来週の会議について']],
    [{ q: 'budget' }, ['Budget']],
    [{ from: 'zoe muller' }, ['Café menu']],
    [{ from: 'menu' }, []],
    [{ hasAttachment: true }, ['100% "done"']],
    [{ after: '2026-01-02', before: '2026-01-03' }, ['100% "done"']],
  ])('the index answers %j', async (query, expectedSubjects) => {
    expect(await search({ ...query, scope: 'index' })).toEqual(expectedSubjects);
  });

  test.each([1, 2, 50])('merges body matches by date in pages of %i', async (limit) => {
    expect(await search({ q: 'budget', limit })).toEqual(['d', 'c', 'b', 'a', 'Budget']);
  });

  test('hasAttachment=false leaves out mail with an attachment', async () => {
    expect(await search({ hasAttachment: false, before: '2026-01-03' })).toEqual(['Café menu']);
  });

  test('filters by account', async () => {
    expect(await search({ q: 'budget', accountId: secondAccount.id })).toEqual(['d', 'Budget']);
  });

  test('names a failed account, and still shows its index matches', async () => {
    vi.spyOn(server.context.accountProviders, 'withProvider').mockRejectedValueOnce(
      new Error('Injected'),
    );
    const { body } = await client.get(`/search?q=budget&accountId=${secondAccount.id}`);
    expect(body).toMatchObject({
      messages: [{ subject: 'Budget' }],
      failedAccounts: [secondAccount.id],
    });
  });

  test('names an account that cut its results short', async () => {
    const page = { providerIds: [], hasMore: false, truncated: true };
    vi.spyOn(server.context.accountProviders, 'withProvider').mockResolvedValueOnce(page);
    const { body } = await client.get(`/search?q=budget&accountId=${secondAccount.id}`);
    expect(body.truncatedAccounts).toEqual([secondAccount.id]);
  });
});

describe('the index search', () => {
  const HOUR_MS = 3_600_000;

  const searchSubjects = (client, query) =>
    listAllSubjects(client, `${new URLSearchParams({ ...query, scope: 'index' })}`, '/search');

  async function countEntriesRead(transaction) {
    const { rows } = await sql`
      select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables
      where relname = 'search_entries'
    `.execute(transaction);
    return Number(rows[0].count);
  }

  test('equals a filter over the unified list, for any words, time range and page size', async () => {
    const word = fc.constantFrom('alpha', 'beta', 'gamma', 'delta', 'omega');
    const time = fc.nat(20).map((step) => new Date(getDate(1).getTime() + step * 6 * HOUR_MS));
    const samples = fc.sample(fc.tuple(word, word, time), { seed: 1, numRuns: 45 });
    const messages = samples.map(([first, second, date], index) => ({
      subject: `${first} ${second} ${index}`,
      date,
    }));
    const { client, mailbox } = await createAccount(messages.slice(0, 15));
    await createAccount(messages.slice(15, 30), client);
    await mailbox.appendMany('INBOX', messages.slice(30));
    await syncMail(client);
    const headers = await listAllPages(client, '/messages?limit=200');

    const bound = time.map((date) => date.toISOString());
    const query = fc.record(
      {
        words: fc.array(word, { maxLength: 2 }),
        limit: fc.integer({ min: 3, max: 20 }),
        after: bound,
        before: bound,
      },
      { requiredKeys: ['words', 'limit'] },
    );
    const property = fc.asyncProperty(query, async ({ words, ...filters }) => {
      const { after = '0', before = '9' } = filters;
      const expectedSubjects = headers
        .filter(({ receivedAt }) => receivedAt >= after && receivedAt < before)
        .map(({ subject }) => subject)
        .filter((subject) => words.every((word) => subject.includes(word)));
      expect(await searchSubjects(client, { q: words.join(' '), ...filters })).toEqual(
        expectedSubjects,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('finds mail of a day whose text exceeds MAX_DAY_TEXT_BYTES', async () => {
    const fillers = Array.from({ length: 80 }, (_item, index) => ({
      subject: `${index}`.padEnd(900, 'x'),
      date: getDate(1),
    }));
    const { client, mailbox } = await createAccount([
      { subject: 'budget 1', date: getDate(1) },
      ...fillers,
    ]);
    await mailbox.append('INBOX', { subject: 'budget 2', date: getDate(1) });
    await syncMail(client);
    expect(await searchSubjects(client, { q: 'budget' })).toEqual(['budget 2', 'budget 1']);
  });

  test.each([
    ['on 200 days', (index) => getDate(index + 1)],
    ['on one day', () => getDate(1)],
  ])('reads few entries for a page of 5, with 200 matches %s', async (_name, getArrivalTime) => {
    const text = 'alpha beta gamma';
    const { account } = await createAccount(
      Array.from({ length: 200 }, (_item, index) => ({
        subject: text,
        date: getArrivalTime(index),
      })),
    );
    await sql`analyze`.execute(server.db);
    const readCount = await server.db.transaction().execute(async (transaction) => {
      const countBefore = await countEntriesRead(transaction);
      expect(
        await searchIndex(transaction, [account.id], { query: { text }, rowCount: 5 }),
      ).toHaveLength(5);
      return (await countEntriesRead(transaction)) - countBefore;
    });
    expect(readCount).toBeGreaterThanOrEqual(5);
    expect(readCount).toBeLessThan(20);
  });

  test('the purge removes the text of a deleted message, and keeps the rest of its day', async () => {
    const { client, mailbox } = await createAccount([
      { subject: 'expunged', date: getDate(1) },
      { subject: 'retained', date: getDate(1) },
    ]);
    await mailbox.expunge('INBOX', 1);
    await syncMail(client);
    server.clock.advance(31 * 24 * HOUR_MS);
    await server.runJob('purge-mail-index');
    expect(await listTablesContaining(server.db, 'expunged')).toEqual([]);
    expect(await searchSubjects(client, { q: 'retained' })).toEqual(['retained']);
  });

  test('is empty for a user without accounts', async () => {
    expect(await searchSubjects(await server.signIn(), { q: 'budget' })).toEqual([]);
  });
});
