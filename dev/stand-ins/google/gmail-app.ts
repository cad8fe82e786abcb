import express, { type Express } from 'express';
import { isUtf8 } from 'node:buffer';
import type { Delivery } from '../submission-server';
import {
  handleGmailCall,
  type GmailCall,
  type GmailHandler,
  type GmailReply,
} from './gmail-additions';

const API_PATH = '/gmail/v1/users/me';
const MAX_JSON_BYTES = 5 * 1024 * 1024;
const MAX_UPLOAD_BYTES = 36_700_160;

/** Lets a test change a call or its reply. A null reply drops the connection. */
export type GmailInterceptor = (
  call: GmailCall,
  execute: (call: GmailCall) => Promise<GmailReply>,
) => Promise<GmailReply | null> | GmailReply | null;

export interface GmailAppOptions {
  /** Called for each sent message. Mail to this server's own mailboxes is already delivered. */
  onDelivery?: (delivery: Delivery) => void;
  intercept?: GmailInterceptor;
}

/** imapkit gives file names and header values with one character for each UTF-8 byte. */
function decodeHeaderText(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || !['filename', 'value'].includes(key)) return value;
  const bytes = Buffer.from(value, 'latin1');
  return isUtf8(bytes) && bytes.toString('latin1') === value ? bytes.toString() : value;
}

function createImapkitHandler(origin: string, authorization: string): GmailHandler {
  return async <Body>({ method, path, isUpload, query, contentType = '', body }: GmailCall) => {
    const url = new URL(`${isUpload ? '/upload' : ''}${API_PATH}${path}`, origin);
    url.search = query?.toString() ?? '';
    const headers = { Authorization: authorization, 'Content-Type': contentType };
    const response = await fetch(url, { method, headers, body });
    const text = await response.text();
    return {
      status: response.status,
      body: text ? (JSON.parse(text, decodeHeaderText) as Body) : undefined,
    };
  };
}

/** The Gmail API: a proxy for imapkit's server at `imapkitOrigin`. */
export function createGmailApp(imapkitOrigin: string, options: GmailAppOptions): Express {
  const { onDelivery, intercept = (call, execute) => execute(call) } = options;
  const app = express().set('etag', false);
  app.use('/upload', express.raw({ type: () => true, limit: MAX_UPLOAD_BYTES }));
  app.use('/gmail', express.raw({ type: () => true, limit: MAX_JSON_BYTES }));
  app.use([API_PATH, `/upload${API_PATH}`], async (request, response) => {
    const callImapkit = createImapkitHandler(imapkitOrigin, request.get('Authorization') ?? '');
    const receivedCall: GmailCall = {
      method: request.method,
      path: request.path,
      isUpload: request.baseUrl !== API_PATH,
      query: new URL(request.url, imapkitOrigin).searchParams,
      contentType: request.get('Content-Type'),
      body: request.body as Buffer | undefined,
    };
    const execute = (call: GmailCall) => handleGmailCall(call, callImapkit, onDelivery);
    try {
      const reply = await intercept(receivedCall, execute);
      if (reply)
        response
          .status(reply.status)
          .set(reply.headers ?? {})
          .send(reply.body);
      else response.destroy();
    } catch (error) {
      response.status(500).send({ error: { code: 500, message: String(error) } });
    }
  });
  return app;
}
