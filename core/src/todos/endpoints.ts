import { z } from 'zod';
import { idParamsSchema, timestampSchema, type Endpoint } from '../api';
import { todoInputSchema, todoSchema } from './schemas';

const cursorSchema = z.string().regex(/^\d{0,15}$/, 'Invalid cursor');
const deletionSchema = z.object({ updatedAt: timestampSchema.optional() });

export const todoEndpoints = {
  listTodos: {
    method: 'GET',
    path: '/todos',
    summary: 'List the to-dos that are not deleted or, with since, all changes',
    query: z.object({ since: cursorSchema.optional() }),
    response: z.object({ todos: z.array(todoSchema), cursor: z.string() }),
  },
  saveTodo: {
    method: 'PUT',
    path: '/todos/:id',
    summary: 'Write a to-do, and get back the version with the latest updatedAt',
    params: idParamsSchema,
    body: todoInputSchema,
    response: todoSchema,
  },
  deleteTodo: {
    method: 'DELETE',
    path: '/todos/:id',
    summary: 'Soft-delete a to-do, unless it changed after updatedAt',
    params: idParamsSchema,
    query: deletionSchema,
    body: deletionSchema,
    response: todoSchema,
  },
} as const satisfies Record<string, Endpoint>;
