import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { listTodos } from './list-todos';
import { purgeDeletedTodos } from './purge-todos';
import { readNewBounces } from './read-bounces';
import { deleteTodo, saveTodo } from './write-todo';

export function createTodosFeature(context: ServerContext): Feature {
  return {
    exportUserData: async (userId) => ({ todos: (await listTodos(context, userId)).todos }),
    routes: [
      defineRoute(endpoints.listTodos, ({ user, query }) =>
        listTodos(context, user.id, query.since),
      ),
      defineRoute(endpoints.saveTodo, ({ user, params, body }) =>
        saveTodo(context, { id: params.id, userId: user.id }, body),
      ),
      defineRoute(endpoints.deleteTodo, ({ user, params, query, body }) =>
        deleteTodo(context, { id: params.id, userId: user.id }, body.updatedAt ?? query.updatedAt),
      ),
    ],
    jobs: [
      { name: 'purge-todos', intervalSeconds: 3600, run: () => purgeDeletedTodos(context) },
      { name: 'read-bounces', intervalSeconds: 10, run: () => readNewBounces(context) },
    ],
  };
}
