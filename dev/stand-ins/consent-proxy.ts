import { request as createRequest } from 'node:http';
import type { VendorEndpoints } from '../../server/src/providers/vendor-endpoints';
import { startHttpListener } from './listen';

/**
 * Serves a stand-in's consent page with `appSources` added to its `form-action` policy. Browsers
 * apply that policy to each redirect after the form, and imapkit allows only the API's origin.
 */
export async function startConsentProxy(endpoints: VendorEndpoints, appSources: string[]) {
  const { host, hostname, port, origin, pathname } = new URL(endpoints.authorizationUrl);
  const { url, stop } = await startHttpListener((request, response) => {
    const { method, url: path } = request;
    const headers = { ...request.headers, host, origin };
    const upstream = createRequest({ hostname, port, method, path, headers }, (reply) => {
      const policy = String(reply.headers['content-security-policy'] ?? '');
      response.writeHead(reply.statusCode ?? 502, {
        ...reply.headers,
        'content-security-policy': policy.replace(
          'form-action',
          `form-action ${appSources.join(' ')}`,
        ),
      });
      reply.pipe(response);
    });
    request.pipe(upstream).on('error', () => response.destroy());
  });
  return { endpoints: { ...endpoints, authorizationUrl: url + pathname }, stop };
}
