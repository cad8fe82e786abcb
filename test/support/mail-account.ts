import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

/** Runs the user's queued actions and waits until the index has every folder's current state. */
export async function syncMail(client) {
  let response;
  do response = await client.post('/sync');
  while (response.status === 202);
  expect(response.body).toEqual({ done: true, failedAccounts: [] });
}

/** Links `mailbox` through the API, waits for its first sync and returns the MailAccount. */
export async function linkMailbox(client, mailbox) {
  const response = await client.post('/accounts', mailbox.accountInput);
  expect(response).toMatchObject({ status: 201 });
  const getAccount = async () =>
    (await client.get('/accounts')).body.accounts.find(({ id }) => id === response.body.id);
  // The global expect.poll does not work in concurrent tests.
  await vi.waitUntil(async () => !(await getAccount()).syncing, { timeout: 30_000, interval: 25 });
  return getAccount();
}

/** The first page of `GET /messages`. `query` is an object such as `{ folder: 'archive' }`. */
export async function listMessages(client, query = {}) {
  const response = await client.get(`/messages?${new URLSearchParams({ limit: '200', ...query })}`);
  expect(response).toMatchObject({ status: 200 });
  return response.body.messages;
}

/** Posts an action under a new id. `fields` adds to the body, such as `{ folder }`. */
export function postAction(client, action: string, messageIds: string[], fields = {}) {
  return client.post('/messages/actions', { id: randomUUID(), action, messageIds, ...fields });
}

/** Follows `nextCursor` to the end. `path` has a query string, such as `/search?q=plan`. */
export async function listAllPages(client, path: string) {
  const messages = [];
  let cursorParameter = '';
  do {
    const response = await client.get(path + cursorParameter);
    expect(response).toMatchObject({ status: 200 });
    messages.push(...response.body.messages);
    cursorParameter = response.body.nextCursor && `&cursor=${response.body.nextCursor}`;
  } while (cursorParameter);
  return messages;
}
