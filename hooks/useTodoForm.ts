import {
  MAX_TODO_NOTES_LENGTH,
  MAX_TODO_TITLE_LENGTH,
  todoInputSchema,
  type TodoInput,
} from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const formSchema = todoInputSchema.pick({ title: true, notes: true, dueAt: true, priority: true });

export type TodoFormValues = Pick<TodoInput, 'title' | 'notes' | 'dueAt' | 'priority'>;
type FieldName = keyof TodoFormValues;

export const EMPTY_TODO_VALUES: TodoFormValues = {
  title: '',
  notes: null,
  dueAt: null,
  priority: 'none',
};

/** The user's edits on top of `savedValues`. A field that is not edited follows other devices. */
export function useTodoForm(savedValues: TodoFormValues) {
  const { t } = useTranslation('todos');
  const [edits, setEdits] = useState<Partial<TodoFormValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const values = { ...savedValues, ...edits };
  const result = formSchema.safeParse(values);
  const isInvalid = (name: FieldName) =>
    result.error?.issues.some((issue) => issue.path[0] === name);

  function getTitleError() {
    if (!isInvalid('title')) return undefined;
    if (values.title.trim() !== '') return t('titleTooLong', { limit: MAX_TODO_TITLE_LENGTH });
    return wasSubmitted ? t('titleRequired') : undefined;
  }

  return {
    values,
    titleError: getTitleError(),
    notesError: isInvalid('notes')
      ? t('edit.notesTooLong', { limit: MAX_TODO_NOTES_LENGTH })
      : undefined,
    isEdited: (Object.keys(edits) as FieldName[]).some((name) => edits[name] !== savedValues[name]),
    changeValues: (changes: Partial<TodoFormValues>) =>
      setEdits((current) => ({ ...current, ...changes })),
    /** Returns the values to save, or shows the errors and returns undefined. */
    validateValues: (): TodoFormValues | undefined => {
      setWasSubmitted(true);
      return result.data;
    },
  };
}

export type TodoForm = ReturnType<typeof useTodoForm>;
