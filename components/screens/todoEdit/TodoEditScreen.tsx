import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useTodo, useTodoSyncStatus } from '../../../hooks/useTodos';
import { requestTodoSync } from '../../../services/todos/todos';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { TodoEditForm } from './TodoEditForm';

export function TodoEditScreen({ route, navigation }: StackScreenProps<'TodoEdit'>) {
  const { t } = useTranslation('todos');
  const getErrorText = useErrorText();
  const { hasSynced, error } = useTodoSyncStatus();
  const todoId = route.params?.todoId;
  const storedTodo = useTodo(todoId);

  // A deletion on another device must not remove the form with the user's typed text.
  const [lastSeenTodo, setLastSeenTodo] = useState(storedTodo);
  if (storedTodo && storedTodo !== lastSeenTodo) setLastSeenTodo(storedTodo);
  if (!todoId || lastSeenTodo) return <TodoEditForm todo={lastSeenTodo} />;

  function renderMissingState() {
    if (!hasSynced)
      return error ? (
        <ErrorState {...getErrorText(error)} onRetry={requestTodoSync} />
      ) : (
        <LoadingState />
      );
    return (
      <EmptyState
        icon="checkbox-outline"
        title={t('edit.missingTitle')}
        message={t('edit.missingMessage')}
        action={{
          label: t('edit.showAll'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Todos' }),
        }}
      />
    );
  }

  return (
    <ScreenFrame title={t('edit.title')} onClose={() => navigation.goBack()}>
      {renderMissingState()}
    </ScreenFrame>
  );
}
