import { useFocusEffect } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTodoNavigation } from '../../../hooks/useTodoNavigation';
import { useTodoList } from '../../../hooks/useTodos';
import { requestTodoSync } from '../../../services/todos/todos';
import { OfflineBanner } from '../../mail/OfflineBanner';
import { EmptyState, IconButton, ScreenFrame } from '../../ui';
import { EmptyTodoList } from './EmptyTodoList';
import { TodoList } from './TodoList';

export function TodosScreen() {
  const { t } = useTranslation(['todos', 'common']);
  const { openNewTodo } = useTodoNavigation();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const query = useDeferredValue(searchText?.trim() ?? '');
  const { items, openCount, now } = useTodoList(query, isCompletedExpanded);
  useFocusEffect(requestTodoSync);

  const hasItems = items.length > 0;
  const search =
    searchText === null
      ? undefined
      : {
          value: searchText,
          placeholder: t('search.placeholder'),
          onChangeText: setSearchText,
          onClose: () => setSearchText(null),
        };

  function renderContent() {
    if (hasItems) {
      // The key returns the list to its top when a search starts or ends.
      return (
        <TodoList
          key={query ? 'matches' : 'all'}
          items={items}
          now={now}
          isAllDone={!query && openCount === 0}
          onToggleCompleted={setIsCompletedExpanded}
        />
      );
    }
    if (query)
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      );
    return <EmptyTodoList />;
  }

  return (
    <ScreenFrame
      title={t('common:tabs.todos')}
      subtitle={hasItems ? t('openCount', { count: openCount }) : undefined}
      search={search}
      actions={
        hasItems &&
        !search && (
          <IconButton
            icon="search-outline"
            label={t('search.placeholder')}
            onPress={() => setSearchText('')}
          />
        )
      }
      belowHeader={<OfflineBanner message={t('offlineMessage')} />}
      mainAction={
        <IconButton variant="primary" icon="add" label={t('new')} onPress={openNewTodo} />
      }
    >
      {renderContent()}
    </ScreenFrame>
  );
}
