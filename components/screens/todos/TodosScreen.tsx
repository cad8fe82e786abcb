import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useHasSyncedTodos, useTodoList, type TodoListItem } from '../../../hooks/useTodos';
import {
  Banner,
  EmptyState,
  ScreenFrame,
  SectionHeading,
  SkeletonRows,
  useContentInsets,
} from '../../ui';
import { CompletedToggle } from './CompletedToggle';
import { TodoRow } from './TodoRow';

/** By default FlashList scrolls along with its first visible row, even when a tick moves that row. */
const FIXED_SCROLL_OFFSET = { disabled: true };

const getItemKey = (item: TodoListItem) => item.key;
const getItemType = (item: TodoListItem) => item.type;

export function TodosScreen() {
  const { t } = useTranslation(['todos', 'common']);
  const [isCompletedExpanded, setIsCompletedExpanded] = useState(false);
  const { items, openCount } = useTodoList(isCompletedExpanded);
  const hasSynced = useHasSyncedTodos();
  const isOnline = useIsOnline();
  const contentInsets = useContentInsets();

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

  function renderContent() {
    if (items.length > 0) {
      return (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          contentContainerStyle={contentInsets}
        />
      );
    }
    if (!hasSynced && isOnline) {
      return (
        <View className="px-4 pt-1">
          <SkeletonRows rowCount={4} />
        </View>
      );
    }
    return (
      <EmptyState icon="checkbox-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  }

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
      {renderContent()}
    </ScreenFrame>
  );
}
