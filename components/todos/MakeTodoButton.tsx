import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useTodoNavigation } from '../../hooks/useTodoNavigation';
import { useOpenTodo } from '../../hooks/useTodos';
import { makeTodoFromMessage } from '../../services/todoCommands';
import { TextButton } from '../ui';

interface MakeTodoButtonProps {
  message: MessageHeader;
}

/** The main action of the Message screen. A mail that has a to-do leads to it instead. */
export function MakeTodoButton({ message }: MakeTodoButtonProps) {
  const { t } = useTranslation('todos');
  const { openTodo } = useTodoNavigation();
  const existingTodo = useOpenTodo(message);

  if (existingTodo) {
    return (
      <TextButton
        pill
        variant="plain"
        icon="checkbox"
        label={t('view')}
        onPress={() => openTodo(existingTodo.id)}
      />
    );
  }
  return (
    <TextButton
      pill
      icon="checkbox-outline"
      label={t('make')}
      onPress={() => makeTodoFromMessage(message)}
    />
  );
}
