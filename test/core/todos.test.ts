import { createTodoTitle, getDueSection, sortTodos, todoTitleSchema } from '@letterdone/core';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

describe('createTodoTitle', () => {
  test('joins a folded subject into one line', () => {
    expect(createTodoTitle('  Lease\r\n\trenewal ')).toBe('Lease renewal');
  });

  test('cuts to 200 characters without splitting an emoji', () => {
    expect(createTodoTitle(`${'a'.repeat(199)}😀`)).toBe('a'.repeat(199));
  });

  test.each(['', ' \n', '\u200b\u200c', '\0'])('gives null for the invisible text %j', (text) => {
    expect(createTodoTitle(text)).toBeNull();
  });

  test('gives a title that the API stores unchanged', () => {
    const subjects = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
    const property = fc.property(subjects, (subject) => {
      const title = createTodoTitle(subject);
      fc.pre(title !== null);
      expect(todoTitleSchema.parse(title)).toBe(title);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('sortTodos', () => {
  function getSortedIds(todos) {
    const defaults = { done: false, dueAt: null, createdAt: '2027-01-01T00:00:00Z' };
    return sortTodos(todos.map((todo) => ({ ...defaults, ...todo }))).map((todo) => todo.id);
  }

  test('orders by due date, then undated, then completed', () => {
    const todos = [
      { id: 'completed', dueAt: '2027-01-02', done: true, doneAt: '2027-01-02T00:00:00Z' },
      { id: 'undated' },
      { id: 'later', dueAt: '2027-03-01' },
      { id: 'sooner', dueAt: '2027-02-01T09:00:00+02:00' },
    ];
    expect(getSortedIds(todos)).toEqual(['sooner', 'later', 'undated', 'completed']);
  });

  test('orders equal due dates by creation', () => {
    const todos = [{ id: 'newer', createdAt: '2027-01-05T00:00:00Z' }, { id: 'older' }];
    expect(getSortedIds(todos)).toEqual(['older', 'newer']);
  });
});

test.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])(
  'a bare date is due for its whole local day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const localTimes = ['01-07T23:59', '01-08T00:00', '01-08T23:59', '01-09T00:00'];
    const sections = localTimes.map((time) =>
      getDueSection('2027-01-08', Date.parse(`2027-${time}`)),
    );
    expect(sections).toEqual(['upcoming', 'today', 'today', 'overdue']);
  },
);
