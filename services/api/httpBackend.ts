import { endpoints, transferEndpoints, type Endpoint } from '@letterdone/core';
import { create as createAxios, isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { getSessionToken } from '../../store/session';
import { fetchAiStream } from '../ai/aiStream';
import { UnreachableError, type Backend, type CallOptions, type JsonCalls } from './backend';
import { createResponseError, runServerCall } from './serverCall';
import { updateClockOffset } from './serverClock';
import { runWithStallTimeout } from './stallTimeout';

type PathParams = Record<string, string>;

interface JsonRequest extends CallOptions {
  params?: PathParams;
  query?: Record<string, unknown>;
  body?: unknown;
}

function buildPath(endpoint: Endpoint, params: PathParams = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`The parameter ${name} of ${endpoint.path} is missing`);
    return encodeURIComponent(value);
  });
}

function getAuthorizationHeaders(): Record<string, string> {
  const token = getSessionToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function throwTransportError(error: unknown): never {
  if (isAxiosError(error) && !isCancel(error)) {
    throw new UnreachableError('The request got no response', { cause: error });
  }
  throw error;
}

async function sendJsonRequest(client: AxiosInstance, endpoint: Endpoint, request: JsonRequest) {
  const requestedAt = Date.now();
  const { status, headers, data } = await runWithStallTimeout(
    ({ signal, reportProgress }) =>
      client.request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint, request.params),
        params: request.query,
        data: request.body,
        headers: endpoint.access === 'public' ? {} : getAuthorizationHeaders(),
        signal,
        onUploadProgress: reportProgress,
        onDownloadProgress: reportProgress,
      }),
    request.signal,
  ).catch(throwTransportError);

  if (status >= 300) throw createResponseError(status, data);
  // A captive portal answers 200 with HTML, which axios leaves as a string.
  const isJson = typeof data === 'object';
  const isHtml = String(headers['content-type']).startsWith('text/html');
  if (endpoint.response ? !isJson : isHtml) throw createResponseError(status, data);

  updateClockOffset(String(headers.date), requestedAt);
  return endpoint.response ? data : undefined;
}

/** Creates the client of the server at `baseUrl`, such as `https://mail.example`. */
export function createHttpBackend(baseUrl: string): Backend {
  const client = createAxios({ baseURL: baseUrl, validateStatus: null });

  const jsonCalls = Object.fromEntries(
    Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
      name,
      (request: JsonRequest = {}) =>
        runServerCall(() => sendJsonRequest(client, endpoint, request), endpoint.access),
    ]),
  ) as unknown as JsonCalls;

  return {
    ...jsonCalls,
    getAttachmentTarget: (id, attachmentId) => ({
      url: client.getUri({
        url: buildPath(transferEndpoints.downloadAttachment, { id, attachmentId }),
      }),
      headers: getAuthorizationHeaders(),
    }),
    streamAiTool(id, { tool, body }, onDelta) {
      const target = {
        url: client.getUri({ url: endpoints[tool].path }),
        headers: getAuthorizationHeaders(),
      };
      return runServerCall(() => fetchAiStream(target, { ...body, id }, onDelta));
    },
    getUploadTarget: (name, contentType) => ({
      url: client.getUri({ url: transferEndpoints.uploadAttachment.path, params: { name } }),
      headers: { ...getAuthorizationHeaders(), 'Content-Type': contentType },
    }),
  };
}
