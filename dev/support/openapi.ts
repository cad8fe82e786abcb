import {
  endpoints,
  errorResponseSchema,
  getSuccessStatus,
  serverEndpoints,
  transferEndpoints,
  type Endpoint,
} from '@letterdone/core';
import { z } from 'zod';
import manifest from '../../package.json';

const BINARY_CONTENT = { '*/*': {} };

function convertSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeJson(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: convertSchema(schema, io) } };
}

function describeParameters(schema: z.ZodObject | undefined, location: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeSecurity({ access }: Endpoint) {
  if (access === 'public') return [];
  return [access === 'secret' ? { webhookSecret: [] } : { sessionToken: [] }];
}

function describeOperation(name: string, endpoint: Endpoint) {
  const isUpload = name in transferEndpoints && endpoint.method === 'POST';
  const isDownload = name in transferEndpoints && endpoint.method === 'GET';
  const requestContent = isUpload
    ? BINARY_CONTENT
    : endpoint.body && describeJson(endpoint.body, 'input');
  const responseContent = isDownload
    ? BINARY_CONTENT
    : endpoint.response && describeJson(endpoint.response, 'output');
  return {
    operationId: name,
    summary: endpoint.summary,
    security: describeSecurity(endpoint),
    parameters: [
      ...describeParameters(endpoint.params, 'path'),
      ...describeParameters(endpoint.query, 'query'),
    ],
    requestBody: requestContent && { content: requestContent },
    responses: {
      [getSuccessStatus(endpoint)]: { description: 'Success', content: responseContent },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The text of docs/openapi.json. */
export function createOpenApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>({
    ...endpoints,
    ...transferEndpoints,
    ...serverEndpoints,
  })) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    };
  }
  const bearerScheme = { type: 'http', scheme: 'bearer' };
  const document = {
    openapi: '3.1.0',
    info: { title: 'Letterdone', version: manifest.version },
    paths,
    components: {
      securitySchemes: { sessionToken: bearerScheme, webhookSecret: bearerScheme },
      responses: {
        Error: { description: 'Error', content: describeJson(errorResponseSchema, 'output') },
      },
    },
  };
  return `${JSON.stringify(document, null, 1)}\n`;
}
