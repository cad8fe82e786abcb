import { MAX_TODO_TITLE_LENGTH, todoTitleSchema, type MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTodo } from '../../hooks/useTodos';
import { getDefaultTodoTitle, makeTodoFromMessage } from '../../services/todoCommands';
import { Banner, BottomSheet, ConfirmDialog, TextButton, TextField } from '../ui';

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
  const { t } = useTranslation(['todos', 'common']);
  const existingTodo = useOpenTodo(message);
  const [title, setTitle] = useState(() => getDefaultTodoTitle(message));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const validTitle = todoTitleSchema.safeParse(title).data;
  const titleError = title.trim()
    ? t('titleTooLong', { limit: MAX_TODO_TITLE_LENGTH })
    : t('titleRequired');

  function submitForm() {
    setWasSubmitted(true);
    if (!validTitle) return;
    makeTodoFromMessage(message, { title: validTitle });
    onClose();
  }

  function requestClose() {
    if (title.trim() === '' || title === getDefaultTodoTitle(message)) onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <BottomSheet
      visible
      title={t('make')}
      subtitle={message.fromName || message.from}
      footer={<TextButton label={existingTodo ? t('addAnother') : t('add')} onPress={submitForm} />}
      onClose={requestClose}
    >
      {existingTodo && (
        <Banner icon="checkbox-outline" title={t('alreadyExists')} message={existingTodo.title} />
      )}
      <TextField
        label={t('titleLabel')}
        value={title}
        error={wasSubmitted && !validTitle ? titleError : undefined}
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={submitForm}
      />
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:discard')}
        cancelLabel={t('common:keepEditing')}
        destructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
