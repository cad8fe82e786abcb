import fc from 'fast-check';
import { sanitizeFileName } from '../../utils/files';
import { splitLinks } from '../../utils/links';
import { applyActionToUnreadCounts } from '../../utils/listChanges';
import { createMailActions, invertActions } from '../../utils/mailActions';
import { createSearchQuery, mergeSearchResults, searchHeaders } from '../../utils/mailSearch';
import { compareNewestFirst } from '../../utils/messageFilter';
import { applyActionToPages, findDueCursor, listRows, mergePage } from '../../utils/messagePages';
import { getInitials } from '../../utils/people';
import { splitQuotation } from '../../utils/quotations';
import { listTimePresets } from '../../utils/timePresets';
import { createHeader } from '../support/message-header';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const INBOX = { folder: 'inbox' };
const WHOLE_LIST = { startIndex: 0, endIndex: Infinity };

const headerArbitrary = fc
  .record({ id: fc.uuid(), second: fc.nat(30), unread: fc.boolean(), labels: fc.subarray(['Tax']) })
  .map(({ second, ...fields }) =>
    createHeader({ ...fields, receivedAt: new Date(second * 1000).toISOString() }),
  );
const mailboxArbitrary = fc
  .uniqueArray(headerArbitrary, { selector: ({ id }) => id, maxLength: 40, size: 'max' })
  .map((rows) => rows.sort(compareNewestFirst));
const operationArbitrary = fc.constantFrom(
  ...['archive', 'trash', 'spam', 'read', 'unread'].map((action) => ({ action })),
  ...['move', 'label', 'unlabel'].map((action) => ({
    action,
    folder: 'label-id',
    customFolder: { name: 'Tax', isLabel: true },
  })),
  { action: 'move', folder: 'sent' },
  { action: 'snooze', until: '2030-01-01T00:00:00.000Z' },
);
const actionCaseArbitrary = mailboxArbitrary.chain((mailbox) =>
  fc
    .tuple(operationArbitrary, fc.subarray(mailbox))
    .map(([operation, rows]) => ({ mailbox, actions: createMailActions(operation, rows) })),
);

function createMailbox(messageCount) {
  return Array.from({ length: messageCount }, () => createHeader()).reverse();
}

function fetchPage(pages, mailbox, cursor, limit = 5) {
  const remaining = mailbox.filter(
    (row) => !cursor || compareNewestFirst(JSON.parse(cursor), row) < 0,
  );
  const messages = remaining.slice(0, limit).map((row) => ({ ...row }));
  const nextCursor = remaining.length > limit ? JSON.stringify(messages.at(-1)) : null;
  const generation = (pages[0]?.generation ?? 0) + (cursor ? 0 : 1);
  return mergePage(pages, { cursor, generation }, { messages, nextCursor });
}

function fetchAllPages(mailbox, cachedPages = [], limit = 5) {
  let pages = fetchPage(cachedPages, mailbox, null, limit);
  while (findDueCursor(pages, WHOLE_LIST)) {
    pages = fetchPage(pages, mailbox, findDueCursor(pages, WHOLE_LIST), limit);
  }
  return pages;
}

function applyActions(pages, actions, filter = INBOX) {
  return listRows(
    actions.reduce((result, action) => applyActionToPages(result, action, filter), pages),
  );
}

describe('list pages', () => {
  test("converge on the server's list after any arrivals and removals", () => {
    const versions = mailboxArbitrary.chain((rows) =>
      fc.tuple(fc.subarray(rows), fc.subarray(rows)),
    );
    fc.assert(
      fc.property(versions, ([before, after]) => {
        expect(listRows(fetchAllPages(after, fetchAllPages(before), 8))).toEqual(after);
      }),
    );
  });

  test('keep the later pages when new mail arrives', () => {
    const mailbox = createMailbox(20);
    const grownMailbox = [createHeader(), ...mailbox];
    expect(listRows(fetchPage(fetchAllPages(mailbox), grownMailbox, null, 10))).toEqual(
      grownMailbox,
    );
  });

  test('keep the identity of an unchanged row that shifts', () => {
    const mailbox = createMailbox(3);
    const pages = fetchAllPages(mailbox);
    expect(fetchPage(pages, [createHeader(), ...mailbox], null)[0].rows[1]).toBe(pages[0].rows[0]);
  });

  test('refetch only the stale page in view', () => {
    const mailbox = createMailbox(40);
    const range = { startIndex: 26, endIndex: 28 };
    const pages = fetchPage(fetchAllPages(mailbox), mailbox, null);
    expect(findDueCursor(pages, range)).toBe(pages[5].cursor);
    expect(findDueCursor(fetchPage(pages, mailbox, pages[5].cursor), range)).toBeNull();
  });
});

