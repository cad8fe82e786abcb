import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';
import { openMailbox, type FixtureFactory } from './fixture';

const START_MS = Math.floor(Date.now() / 1000) * 1000 - 5 * 24 * 60 * 60 * 1000;
const getTime = (seconds: number) => new Date(START_MS + seconds * 1000);

export function describeSearch(createFixture: FixtureFactory): void {
  /** Each message arrives at its `second`, which defaults to its index. */
  async function createSearchableMailbox(messages) {
    const mailbox = await openMailbox(createFixture);
    const handles = [];
    for (const [index, { second = index, ...fields }] of messages.entries()) {
      const date = getTime(second);
      handles.push(
        await mailbox.deliver(await buildMessage({ ...fields, date }), { receivedAt: date }),
      );
    }

    async function search(query, limit = 10) {
      const { providerIds, ...page } = await mailbox.provider.search({ text: '', ...query }, limit);
      const hits = await mailbox.provider.fetchHeaders(providerIds);
      const getSubject = (id) => hits.find(({ providerId }) => providerId === id).headers.subject;
      return { subjects: providerIds.map(getSubject), ...page };
    }

    async function expectTextHits(query, subjects: string[]) {
      const expected = mailbox.lacksTextSearch
        ? { subjects: [], truncated: true }
        : { subjects, truncated: false };
      expect(await search(query)).toMatchObject(expected);
    }
    return { mailbox, handles, search, expectTextHits };
  }

  describe('search', () => {
    it('requires every word, in the subject or the body', async () => {
      const { expectTextHits } = await createSearchableMailbox([
        { subject: 'Ferry', text: 'The timetable changed' },
        { subject: 'Train', text: 'The timetable changed' },
      ]);
      await expectTextHits({ text: 'timetable ferry' }, ['Ferry']);
    });

    it('finds accented and CJK words', async () => {
      const { expectTextHits } = await createSearchableMailbox([{ subject: 'Café 会議' }, {}]);
      await expectTextHits({ text: 'café 会議' }, ['Café 会議']);
    });

    it('reads query syntax as text', async () => {
      const { expectTextHits } = await createSearchableMailbox([{ subject: 'Ferry' }]);
      for (const text of ['-zebra', 'subject:ferry', 'zebra" OR "ferry', 'z%a) ALL\r\n\\']) {
        await expectTextHits({ text }, []);
      }
    });

    it('filters by sender', async () => {
      const { expectTextHits } = await createSearchableMailbox([
        { subject: 'from Kit', from: 'kit@other.example' },
        { subject: 'about Kit', text: 'kit@other.example' },
      ]);
      await expectTextHits({ from: 'kit@other.example' }, ['from Kit']);
    });

    it('filters by attachment', async () => {
      const attachments = [{ filename: 'plan.pdf', content: '%PDF' }];
      const { search } = await createSearchableMailbox([{ subject: 'plan', attachments }, {}]);
      expect(await search({ hasAttachment: true })).toMatchObject({ subjects: ['plan'] });
    });

    it('includes `after` and excludes `before`, to the second', async () => {
      const { search } = await createSearchableMailbox([{}, { subject: 'inside' }, {}]);
      const page = await search({ after: getTime(1), before: getTime(2) });
      expect(page.subjects).toEqual(['inside']);
    });

    it('pages by arrival time without splitting a second', async () => {
      const { search } = await createSearchableMailbox([
        { subject: 'tied', second: 5 },
        { subject: 'newest', second: 9 },
        { subject: 'tied', second: 5 },
        { subject: 'oldest', second: 1 },
      ]);
      const firstPage = await search({}, 2);
      const secondPage = await search({ before: getTime(5) }, 2);
      expect(firstPage).toMatchObject({ subjects: ['newest', 'tied', 'tied'], hasMore: true });
      expect(secondPage).toMatchObject({ subjects: ['oldest'], hasMore: false });
    });

    it('covers the archive but not the trash', async () => {
      const messages = [{ subject: 'trashed' }, { subject: 'archived' }];
      const { mailbox, handles, search } = await createSearchableMailbox(messages);
      await mailbox.moveToTrash(handles[0]);
      const [{ providerId }] = await mailbox.listMessages();
      const archive = await mailbox.provider.createFolder('Archive', 'archive');
      await mailbox.provider.moveMessages([providerId], archive.providerId);
      expect((await search({})).subjects).toEqual(['archived']);
    });
  });
}
