import type { MessageHeader } from '@letterdone/core';
import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { getRowKey } from '../../utils/messageFilter';
import { useContentInsets } from '../ui';
import { MessageRow, type MessageRowHandlers } from './MessageRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type ForwardedListProps = Pick<
  FlashListProps<MessageHeader>,
  'refreshControl' | 'ListFooterComponent' | 'onViewableItemsChanged'
>;

interface MessageListProps extends MessageRowHandlers, ForwardedListProps {
  rows: MessageHeader[];
}

export function MessageList({ rows, onOpen, onMakeTodo, ...listProps }: MessageListProps) {
  const contentInsets = useContentInsets();
  const [isAtTop, setIsAtTop] = useState(true);
  const renderRow = useCallback<ListRenderItem<MessageHeader>>(
    ({ item }) => <MessageRow message={item} onOpen={onOpen} onMakeTodo={onMakeTodo} />,
    [onOpen, onMakeTodo],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      contentContainerStyle={contentInsets}
      viewabilityConfig={VIEWABILITY_CONFIG}
      // At the top, holding the visible rows in place would hide new mail above them.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < 1)}
      {...listProps}
    />
  );
}
