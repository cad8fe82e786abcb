import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { EMPTY_TODO_VALUES, useTodoForm } from '../../hooks/useTodoForm';
import { useTodoNavigation } from '../../hooks/useTodoNavigation';
import { useOpenTodo } from '../../hooks/useTodos';
import { getDefaultTodoTitle, makeTodoFromMessage } from '../../services/todos/todoCommands';
import { useTodoPreferenceStore } from '../../store/todos';
import { getSenderName } from '../../utils/people';
import { Banner, colours, Icon, SwitchRow, TextButton } from '../ui';
import { DueDateField } from './DueDateField';
import { GuardedSheet } from './GuardedSheet';
import { PriorityField } from './PriorityField';
import { TitleField } from './TitleField';

interface MakeTodoSheetProps {
  /** Null hides the sheet. */
  message: MessageHeader | null;
  onClose: () => void;
}

export function MakeTodoSheet({ message, onClose }: MakeTodoSheetProps) {
  return message && <MakeTodoForm key={message.id} message={message} onClose={onClose} />;
}

interface MakeTodoFormProps extends MakeTodoSheetProps {
  message: MessageHeader;
}

function MakeTodoForm({ message, onClose }: MakeTodoFormProps) {
  const { t } = useTranslation('todos');
  const { openTodo } = useTodoNavigation();
  const existingTodo = useOpenTodo(message);
  const defaultTitle = getDefaultTodoTitle(message);
  const form = useTodoForm({ ...EMPTY_TODO_VALUES, title: defaultTitle });
  const shouldArchive = useTodoPreferenceStore((state) => state.shouldArchive);
  const canArchive = message.folder === 'inbox';

  function submitForm() {
    const values = form.validateValues();
    if (!values) return;
    makeTodoFromMessage(message, values, { shouldArchive: canArchive && shouldArchive });
    onClose();
  }

  function showExistingTodo(todoId: string) {
    onClose();
    openTodo(todoId);
  }

  return (
    <GuardedSheet
      title={t('make')}
      subtitle={getSenderName(message)}
      footer={<TextButton label={existingTodo ? t('addAnother') : t('add')} onPress={submitForm} />}
      hasTypedText={form.values.title.trim() !== '' && form.values.title !== defaultTitle}
      onClose={onClose}
    >
      {existingTodo && (
        <Banner
          icon="checkbox-outline"
          title={t('alreadyExists')}
          message={existingTodo.title}
          action={{ label: t('view'), onPress: () => showExistingTodo(existingTodo.id) }}
        />
      )}
      <TitleField form={form} onSubmitEditing={submitForm} />
      <DueDateField
        isCompact
        value={form.values.dueAt}
        onChange={(dueAt) => form.changeValues({ dueAt })}
      />
      <PriorityField
        value={form.values.priority}
        onChange={(priority) => form.changeValues({ priority })}
      />
      {canArchive && (
        <SwitchRow
          title={t('archiveEmail')}
          leading={<Icon name="archive-outline" colour={colours.accent} />}
          value={shouldArchive}
          onChange={(value) => useTodoPreferenceStore.setState({ shouldArchive: value })}
        />
      )}
    </GuardedSheet>
  );
}