describe('an action', () => {
  test('followed by its inverse restores the list', () => {
    fc.assert(
      fc.property(actionCaseArbitrary, ({ mailbox, actions }) => {
        expect(
          applyActions(fetchAllPages(mailbox), [...actions, ...invertActions(actions)]),
        ).toEqual(mailbox);
      }),
    );
  });

  test('changes nothing in a list that already reflects it', () => {
    fc.assert(
      fc.property(actionCaseArbitrary, ({ mailbox, actions }) => {
        const pages = fetchAllPages(mailbox);
        expect(applyActions(pages, [...actions, ...actions])).toEqual(applyActions(pages, actions));
      }),
    );
  });

  test('keeps the unread count equal to the unread rows of the inbox', () => {
    const { accountId } = createHeader();
    const countUnread = (rows) => ({ [accountId]: rows.filter((row) => row.unread).length });
    fc.assert(
      fc.property(actionCaseArbitrary, ({ mailbox, actions }) => {
        const expected = countUnread(applyActions(fetchAllPages(mailbox), actions));
        expect(actions.reduce(applyActionToUnreadCounts, countUnread(mailbox))).toEqual(expected);
      }),
    );
  });

  test('on several accounts is one request for each', () => {
    const rows = ['work', 'home', 'work'].map((accountId) => createHeader({ accountId }));
    expect(createMailActions({ action: 'archive' }, rows)).toMatchObject([
      { accountId: 'work', messageIds: [rows[0].id, rows[2].id] },
      { accountId: 'home', messageIds: [rows[1].id] },
    ]);
  });

  test("on a long conversation stays within the server's limit", () => {
    const messageIds = Array.from({ length: 1500 }, (_, index) => String(index));
    const actions = createMailActions({ action: 'archive' }, [
      createHeader({ thread: { messageIds } }),
    ]);
    expect(actions.map((action) => action.messageIds.length)).toEqual([1000, 500]);
  });

  test('that reads a conversation is undone for only the messages that were unread', () => {
    const row = createHeader({
      id: 'new',
      thread: { messageIds: ['old', 'new'], unreadMessageIds: ['old'] },
    });
    expect(invertActions(createMailActions({ action: 'read' }, [row]))).toMatchObject([
      { operation: { action: 'unread' }, messageIds: ['old'] },
    ]);
  });

  test('that archives snoozed mail is undone with its return time', () => {
    const rows = [createHeader({ snoozedUntil: '2030-01-01T00:00:00.000Z' })];
    const actions = createMailActions({ action: 'archive' }, rows);
    expect(
      applyActions(fetchAllPages(rows), [...actions, ...invertActions(actions)], {
        folder: 'snoozed',
      }),
    ).toEqual(rows);
  });

  test("adds its rows to the destination's list", () => {
    const row = createHeader();
    const actions = createMailActions({ action: 'archive' }, [row]);
    expect(applyActions(fetchAllPages([]), actions, { folder: 'archive' })).toEqual([
      { ...row, folder: 'archive' },
    ]);
  });

  test("that archives leaves the row in a label's list", () => {
    const rows = createMailbox(1);
    const actions = createMailActions({ action: 'archive' }, rows);
    expect(applyActions(fetchAllPages(rows), actions, { folder: 'label-id' })).toHaveLength(1);
  });
});

