import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useTodoSyncStatus } from '../../../hooks/useTodos';
import { requestTodoSync } from '../../../services/todos/todos';
import { EmptyState, ErrorState, SkeletonRows } from '../../ui';

/** Says "No to-dos yet" only after the server has confirmed that there are none. */
export function EmptyTodoList() {
  const { t } = useTranslation('todos');
  const getErrorText = useErrorText();
  const { hasSynced, error } = useTodoSyncStatus();

  if (hasSynced)
    return (
      <EmptyState icon="checkbox-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  if (error) return <ErrorState {...getErrorText(error)} onRetry={requestTodoSync} />;
  return (
    <View className="px-4 pt-1">
      <SkeletonRows rowCount={4} />
    </View>
  );
}
