import { ApiError, errorResponseSchema, type Endpoint } from '@letterdone/core';
import { setOnline } from '../../store/connection';
import { getSessionToken } from '../../store/session';
import { UnreachableError } from './backend';
import { expireSession } from '../account/session';

/** Converts an error response. A `body` without the API's error shape comes from a proxy. */
export function createResponseError(status: number, body: unknown): ApiError | UnreachableError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (error) return new ApiError(error.code, error.message, error.details);
  if (status === 413) return new ApiError('too_large', 'A proxy refused the size of the request');
  return new UnreachableError(`The response with status ${status} is not from the API`);
}

/**
 * Runs one request, and applies its outcome to the connection state and the session.
 * A result that arrives after its session has ended is discarded, so it reaches no other user.
 * A call with `access: 'public'` belongs to no session.
 */
export async function runServerCall<Result>(
  sendRequest: () => Promise<Result>,
  access?: Endpoint['access'],
): Promise<Result> {
  const token = access === 'public' ? undefined : getSessionToken();
  try {
    const result = await sendRequest();
    if (token && token !== getSessionToken()) {
      throw new ApiError('unauthorized', 'The session ended before the response arrived', {
        reason: 'resultDiscarded',
      });
    }
    setOnline(true);
    return result;
  } catch (error) {
    if (error instanceof UnreachableError) setOnline(false);
    if (error instanceof ApiError) {
      setOnline(true);
      if (token && error.code === 'unauthorized') await expireSession(token);
    }
    throw error;
  }
}
