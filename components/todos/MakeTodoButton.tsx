import type { MessageHeader } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasOpenTodo } from '../../hooks/useTodos';
import { makeTodoFromMessage } from '../../services/todoCommands';
import { TextButton } from '../ui';

interface MakeTodoButtonProps {
  message: MessageHeader;
}

/** The main action of the Message screen. A mail that has a to-do leads to it instead. */
export function MakeTodoButton({ message }: MakeTodoButtonProps) {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const hasOpenTodo = useHasOpenTodo(message);

  if (hasOpenTodo) {
    const showTodos = () => navigation.navigate('Tabs', { screen: 'Todos' }, { pop: true });
    return (
      <TextButton pill variant="plain" icon="checkbox" label={t('view')} onPress={showTodos} />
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
