import type { Todo } from '@letterdone/core';

type SearchableTodo = Pick<Todo, 'title' | 'notes' | 'link'>;

const searchTexts = new WeakMap<SearchableTodo, string>();

/** Removes the differences of case, accents and character width. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getSearchText(todo: SearchableTodo): string {
  const { title, notes, link } = todo;
  const text =
    searchTexts.get(todo) ??
    normalizeText([title, notes, link?.subject, link?.fromName, link?.from].join('\n'));
  searchTexts.set(todo, text);
  return text;
}

/** The to-dos that have every word of `query` in their title, notes or source mail. */
export function searchTodos<Item extends SearchableTodo>(todos: Item[], query: string): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return todos.filter((todo) => words.every((word) => getSearchText(todo).includes(word)));
}
