import type { Todo } from './schemas';

export type DueSection = 'overdue' | 'today' | 'upcoming' | 'noDate';

type SortableTodo = Pick<Todo, 'id' | 'dueAt' | 'done' | 'doneAt' | 'createdAt' | 'updatedAt'>;

interface SortKey {
  sortTime: number;
  createdAt: number;
  /** The deadline of a bare date changes with the time zone. */
  utcOffset: number;
}

export function isBareDate(dueAt: string): boolean {
  return !dueAt.includes('T');
}

/** The time after which `dueAt` is overdue. A bare date lasts until the end of that local day. */
export function getDeadline(dueAt: string): number {
  // ECMAScript parses a date-time without an offset as local time.
  return Date.parse(isBareDate(dueAt) ? `${dueAt}T23:59:59.999` : dueAt);
}

function createSectionResolver(now: number): (deadline: number) => DueSection {
  const endOfToday = new Date(now).setHours(23, 59, 59, 999);
  return (deadline) => {
    if (deadline < now) return 'overdue';
    return deadline <= endOfToday ? 'today' : 'upcoming';
  };
}

export function getDueSection(dueAt: string | null, now: number): DueSection {
  return dueAt ? createSectionResolver(now)(getDeadline(dueAt)) : 'noDate';
}

function getSortTime(todo: SortableTodo): number {
  if (todo.done) return -Date.parse(todo.doneAt ?? todo.updatedAt);
  return todo.dueAt ? getDeadline(todo.dueAt) : Number.MAX_SAFE_INTEGER;
}

/** To-dos are immutable, so each one's dates are parsed once and not in every sort. */
const sortKeys = new WeakMap<SortableTodo, SortKey>();

function getSortKey(todo: SortableTodo, utcOffset: number): SortKey {
  const cachedKey = sortKeys.get(todo);
  if (cachedKey?.utcOffset === utcOffset) return cachedKey;
  const key = { sortTime: getSortTime(todo), createdAt: Date.parse(todo.createdAt), utcOffset };
  sortKeys.set(todo, key);
  return key;
}

/** Open to-dos by due date and then by creation, followed by completed ones, latest first. */
export function sortTodos<Item extends SortableTodo>(todos: readonly Item[]): Item[] {
  const utcOffset = new Date().getTimezoneOffset();
  return todos
    .map((todo) => ({ todo, key: getSortKey(todo, utcOffset) }))
    .sort(
      (first, second) =>
        Number(first.todo.done) - Number(second.todo.done) ||
        first.key.sortTime - second.key.sortTime ||
        first.key.createdAt - second.key.createdAt ||
        (first.todo.id < second.todo.id ? -1 : 1),
    )
    .map(({ todo }) => todo);
}

/** The non-empty sections of `openTodos` in display order, each with its to-dos sorted. */
export function groupByDueSection<Item extends SortableTodo>(
  openTodos: readonly Item[],
  now: number,
): Map<DueSection, Item[]> {
  const utcOffset = new Date().getTimezoneOffset();
  const getSection = createSectionResolver(now);
  const groups = new Map<DueSection, Item[]>();
  for (const todo of sortTodos(openTodos)) {
    const section = todo.dueAt ? getSection(getSortKey(todo, utcOffset).sortTime) : 'noDate';
    if (!groups.has(section)) groups.set(section, []);
    groups.get(section)?.push(todo);
  }
  return groups;
}
