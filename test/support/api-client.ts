/** Calls the API over HTTP, and resolves with `{ status, body, headers }` for any status. */
export function createApiClient(baseUrl: string, token?: string) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};

  const fetchRaw = (path: string, init: RequestInit = {}) =>
    fetch(baseUrl + path, { ...init, headers: { ...authorization, ...init.headers } });

  async function request(method: string, path: string, body?: unknown) {
    const response = await fetchRaw(path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  return {
    fetchRaw,
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string, body?: unknown) => request('DELETE', path, body),
  };
}
