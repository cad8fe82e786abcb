import { ApiError, endpoints } from '@letterdone/core';
import { UnreachableError } from '../../../../services/api/backend';
import { runServerCall } from '../../../../services/api/serverCall';
import { getSessionToken } from '../../../../store/session';
import { isNetworkConnected } from '../device';
import { createAccountsPart } from './accounts';
import { createAiPart } from './ai';
import { createAuthPart } from './auth';
import { createConsentPart } from './consent';
import { createCreditsPart } from './credits';
import { createFlagsPart } from './flags';
import { createMailPart } from './mail';
import { createSendingPart } from './sending';
import { createTodosPart } from './todos';

/**
 * A part is `(server) => ({ handlers, backendMethods?, ...helpers })`. A handler has the name of
 * its endpoint and receives `{ params, query, body, user, token }`. Helpers are added to `server`.
 */
const PARTS = [
  createAuthPart,
  createFlagsPart,
  createAccountsPart,
  createMailPart,
  createConsentPart,
  createTodosPart,
  createSendingPart,
  createCreditsPart,
  createAiPart,
];

/** Copies `value` as a JSON request or response would. */
function copyJson(value) {
  return JSON.parse(JSON.stringify(value ?? {}));
}

function parseRequestPart(schema, value) {
  if (!schema) return undefined;
  const result = schema.safeParse(copyJson(value));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new ApiError('invalid_request', message, { field: path.join('.') });
}

/** Creates an in-memory server. `server.backend` is the Backend to hand to the app. */
export function createMemoryServer() {
  const interceptors = [];
  const server = {
    backend: {},
    handlers: {},
    /** Each call that reached the server, as `{ name, params, query, body }`. */
    calls: [],
    /** False makes each call fail as unreachable while the device keeps its network. */
    isReachable: true,
    getCalls: (name) => server.calls.filter((call) => call.name === name),
    failNextCall(name, error) {
      interceptors.push({ name, intercept: () => Promise.reject(error) });
    },
    /** Suspends the next call of `name` until the returned function is called. */
    suspendNextCall(name) {
      let resumeCall;
      const resumption = new Promise((resolve) => (resumeCall = resolve));
      interceptors.push({ name, intercept: () => resumption });
      return resumeCall;
    },
  };

  async function handleCall(name, endpoint, { params, query, body }) {
    const token = getSessionToken();
    if (!server.isReachable || !isNetworkConnected()) {
      throw new UnreachableError('The in-memory server is unreachable');
    }
    server.calls.push({ name, params, query, body });
    const interceptorIndex = interceptors.findIndex((interceptor) => interceptor.name === name);
    if (interceptorIndex >= 0) await interceptors.splice(interceptorIndex, 1)[0].intercept();

    const handler = server.handlers[name];
    if (!handler) throw new Error(`No part of the in-memory server handles ${name}`);
    const response = await handler({
      token,
      user: endpoint.access ? null : server.authenticateToken(token),
      params: parseRequestPart(endpoint.params, params),
      query: parseRequestPart(endpoint.query, query),
      body: parseRequestPart(endpoint.body, body),
    });
    return endpoint.response?.parse(copyJson(response));
  }

  for (const [name, endpoint] of Object.entries(endpoints)) {
    server.backend[name] = (request = {}) =>
      runServerCall(() => handleCall(name, endpoint, request), endpoint.access);
  }
  for (const createPart of PARTS) {
    const { handlers, backendMethods, ...helpers } = createPart(server);
    Object.assign(server.handlers, handlers);
    Object.assign(server.backend, backendMethods);
    Object.assign(server, helpers);
  }
  return server;
}
