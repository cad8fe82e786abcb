import {
  ApiError,
  type Endpoint,
  type Endpoints,
  type RequestInput,
  type ResponseBody,
} from '@letterdone/core';

export interface CallOptions {
  signal?: AbortSignal;
}

type Call<E extends Endpoint> = keyof RequestInput<E> extends never
  ? (request?: CallOptions) => Promise<ResponseBody<E>>
  : (request: RequestInput<E> & CallOptions) => Promise<ResponseBody<E>>;

/** One method for each JSON endpoint of core/, such as `listMessages({ query })`. */
export type JsonCalls = { [Name in keyof Endpoints]: Call<Endpoints[Name]> };

/** What the platform's file API needs to stream a file to or from the server. */
export interface TransferTarget {
  url: string;
  headers: Record<string, string>;
}

/** The server, as the app sees it. A call rejects with core's ApiError, or with UnreachableError. */
export interface Backend extends JsonCalls {
  getAttachmentTarget(messageId: string, attachmentId: string): TransferTarget;
  getUploadTarget(name: string, contentType: string): TransferTarget;
}

/** No response arrived: the device is offline, the server is down, or no byte moved for 15 s. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status < 500 && error.code !== 'unauthorized' && error.code !== 'rate_limited';
}
