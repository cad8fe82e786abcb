import type { MessageHeader } from '@letterdone/core';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useState, type Ref } from 'react';
import { Platform } from 'react-native';
import { getRowKey } from '../../utils/messageFilter';
import { useContentInsets } from '../ui';
import { MessageRow, type MessageRowHandlers } from './MessageRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export interface MessageListContent extends MessageRowHandlers {
  rows: MessageHeader[];
  selectedKeys: ReadonlySet<string>;
}

type MessageListProps = MessageListContent & { ref?: Ref<FlashListRef<MessageHeader>> } & Pick<
    FlashListProps<MessageHeader>,
    | 'refreshControl'
    | 'ListHeaderComponent'
    | 'ListFooterComponent'
    | 'onViewableItemsChanged'
    | 'onEndReached'
  >;

export function MessageList({
  rows,
  selectedKeys,
  onOpen,
  onToggle,
  onMakeTodo,
  ...listProps
}: MessageListProps) {
  const contentInsets = useContentInsets();
  const [isAtTop, setIsAtTop] = useState(true);
  const renderRow = useCallback<ListRenderItem<MessageHeader>>(
    ({ item }) => (
      <MessageRow
        message={item}
        isSelected={selectedKeys.size > 0 ? selectedKeys.has(getRowKey(item)) : undefined}
        onOpen={onOpen}
        onToggle={onToggle}
        onMakeTodo={onMakeTodo}
      />
    ),
    [selectedKeys, onOpen, onToggle, onMakeTodo],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      contentContainerStyle={contentInsets}
      viewabilityConfig={VIEWABILITY_CONFIG}
      keyboardShouldPersistTaps="handled"
      // In a browser, any change of the scroll offset would take the focus from the search field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // At the top, holding the visible rows in place would hide new mail above them.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < 1)}
      {...listProps}
    />
  );
}