describe('search', () => {
  test.each([
    ['Café Müller', 'muller CAFE', 1],
    ['請求書の件', '請求書', 1],
    ['50% "off"', '50% "off"', 1],
    ['500 copies', '50%', 0],
  ])('of the subject %s for %s has %d matches', (subject, text, expectedCount) => {
    expect(searchHeaders([createHeader({ subject })], createSearchQuery(text, {}))).toHaveLength(
      expectedCount,
    );
  });

  test('for one day covers that whole local day', () => {
    const times = [
      new Date(2026, 2, 8, 23, 59),
      new Date(2026, 2, 9),
      new Date(2026, 2, 9, 23, 59),
      new Date(2026, 2, 10),
    ];
    const headers = times.map((time) => createHeader({ receivedAt: time.toISOString() }));
    const query = createSearchQuery('', { startDate: '2026-03-09', endDate: '2026-03-09' });
    expect(searchHeaders(headers, query)).toEqual(headers.slice(1, 3));
  });

  test('merges sources by date without duplicates, up to the next page', () => {
    const [first, second, third, fourth] = createMailbox(4);
    const pages = [{ messages: [first, third], nextCursor: 'next' }];
    expect(mergeSearchResults(pages, [fourth, second, first])).toEqual([first, second, third]);
  });
});

test('time presets are distinct, ascending and in the future', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) }), (now) => {
      const times = [now, ...listTimePresets(now).map(({ until }) => Date.parse(until))];
      expect(times).toEqual([...new Set(times)].sort((left, right) => left - right));
    }),
  );
});

describe('splitLinks', () => {
  test.each([
    ['See https://a.example/x?y=1.', 'https://a.example/x?y=1'],
    ['(at https://a.example/x)', 'https://a.example/x'],
    ['(https://a.example/Tea_(meal))', 'https://a.example/Tea_(meal)'],
    ['<https://a.example>', 'https://a.example'],
    ['詳細はhttps://a.example/x。どうぞ', 'https://a.example/x'],
    ['www.a.example, then', 'https://www.a.example'],
    ['Write to ana+x@a.example.', 'mailto:ana+x@a.example'],
    ['javascript:alert(1)', undefined],
  ])('%s links to %s', (text, expectedUrl) => {
    expect(splitLinks(text).find(({ url }) => url)?.url).toBe(expectedUrl);
  });

  test('loses no text', () => {
    const fragment = fc.oneof(fc.string(), fc.webUrl(), fc.emailAddress());
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const text = fragments.join('');
        expect(
          splitLinks(text)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });
});

describe('splitQuotation', () => {
  test('separates a trailing quotation with its attribution', () => {
    expect(splitQuotation('Yes.\n\nAna wrote:\n\n> Friday?\n>\n> > When?\n')).toEqual({
      ownText: 'Yes.',
      quotation: 'Ana wrote:\n\nFriday?\n\n> When?',
    });
  });

  test("keeps the sender's own sentence before a quotation", () => {
    expect(splitQuotation('Hi,\nThis is wrong:\n> Friday').ownText).toBe('Hi,\nThis is wrong:');
  });

  test.each(['> Friday?\nYes.', 'Ana wrote:\n> Friday?'])('keeps %j whole', (text) => {
    expect(splitQuotation(text)).toEqual({ ownText: text, quotation: '' });
  });
});

describe('sanitizeFileName', () => {
  test.each([
    ['Renewal form.pdf', 'Renewal form.pdf'],
    ['../../session.json', '_.._session.json'],
    ['..', 'attachment'],
    ['photo\u202egpj.exe', 'photo_gpj.exe'],
    [`${'請'.repeat(300)}.pdf`, `${'請'.repeat(70)}.pdf`],
  ])('converts case %#', (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });

  test('always gives one visible path segment', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'./\\% a\0') }), (name) => {
        expect(sanitizeFileName(name)).toMatch(/^[^./\\%][^/\\%]*$/);
      }),
    );
  });
});

test.each([
  ['Harbour Properties', 'HP'],
  ['ana.lopez@a.example', 'AL'],
  ["Émile O'Neil", 'ÉO'],
  ['🎉 Sale', 'S'],
  ['', '?'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
