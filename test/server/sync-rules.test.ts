import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ProviderError } from '../../server/src/providers/provider-error';
import { createChangeSet } from '../../server/src/sync/change-set';
import { getRetryDelayMs } from '../../server/src/sync/retry-policy';
import { applyOperation } from '../../server/src/sync/store/action-queue';
import { assignThreads, getMessageKeys } from '../../server/src/sync/store/assign-threads';

const createKeys = (internetMessageId: string, referenceIds: string[] = [], subject = 'Plans') =>
  getMessageKeys({ providerThreadId: null, headers: { internetMessageId, referenceIds, subject } });

describe('assignThreads', () => {
  test('joins a chain of In-Reply-To headers in any order', () => {
    const chain = [1, 2, 3, 4, 5].map((index) => createKeys(`<${index}>`, [`<${index - 1}>`]));
    const property = fc.property(fc.shuffledSubarray(chain, { minLength: 5 }), (messages) => {
      expect(new Set(assignThreads(messages, []).threadIds).size).toBe(1);
    });
    fc.assert(property, { seed: 1 });
  });

  test('reports the stored thread that a message merges into another', () => {
    const { changedKeys, threadIds } = assignThreads(
      [createKeys('<1>'), createKeys('<3>', ['<2>'])],
      [],
    );
    const { mergedThreadIds } = assignThreads([createKeys('<2>', ['<1>'])], changedKeys);
    expect([...mergedThreadIds]).toEqual([[threadIds[1], threadIds[0]]]);
  });

  test('separates messages that share only a reused Message-ID', () => {
    const messages = [createKeys('<1>', [], 'Invoice'), createKeys('<1>', [], 'Receipt')];
    expect(new Set(assignThreads(messages, []).threadIds).size).toBe(2);
  });
});

describe('createChangeSet', () => {
  const added = {
    type: 'added',
    message: { providerId: '1', unread: true, folderProviderIds: ['INBOX'] },
  };

  test('applies an update to a message added in the same page', () => {
    const changeSet = createChangeSet([added, { type: 'updated', providerId: '1', unread: false }]);
    expect(changeSet.added.get('1')).toEqual({ ...added.message, unread: false });
  });

  test('drops a message that was added and then removed', () => {
    expect(createChangeSet([added, { type: 'removed', providerId: '1' }]).added.size).toBe(0);
  });
});

test('a move keeps only the labels in keptFolderIds', () => {
  const operation = { type: 'move', folderId: 'archive', keptFolderIds: ['work', 'travel'] };
  const { folderIds } = applyOperation({ folderIds: ['inbox', 'work'], unread: true }, operation);
  expect(folderIds).toEqual(['archive', 'work']);
});

describe('getRetryDelayMs', () => {
  test('obeys retryAfterMs of a throttled provider', () => {
    const error = new ProviderError('throttled', 'Injected', { retryAfterMs: 90_000 });
    expect(getRetryDelayMs(error, 1)).toBe(90_000);
  });

  test('stays within 20 s through a short outage', () => {
    expect(getRetryDelayMs(new ProviderError('unavailable', 'Injected'), 30)).toBeLessThanOrEqual(
      20_000,
    );
  });
});
