import type { z } from 'zod';

/** One HTTP call. The server's routes, the app's client and the OpenAPI file all derive from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express syntax, such as `/messages/:id`. */
  path: string;
  summary: string;
  /** `public` needs no bearer and `secret` an operator's secret. The default is a session token. */
  access?: 'public' | 'secret';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when the response has no JSON body. */
  response?: z.ZodType;
  /** The success status. Defaults to 200, or to 204 without `response`. */
  status?: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** A request as its caller writes it, before defaults and coercion. */
export type RequestInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** A request after validation, as its handler receives it. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type ResponseBody<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response ? 200 : 204);
}
