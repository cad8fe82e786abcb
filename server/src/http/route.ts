import {
  ApiError,
  type Endpoint,
  type ParsedRequest,
  type ResponseBody,
  type User,
} from '@letterdone/core';
import type { Request, Response } from 'express';
import type { z } from 'zod';

export interface Exchange {
  request: Request;
  /** For another success status, or for writing a file or a stream in place of JSON. */
  response: Response;
}

type Caller<E extends Endpoint> = E extends { access: string } ? unknown : { user: User };

export type RouteInput<E extends Endpoint> = ParsedRequest<E> & Caller<E> & Exchange;

export interface Route {
  endpoint: Endpoint;
  handle(exchange: Exchange, user: User | null): Promise<unknown>;
}

function parseRequestPart(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new ApiError('invalid_request', `${field || 'request'}: ${issue?.message}`, { field });
}

/** Binds a handler to an endpoint of core/. The handler receives only validated input. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handler: (input: RouteInput<E>) => Promise<ResponseBody<E>> | ResponseBody<E>,
): Route {
  return {
    endpoint,
    async handle({ request, response }, user) {
      const input = {
        params: parseRequestPart(endpoint.params, request.params),
        query: parseRequestPart(endpoint.query, request.query),
        body: parseRequestPart(endpoint.body, request.body),
        user,
        request,
        response,
      };
      return await handler(input as unknown as RouteInput<E>);
    },
  };
}
