import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EMPTY_TODO_VALUES, useTodoForm } from '../../../hooks/useTodoForm';
import { useTodoNavigation } from '../../../hooks/useTodoNavigation';
import { completeTodo, deleteTodoWithUndo } from '../../../services/todos/todoCommands';
import { createTodo, updateTodo } from '../../../services/todos/todos';
import type { DeviceTodo } from '../../../store/todos';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { DueDateField } from '../../todos/DueDateField';
import { PriorityField } from '../../todos/PriorityField';
import { TitleField } from '../../todos/TitleField';
import {
  Banner,
  colours,
  IconButton,
  ScreenFrame,
  ScreenScroll,
  TextButton,
  TextField,
} from '../../ui';
import { SourceEmail } from './SourceEmail';

interface TodoEditFormProps {
  /** Undefined for a new to-do. */
  todo: DeviceTodo | undefined;
}

export function TodoEditForm({ todo }: TodoEditFormProps) {
  const { t } = useTranslation(['todos', 'common', 'errors']);
  const navigation = useNavigation();
  const { openReply } = useTodoNavigation();
  const form = useTodoForm(todo ?? EMPTY_TODO_VALUES);
  const titleInput = useRef<TextInput>(null);
  const [isClosing, setIsClosing] = useState(false);

  // Navigates after a render, in which DiscardGuard releases the screen.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  /** Returns the saved to-do, or undefined if a field is invalid. */
  function saveAndClose(): DeviceTodo | undefined {
    if (isClosing) return undefined;
    const values = form.validateValues();
    if (!values) {
      if (!form.notesError) titleInput.current?.focus();
      return undefined;
    }
    setIsClosing(true);
    if (!todo) return createTodo({ ...values, source: 'manual' });
    return form.isEdited || todo.refusalCode ? updateTodo(todo, values) : todo;
  }

  function toggleDone() {
    const savedTodo = saveAndClose();
    if (!savedTodo) return;
    if (savedTodo.done) updateTodo(savedTodo, { done: false });
    else completeTodo(savedTodo, openReply);
  }

  function deleteAndClose(existingTodo: DeviceTodo) {
    setIsClosing(true);
    deleteTodoWithUndo(existingTodo);
  }

  return (
    <ScreenFrame
      title={todo ? t('edit.title') : t('new')}
      subtitle={todo?.done ? t('sections.completed') : undefined}
      onClose={() => navigation.goBack()}
      actions={<TextButton pill label={t('common:save')} onPress={saveAndClose} />}
      footerActions={
        todo && (
          <IconButton
            icon="trash-outline"
            label={t('common:delete')}
            colour={colours.danger}
            onPress={() => deleteAndClose(todo)}
          />
        )
      }
      mainAction={
        todo && (
          <TextButton
            pill
            variant="plain"
            icon={todo.done ? 'refresh-outline' : 'checkmark-circle-outline'}
            label={todo.done ? t('edit.markNotDone') : t('edit.markDone')}
            onPress={toggleDone}
          />
        )
      }
    >
      <ScreenScroll className="gap-3">
        {todo?.refusalCode && (
          <Banner
            tone="danger"
            title={t('notSynced')}
            message={t(`errors:${todo.refusalCode}.message`)}
          />
        )}
        <TitleField
          ref={titleInput}
          form={form}
          placeholder={t('edit.titlePlaceholder')}
          autoFocus={!todo}
          onSubmitEditing={saveAndClose}
        />
        {todo?.link && <SourceEmail todo={todo} link={todo.link} />}
        <DueDateField
          value={form.values.dueAt}
          onChange={(dueAt) => form.changeValues({ dueAt })}
        />
        <PriorityField
          value={form.values.priority}
          onChange={(priority) => form.changeValues({ priority })}
        />
        <TextField
          multiline
          label={t('edit.notes')}
          value={form.values.notes ?? ''}
          error={form.notesError}
          onChangeText={(notes) => form.changeValues({ notes: notes || null })}
        />
      </ScreenScroll>
      <DiscardGuard hasUnsavedChanges={form.isEdited && !isClosing} />
    </ScreenFrame>
  );
}
