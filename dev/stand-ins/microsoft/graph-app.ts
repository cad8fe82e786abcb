import express, { type ErrorRequestHandler, type Express, type Response } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Delivery } from '../submission-server';
import { getDeltaPage } from './delta';
import { addAttachment, createDraft, sendDraft } from './drafts';
import { forwardFolderCall, loadFolderIds } from './folders';
import { createImapkitCaller, GraphError, type GraphCall, type GraphReply } from './graph-call';
import type { GraphFault, GraphMailbox } from './graph-mailbox';
import { forwardMessageCall, getMessage, translateIds } from './messages';
import { listMessages } from './search';
import { createUploadSessions } from './upload-sessions';

const MAX_REQUEST_BYTES = 4 * 1024 * 1024;
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_LOGGED_REQUESTS = 10_000;

interface GraphAppOptions {
  apiOrigin: string;
  imapkitOrigin: string;
  getMailbox: (address: string) => GraphMailbox;
  onDelivery?: (delivery: Delivery) => void;
}

/** A pattern for "METHOD path", and the handler that receives its groups. */
type Route = [RegExp, (call: GraphCall, ...groups: string[]) => GraphReply | Promise<GraphReply>];

async function routeCall(routes: Route[], call: GraphCall): Promise<GraphReply> {
  await loadFolderIds(call);
  for (const [pattern, handle] of routes) {
    const match = pattern.exec(`${call.method} ${call.path}`);
    if (match) return handle(call, ...match.slice(1).map(decodeURIComponent));
  }
  throw new GraphError(400, 'BadRequest');
}

function takeFault({ mailbox, method, path }: GraphCall): GraphFault | undefined {
  const fault = mailbox.faults.find(
    ({ match = /./, count = 1 }) => count > 0 && match.test(`${method} ${path}`),
  );
  if (fault) fault.count = (fault.count ?? 1) - 1;
  return fault;
}

async function executeCall(routes: Route[], call: GraphCall): Promise<GraphReply> {
  const { mailbox } = call;
  mailbox.activeRequestCount += 1;
  mailbox.peakRequestCount = Math.max(mailbox.peakRequestCount, mailbox.activeRequestCount);
  try {
    if (mailbox.activeRequestCount > MAX_CONCURRENT_REQUESTS) {
      throw new GraphError(429, 'ApplicationThrottled', 1);
    }
    await sleep(mailbox.latencyMs);
    const execute = () => mailbox.runExclusively(() => routeCall(routes, call));
    const fault = takeFault(call);
    if (!fault) return await execute();
    if (fault.isExecuted) await execute();
    throw new GraphError(fault.status, fault.code ?? 'UnknownError', fault.retryAfterSeconds);
  } finally {
    mailbox.activeRequestCount -= 1;
  }
}

function sendReply(response: Response, { status, body }: GraphReply): void {
  response.status(status).send(body);
}

/** `error` is a GraphError, or the 413 of Express's body parser. */
const sendError: ErrorRequestHandler = (error: Partial<GraphError>, _request, response, _next) => {
  const { status = 500, code = 'UnknownError', message, retryAfterSeconds } = error;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  sendReply(response, { status, body: { error: { code, message } } });
};

/** Graph mail: a proxy for imapkit's server that adds the calls and limits which it lacks. */
export function createGraphApp(options: GraphAppOptions): Express {
  const uploads = createUploadSessions(options.apiOrigin);
  const routes: Route[] = [
    [/^GET \/$/, (call) => call.callImapkit('')],
    [/^POST \/translateExchangeIds$/, translateIds],
    [/^GET \/mailFolders(?:\/|\(')([^/']+)(?:'\))?\/messages\/delta$/, getDeltaPage],
    [/^GET (?:\/mailFolders\/[^/]+)?\/messages$/, listMessages],
    [/^(?:GET|POST) \/mailFolders/, forwardFolderCall],
    [/^POST \/messages$/, createDraft],
    [/^POST \/messages\/([^/]+)\/attachments$/, addAttachment],
    [/^POST \/messages\/([^/]+)\/attachments\/createUploadSession$/, uploads.createSession],
    [/^POST \/messages\/([^/]+)\/send$/, (call, id) => sendDraft(call, id, options.onDelivery)],
    [/^GET \/messages\/([^/]+)$/, getMessage],
    [/^\w+ \/messages\/([^/]+)(.*)$/, forwardMessageCall],
  ];

  const app = express().set('etag', false);
  app.use(express.raw({ type: () => true, limit: MAX_REQUEST_BYTES }));
  app.put('/upload/:sessionId', async (request, response) => {
    sendReply(response, await uploads.receiveChunk(request));
  });
  app.use('/v1.0/me', async (request, response) => {
    const callImapkit = createImapkitCaller(options.imapkitOrigin, request.get('Authorization'));
    const mailbox = options.getMailbox((await callImapkit<{ mail: string }>('')).body.mail);
    mailbox.requests.push(`${request.method} ${decodeURIComponent(request.url)}`);
    if (mailbox.requests.length > MAX_LOGGED_REQUESTS) mailbox.requests.shift();

    const url = new URL(request.url, options.apiOrigin);
    const call: GraphCall = {
      mailbox,
      method: request.method,
      path: url.pathname,
      query: url.searchParams,
      prefer: request.get('Prefer') ?? '',
      body: request.body as Buffer | undefined,
      callImapkit,
    };
    sendReply(response, await executeCall(routes, call));
  });
  return app.use(sendError);
}
