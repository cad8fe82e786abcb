import { foldSearchText, getSearchWords, type Todo } from '@letterdone/core';

type SearchableTodo = Pick<Todo, 'title' | 'notes' | 'link'>;

const searchTexts = new WeakMap<SearchableTodo, string>();

function getSearchText(todo: SearchableTodo): string {
  const { title, notes, link } = todo;
  const text =
    searchTexts.get(todo) ??
    foldSearchText([title, notes, link?.subject, link?.fromName, link?.from].join('\n'));
  searchTexts.set(todo, text);
  return text;
}

/** The to-dos that have every word of `query` in their title, notes or source mail. */
export function searchTodos<Item extends SearchableTodo>(todos: Item[], query: string): Item[] {
  const words = getSearchWords(query);
  return todos.filter((todo) => words.every((word) => getSearchText(todo).includes(word)));
}
