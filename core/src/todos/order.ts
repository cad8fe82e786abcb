import type { Todo } from './schemas';

export type DueSection = 'overdue' | 'today' | 'upcoming' | 'noDate';

type SortableTodo = Pick<Todo, 'id' | 'dueAt' | 'done' | 'doneAt' | 'createdAt' | 'updatedAt'>;

export function isBareDate(dueAt: string): boolean {
  return !dueAt.includes('T');
}

/** The time after which `dueAt` is overdue. A bare date lasts until the end of that local day. */
export function getDeadline(dueAt: string): number {
  // ECMAScript parses a date-time without an offset as local time.
  return Date.parse(isBareDate(dueAt) ? `${dueAt}T23:59:59.999` : dueAt);
}

export function getDueSection(dueAt: string | null, now: number): DueSection {
  if (!dueAt) return 'noDate';
  const deadline = getDeadline(dueAt);
  if (deadline < now) return 'overdue';
  return deadline <= new Date(now).setHours(23, 59, 59, 999) ? 'today' : 'upcoming';
}

function getSortTime(todo: SortableTodo): number {
  if (todo.done) return -Date.parse(todo.doneAt ?? todo.updatedAt);
  return todo.dueAt ? getDeadline(todo.dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Open to-dos by due date and then by creation, followed by completed ones, latest first. */
export function sortTodos<Item extends SortableTodo>(todos: readonly Item[]): Item[] {
  return todos
    .map((todo) => ({ todo, sortTime: getSortTime(todo), createdAt: Date.parse(todo.createdAt) }))
    .sort(
      (first, second) =>
        Number(first.todo.done) - Number(second.todo.done) ||
        first.sortTime - second.sortTime ||
        first.createdAt - second.createdAt ||
        (first.todo.id < second.todo.id ? -1 : 1),
    )
    .map(({ todo }) => todo);
}
