import { array, assert, boolean, integer, property, record } from 'fast-check';
import { findNewMail } from '../../utils/mailAlerts';

const START_TIME = Date.parse('2027-01-08T09:00:00Z');
const MINUTE_MS = 60_000;
const EMPTY_CURSOR = { startTime: START_TIME, seenTimes: {} };

const getTime = (minute: number) => START_TIME + minute * MINUTE_MS;

function createMessage(id: string, minute: number, fields = {}) {
  const receivedAt = new Date(getTime(minute)).toISOString();
  return { id, receivedAt, sortedAt: receivedAt, unread: true, ...fields };
}

/** Runs one check for each page, and returns the ids that they announce. */
function listAnnouncedIds(...pages) {
  let cursor = EMPTY_CURSOR;
  return pages.flatMap(({ minute = 10, nextCursor = null, messages }) => {
    const result = findNewMail(cursor, { messages, nextCursor }, getTime(minute));
    cursor = result.nextCursor;
    return result.newMessages.map(({ id }) => id);
  });
}

test('older mail that a first sync indexes is not announced', () => {
  expect(
    listAnnouncedIds({ messages: [createMessage('new', 1), createMessage('old', -1)] }),
  ).toEqual(['new']);
});

test('mail that is indexed after a later one is announced', () => {
  const later = createMessage('later', 5);
  expect(
    listAnnouncedIds({ messages: [later] }, { messages: [later, createMessage('earlier', 4)] }),
  ).toEqual(['later', 'earlier']);
});

test('mail that is marked unread again is not announced', () => {
  expect(
    listAnnouncedIds(
      { messages: [createMessage('read', 1, { unread: false })] },
      { messages: [createMessage('read', 1)] },
    ),
  ).toEqual([]);
});

test('mail that moves up from the second page is not announced', () => {
  expect(
    listAnnouncedIds(
      { messages: [createMessage('first', 5)], nextCursor: 'more' },
      { messages: [createMessage('second', 4)] },
    ),
  ).toEqual(['first']);
});

test('no sequence of pages announces a message twice', () => {
  const page = record({
    minutes: array(integer({ min: -2, max: 30 }).map((step) => step * 100)),
    hasMore: boolean(),
  });
  assert(
    property(array(page), (pages) => {
      const ids = listAnnouncedIds(
        ...pages.map(({ minutes, hasMore }, index) => ({
          minute: index * 400,
          nextCursor: hasMore ? 'more' : null,
          messages: [...new Set(minutes)]
            .sort((first, second) => second - first)
            .map((minute) => createMessage(`m${minute}`, minute)),
        })),
      );
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});
