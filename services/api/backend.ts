import {
  ApiError,
  type AiAnswer,
  type aiToolEndpoints,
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

type AiTool = keyof typeof aiToolEndpoints;

/** A paid AI call, without its request id. */
export type AiToolRequest = {
  [Tool in AiTool]: { tool: Tool; body: Omit<RequestInput<Endpoints[Tool]>['body'], 'id'> };
}[AiTool];

/** The server, as the app sees it. A call rejects with core's ApiError, or with UnreachableError. */
export interface Backend extends JsonCalls {
  getAttachmentTarget(messageId: string, attachmentId: string): TransferTarget;
  getUploadTarget(name: string, contentType: string): TransferTarget;
  /** `onDelta` receives each part of the answer's text as it arrives. */
  streamAiTool(
    id: string,
    request: AiToolRequest,
    onDelta: (text: string) => void,
  ): Promise<AiAnswer>;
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
