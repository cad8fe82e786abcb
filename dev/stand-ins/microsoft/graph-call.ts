import type { GraphMailbox } from './graph-mailbox';

/** The host in paging links, as at Microsoft. */
export const LINK_ORIGIN = 'https://graph.microsoft.com';

export interface GraphReply {
  status: number;
  /** A Buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
}

export class GraphError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: string, retryAfterSeconds?: number) {
    super(`${status} ${code}`);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Calls imapkit's Graph server below /v1.0/me. An error response rejects with a GraphError. */
export type ImapkitCaller = <Body = unknown>(
  path: string,
  request?: { method: string; body?: Buffer },
) => Promise<{ status: number; body: Body }>;

/** One authenticated request. */
export interface GraphCall {
  mailbox: GraphMailbox;
  method: string;
  /** Below /v1.0/me. */
  path: string;
  query: URLSearchParams;
  prefer: string;
  body: Buffer | undefined;
  callImapkit: ImapkitCaller;
}

export function createImapkitCaller(origin: string, authorization = ''): ImapkitCaller {
  return async <Body>(path: string, request?: { method: string; body?: Buffer }) => {
    const response = await fetch(`${origin}/v1.0/me${path}`, {
      ...request,
      headers: { Authorization: authorization, 'Content-Type': 'application/json' },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (response.ok) return { status: response.status, body: body as Body };
    throw new GraphError(response.status, (body as { error: { code: string } }).error.code);
  };
}

export function readJson<Body>(call: GraphCall): Body {
  return JSON.parse(String(call.body)) as Body;
}

export function prefersImmutableIds(call: GraphCall): boolean {
  return call.prefer.includes('IdType="ImmutableId"');
}
