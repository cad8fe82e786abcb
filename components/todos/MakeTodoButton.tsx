import type { MessageHeader } from '@letterdone/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTodoNavigation } from '../../hooks/useTodoNavigation';
import { useOpenTodo } from '../../hooks/useTodos';
import { makeTodoFromMessage } from '../../services/todos/todoCommands';
import { TextButton } from '../ui';

interface MakeTodoButtonProps {
  message: MessageHeader;
}

/** The main action of the Message screen. A mail that has a to-do leads to it instead. */
export const MakeTodoButton = memo(function MakeTodoButton({ message }: MakeTodoButtonProps) {
  const { t } = useTranslation('todos');
  const { openTodo } = useTodoNavigation();
  const existingTodo = useOpenTodo(message);
  // In a narrow window, the icon would truncate the label beside the reply buttons.
  const hasIcon = !useIsNarrowWindow();

  if (existingTodo) {
    return (
      <TextButton
        pill
        variant="plain"
        icon={hasIcon ? 'checkbox' : undefined}
        label={t('view')}
        onPress={() => openTodo(existingTodo.id)}
      />
    );
  }
  return (
    <TextButton
      pill
      icon={hasIcon ? 'checkbox-outline' : undefined}
      label={t('make')}
      onPress={() => makeTodoFromMessage(message)}
    />
  );
});
