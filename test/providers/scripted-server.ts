import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * An HTTP server for one test. Each request gets the next of `replies`: `{ status, headers, json }`,
 * or a function that is handed the response.
 */
export async function startScriptedServer(...replies) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const reply = replies.shift() ?? {};
    if (typeof reply === 'function') return reply(response);
    response.writeHead(reply.status ?? 200, reply.headers).end(JSON.stringify(reply.json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  onTestFinished(stop);
  return { origin: `http://127.0.0.1:${server.address().port}`, requests, replies, stop };
}
