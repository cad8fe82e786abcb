import { ApiError } from '@letterdone/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from '../runtime/logger';

/** Express and its body parser mark faults of the request with a 4xx `status`. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'The request body exceeds the size limit');
  if (status === 400 || status === 415)
    return new ApiError('invalid_request', 'The request URL or JSON body is malformed');
  return new ApiError('internal_error', 'The server could not complete the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal_error') logger.error({ err: error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).json(apiError.toResponse());
  };
}
