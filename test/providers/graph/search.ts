import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSearch, hasWords } from '../../../server/src/providers/microsoft/search-syntax';
import { buildMessage } from '../../support/mail-servers';

export function describeGraphSearch(openMailbox): void {
  async function deliverFerryMessages(times: string[]) {
    const mailbox = await openMailbox();
    const source = await buildMessage({ subject: 'ferry', cc: 'kit@other.example' });
    for (const time of times) await mailbox.deliver(source, { receivedAt: new Date(time) });
    return mailbox;
  }

  describe('$search', () => {
    it.each([false, true])(
      'returns immutable ids where searchAppliesIdType is %s',
      async (value) => {
        const { provider, standIn, listMessages } = await deliverFerryMessages(['2026-03-01']);
        standIn.searchAppliesIdType = value;
        const [{ providerId }] = await listMessages();
        expect((await provider.search({ text: 'ferry' }, 10)).providerIds).toEqual([providerId]);
      },
    );

    it('finds a word among the recipients', async () => {
      const { provider } = await deliverFerryMessages(['2026-03-01']);
      expect((await provider.search({ text: 'kit' }, 10)).providerIds).toHaveLength(1);
    });

    it('applies exact time bounds to words, across pages', async () => {
      const times = ['2026-03-01T09:00Z', '2026-03-01T10:00Z', '2026-03-01T11:00Z'];
      const { provider, standIn, listMessages } = await deliverFerryMessages(times);
      const [, { providerId }] = await listMessages();
      standIn.maxPageSize = 1;
      const query = { text: 'ferry', after: new Date(times[1]), before: new Date(times[2]) };
      expect((await provider.search(query, 10)).providerIds).toEqual([providerId]);
    });

    it('keeps any text inside quoted phrases', () => {
      const fragment = fc.oneof(
        fc.string(),
        fc.constantFrom('"', '\\', '*', '”', ' OR ', ')', '\n'),
      );
      const anyText = fc.array(fragment).map((fragments) => fragments.join(''));
      const property = fc.property(anyText, (text) => {
        const search = buildSearch({ text, from: text });
        fc.pre(hasWords({ text }) && search !== null);
        const syntax = search.replace(/\\"[^"\\*”]+\\"/g, 'P');
        expect(syntax).toMatch(/^"(\(P OR recipients:P\) AND )+from:P( AND from:P)*"$/);
      });
      fc.assert(property, { seed: 1, numRuns: 300 });
    });
  });
}
