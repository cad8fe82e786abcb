import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const REQUEST_PARTS = ['params', 'query', 'body'];
const RESPONSE_TIMEOUT_MS = 25_000;

/** Which of a populated user's ids `:id` names. The first match counts. */
const ID_KIND_BY_PATH = [
  ['/messages/:id/draft', 'draftMessage'],
  ['/messages/', 'message'],
  ['/accounts/', 'account'],
  ['/threads/', 'thread'],
  ['/todos/', 'todo'],
  ['/drafts/', 'draft'],
  ['/scheduled-sends/', 'scheduledSend'],
  ['/ai/threads/', 'chatThread'],
];

const ID_KIND_BY_FIELD = {
  accountId: 'account',
  messageId: 'message',
  messageIds: 'message',
  inReplyTo: 'message',
  forwardOf: 'message',
  folder: 'folder',
  attachmentIds: 'upload',
  draftId: 'draft',
  threadId: 'chatThread',
  userId: 'user',
};

/** For the strings whose rules a JSON schema does not state. Undefined leaves the field out. */
const VALUE_BY_FIELD = {
  attachmentId: 'source-0',
  email: 'jo@friend.example',
  to: 'jo@friend.example',
  cc: 'al@friend.example',
  bcc: 'bo@friend.example',
  region: 'US',
  language: 'de',
  aiLanguage: 'de',
  colour: '#123456',
  timeZone: 'Europe/Paris',
  codeChallenge: 'A'.repeat(43),
  codeVerifier: 'A'.repeat(43),
  returnUrl: 'letterdone://consent',
  since: '0',
  cursor: undefined,
  username: undefined,
};

function findIdKind(endpoint, [part, ...keys]): string {
  const name = keys.findLast((key) => typeof key === 'string');
  if (name === 'id' && part === 'body') return endpoint.path === '/folders' ? 'folder' : 'request';
  const idKind =
    name === 'id'
      ? ID_KIND_BY_PATH.find(([prefix]) => endpoint.path.startsWith(prefix))?.[1]
      : ID_KIND_BY_FIELD[name];
  if (idKind) return idKind;
  throw new Error(
    `Add the id "${name}" of ${endpoint.path} to ID_KIND_BY_PATH or ID_KIND_BY_FIELD`,
  );
}

/** The leaves of `schema`. Of a union, it follows the id where there is one, or else the first. */
function listFields(endpoint, schema, path) {
  if (schema.anyOf) {
    const branches = schema.anyOf.map((branch) => listFields(endpoint, branch, path));
    return branches.find((fields) => fields.some((field) => field.idKind)) ?? branches[0];
  }
  if (schema.items) return listFields(endpoint, schema.items, [...path, 0]);
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([name, property]) =>
      listFields(endpoint, property, [...path, name]),
    );
  }
  const idKind = schema.format === 'uuid' ? findIdKind(endpoint, path) : undefined;
  return [{ path, label: path.join('.'), schema, idKind }];
}

/** One `{ label, endpoint, fields }` for each form of the endpoint's request. */
export function listRequestShapes(endpoint) {
  const [params, query, body] = REQUEST_PARTS.map((part) =>
    z.toJSONSchema(endpoint[part] ?? z.object({}), { io: 'input', unrepresentable: 'any' }),
  );
  return (body.oneOf ?? body.anyOf ?? [body]).map((bodyForm) => ({
    label: `${endpoint.method} ${endpoint.path}`,
    endpoint,
    fields: listFields(endpoint, { properties: { params, query, body: bodyForm } }, []),
  }));
}

function createValidValue({ path, label, schema, idKind }, user) {
  if (label === 'body.id') return randomUUID();
  if (idKind) return idKind === 'user' ? user.client.user.id : user.ids[idKind];
  const name = path.findLast((key) => typeof key === 'string');
  const namedValues = { ...user.mailbox.accountInput, ...VALUE_BY_FIELD };
  if (schema.const || schema.enum) return schema.const ?? schema.enum[0];
  if (name in namedValues) return namedValues[name];
  if (schema.format === 'date-time') return '2999-01-01T00:00:00Z';
  return (
    { string: `Text ${randomUUID().slice(0, 8)}`, boolean: false, object: {} }[schema.type] ?? 1
  );
}

export function setField(request, { path }, value) {
  let parent = request;
  path.slice(0, -1).forEach((key, index) => {
    parent = parent[key] ??= path[index + 1] === 0 ? [] : {};
  });
  parent[path.at(-1)] = value;
}

/** `{ params, query, body }` with every field set, and only ids of the populated `user`. */
export function createValidRequest({ fields }, user) {
  const request = { params: {}, query: {}, body: {} };
  for (const field of fields) setField(request, field, createValidValue(field, user));
  return request;
}

/** `request.bodyText` replaces the JSON of `request.body`. */
export async function sendRequest(client, endpoint, { params, query, body, bodyText }) {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const queryEntries = Object.entries(query).filter(([, value]) => value !== undefined);
  const response = await client.fetchRaw(`${path}?${new URLSearchParams(queryEntries)}`, {
    method: endpoint.method,
    headers: { 'Content-Type': 'application/json' },
    body: endpoint.body ? (bodyText ?? JSON.stringify(body)) : undefined,
    redirect: 'manual',
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}
