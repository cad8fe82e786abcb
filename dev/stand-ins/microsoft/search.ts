import type { Message, Recipient } from '@microsoft/microsoft-graph-types';
import { GraphError, LINK_ORIGIN, type GraphCall, type GraphReply } from './graph-call';
import { getPreferredId } from './messages';

interface MessagePage {
  value: (Message & { id: string })[];
  '@odata.nextLink'?: string;
}

type Predicate = (message: Message) => boolean;

function describeRecipients(...lists: (Recipient | Recipient[] | null | undefined)[]): string {
  return lists
    .flat()
    .flatMap((recipient) => [recipient?.emailAddress?.name, recipient?.emailAddress?.address])
    .join('\n');
}

function getSearchedText(message: Message, property: string | undefined): string {
  const { from, toRecipients, ccRecipients, bccRecipients, subject, body } = message;
  if (property === 'from') return describeRecipients(from);
  if (property === 'recipients')
    return describeRecipients(toRecipients, ccRecipients, bccRecipients);
  return [describeRecipients(from), subject, body?.content?.replace(/<[^>]*>/g, '')].join('\n');
}

function parseTerm(term: string): Predicate {
  if (term.startsWith('(')) {
    const predicates = splitTerms(term.slice(1, -1), 'OR').map(parseTerm);
    return (message) => predicates.some((isMatch) => isMatch(message));
  }
  if (term === 'hasAttachments:true') return (message) => message.hasAttachments === true;
  const [, operator, day] = /^received(>=|<)(\d{4}-\d\d-\d\d)$/.exec(term) ?? [];
  if (day && operator === '<') return (message) => String(message.receivedDateTime) < day;
  if (day) return (message) => String(message.receivedDateTime) >= day;

  const [, property, phrase] = /^(?:(from|recipients):)?"([^"]+)"$/.exec(term) ?? [];
  if (!phrase) throw new GraphError(400, 'BadRequest');
  return (message) =>
    getSearchedText(message, property).toLowerCase().includes(phrase.toLowerCase());
}

/** Splits at the spaces outside quotes and parentheses, and drops `operator`. */
function splitTerms(kql: string, operator: string): string[] {
  const terms = kql.match(/\((?:"[^"]*"|[^")])*\)|(?:"[^"]*"|[^\s(])+/g) ?? [];
  return terms.filter((term) => term !== operator);
}

/** imapkit has no KQL. This is a subset, on substrings. Any other syntax gets 400. */
function parseSearch(search: string): Predicate {
  if (!/^"(?:[^"\\]|\\["\\])+"$/.test(search)) throw new GraphError(400, 'BadRequest');
  const predicates = splitTerms(search.slice(1, -1).replace(/\\(.)/g, '$1'), 'AND').map(parseTerm);
  return (message) => predicates.every((isMatch) => isMatch(message));
}

/** Searches the newest 1,000 messages. Hits have mutable ids, as is reported of Graph. */
async function searchMessages(call: GraphCall, search: string): Promise<MessagePage> {
  const { path, query } = call;
  if (['$filter', '$orderby', '$skip', '$count'].some((name) => query.has(name))) {
    throw new GraphError(400, 'SearchWithFilter');
  }
  const isMatch = parseSearch(search);
  const { body } = await call.callImapkit<MessagePage>(`${path}?$top=1000`);
  const hits = body.value.filter(isMatch);

  const startIndex = Number(query.get('$skiptoken'));
  const endIndex = startIndex + Number(query.get('$top'));
  query.set('$skiptoken', String(endIndex));
  const nextLink =
    endIndex < hits.length ? `${LINK_ORIGIN}/v1.0/me${path}?${query.toString()}` : undefined;
  return { value: hits.slice(startIndex, endIndex), '@odata.nextLink': nextLink };
}

async function filterMessages({ path, query, callImapkit }: GraphCall): Promise<MessagePage> {
  const [sortProperty] = query.get('$orderby')?.split(' ') ?? [];
  if (sortProperty && query.get('$filter')?.startsWith(sortProperty) === false) {
    throw new GraphError(400, 'InefficientFilter');
  }
  return (await callImapkit<MessagePage>(`${path}?${query.toString()}`)).body;
}

export async function listMessages(call: GraphCall): Promise<GraphReply> {
  const { mailbox, query } = call;
  query.set('$top', String(Math.min(Number(query.get('$top') ?? 10), mailbox.maxPageSize)));
  const search = query.get('$search');
  const page = await (search === null ? filterMessages(call) : searchMessages(call, search));
  if (search !== null && !mailbox.searchAppliesIdType) return { status: 200, body: page };

  const messages = new Map(mailbox.listMessages().map((message) => [message.restId, message]));
  for (const item of page.value) {
    const message = messages.get(item.id);
    if (message) item.id = getPreferredId(call, message);
  }
  return { status: 200, body: page };
}
