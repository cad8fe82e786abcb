import type { Endpoint, RequestInput, ResponseBody } from '@letterdone/core';

export type ApiCaller = <E extends Endpoint>(
  endpoint: E,
  request: RequestInput<E>,
) => Promise<ResponseBody<E>>;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls the API with `token` as the bearer, and rejects on an error status. */
export function createApiCaller(apiUrl: string, token: string): ApiCaller {
  return async <E extends Endpoint>({ method, path, response }: E, request: RequestInput<E>) => {
    const { params = {}, query, body } = request as RequestParts;
    const url = new URL(
      path.replace(/:(\w+)/g, (_match, name: string) => params[name] ?? ''),
      apiUrl,
    );
    url.search = new URLSearchParams(query).toString();
    const reply = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!reply.ok)
      throw new Error(`${method} ${path} returned ${reply.status}: ${await reply.text()}`);
    return (response && (await reply.json())) as ResponseBody<E>;
  };
}
