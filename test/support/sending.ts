import { randomUUID } from 'node:crypto';

/** Resolves with `{ status, body }` for any status. `content` can be a stream. */
export async function uploadFile(client, name: string, content, contentType = 'application/pdf') {
  const response = await client.fetchRaw(`/uploads?${new URLSearchParams({ name })}`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body: content,
    duplex: 'half',
  });
  return { status: response.status, body: await response.json() };
}

/** A body for `POST /send` or `PUT /drafts/:id`. */
export function createSendRequest(accountId: string, fields = {}) {
  return {
    id: randomUUID(),
    accountId,
    to: ['jo@friend.example'],
    subject: 'Lunch',
    body: 'Noon?',
    ...fields,
  };
}

/** Repeats the call while the answer is 202. */
export async function postSend(client, request) {
  let response;
  do response = await client.post('/send', request);
  while (response.status === 202);
  return response;
}
