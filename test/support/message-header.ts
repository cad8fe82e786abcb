import { randomUUID } from 'node:crypto';

let headerCount = 0;

/** Creates a read inbox header. Without `receivedAt`, each one is newer than the previous. */
export function createHeader(fields = {}) {
  headerCount += 1;
  const receivedAt =
    fields.receivedAt ?? new Date(Date.UTC(2026, 0, 1, 0, 0, headerCount)).toISOString();
  return {
    id: randomUUID(),
    accountId: '00000000-0000-4000-8000-000000000000',
    threadId: randomUUID(),
    folder: 'inbox',
    from: 'leasing@harbour.example',
    fromName: 'Harbour Properties',
    to: ['me@work.example'],
    subject: 'Lease renewal',
    snippet: 'Your lease comes up for renewal',
    date: receivedAt,
    receivedAt,
    sortedAt: receivedAt,
    snoozedUntil: null,
    unread: false,
    hasAttachments: false,
    labels: [],
    ...fields,
  };
}
