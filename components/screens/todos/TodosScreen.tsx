import { useFocusEffect } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTodoList, type TodoListItem } from '../../../hooks/useTodos';
import { requestTodoSync } from '../../../services/todos';
import { Banner, ScreenFrame, SectionHeading, useContentInsets } from '../../ui';
import { CompletedToggle } from './CompletedToggle';
import { EmptyTodoList } from './EmptyTodoList';
import { TodoRow } from './TodoRow';

/** By default FlashList scrolls along with its first visible row, even when a tick moves that row. */
const FIXED_SCROLL_OFFSET = { disabled: true };

const getItemKey = (item: TodoListItem) => item.key;
const getItemType = (item: TodoListItem) => item.type;

export function TodosScreen() {
  const { t } = useTranslation(['todos', 'common']);
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const { items, openCount } = useTodoList(isCompletedExpanded);
  const isOnline = useIsOnline();
  const contentInsets = useContentInsets();
  useFocusEffect(requestTodoSync);

  const renderItem = useCallback<ListRenderItem<TodoListItem>>(
    ({ item }) => {
      if (item.type === 'todo') return <TodoRow todo={item.todo} />;
      if (item.type === 'section')
        return <SectionHeading title={t(`sections.${item.key}`)} className="pb-1.5 pt-1" />;
      return (
        <CompletedToggle
          count={item.count}
          isExpanded={isCompletedExpanded}
          onChange={setIsCompletedExpanded}
        />
      );
    },
    [t, isCompletedExpanded],
  );

  const offlineBanner = (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('common:offline')}
      message={t('offlineMessage')}
      className="mx-4 mb-2"
    />
  );
  return (
    <ScreenFrame
      title={t('common:tabs.todos')}
      subtitle={items.length > 0 ? t('openCount', { count: openCount }) : undefined}
      belowHeader={!isOnline && offlineBanner}
    >
      {items.length === 0 ? (
        <EmptyTodoList />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          contentContainerStyle={contentInsets}
        />
      )}
    </ScreenFrame>
  );
}
