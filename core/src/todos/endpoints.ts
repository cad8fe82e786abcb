import { z } from 'zod';
import { idParamsSchema, textSchema, type Endpoint } from '../api';
import { todoInputSchema, todoSchema } from './schemas';

export const todoEndpoints = {
  listTodos: {
    method: 'GET',
    path: '/todos',
    summary: 'List the to-dos that are not deleted or, with since, all changes',
    query: z.object({ since: textSchema.max(100).optional() }),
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
} as const satisfies Record<string, Endpoint>;
