import type { MessageHeader } from '@letterdone/core';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { getRowKey } from '../../utils/messageFilter';
import { useContentInsets } from '../ui';
import { MessageRow, type MessageRowHandlers } from './MessageRow';
import { useRowContext } from './useRowContext';

/** FlashList renders twice this distance beyond the viewport, also on each change of filter. */
const DRAW_DISTANCE = 120;
/** In a browser, every second frame: a row that leaves and one that enters then share a render. */
const SCROLL_EVENT_INTERVAL_MS = Platform.OS === 'web' ? 30 : 1;

export interface MessageListContent extends MessageRowHandlers {
  rows: MessageHeader[];
  selectedKeys: ReadonlySet<string>;
  /** The id of the row that is open, or that the keyboard is on. */
  cursorId: string | undefined;
}

type MessageListProps = MessageListContent & {
  /** A change of this value scrolls the list to its top. */
  scrollResetKey?: unknown;
  onScroll?: (firstVisibleIndex: number) => void;
} & Pick<
    FlashListProps<MessageHeader>,
    'refreshControl' | 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
  >;

export function MessageList({
  rows,
  selectedKeys,
  cursorId,
  scrollResetKey,
  onScroll,
  onOpen,
  onToggle,
  onMakeTodo,
  ...listProps
}: MessageListProps) {
  const contentInsets = useContentInsets();
  const rowContext = useRowContext();
  const [isAtTop, setIsAtTop] = useState(true);
  const listRef = useRef<FlashListRef<MessageHeader>>(null);

  const revealRow = useEffectEvent((id: string) => {
    const list = listRef.current;
    const index = rows.findIndex((row) => row.id === id);
    if (!list?.getLayout(index)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first row in view may be cut off, and the last two lie under the floating bar.
    if (index <= startIndex || index >= endIndex - 1)
      void list.scrollToIndex({ index, viewPosition: 0.4 });
  });
  useEffect(() => {
    if (cursorId) revealRow(cursorId);
  }, [cursorId]);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const renderRow = useCallback<ListRenderItem<MessageHeader>>(
    ({ item }) => (
      <MessageRow
        message={item}
        context={rowContext}
        isSelected={selectedKeys.size > 0 ? selectedKeys.has(getRowKey(item)) : undefined}
        isCurrent={item.id === cursorId}
        onOpen={onOpen}
        onToggle={onToggle}
        onMakeTodo={onMakeTodo}
      />
    ),
    [rowContext, selectedKeys, cursorId, onOpen, onToggle, onMakeTodo],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      contentContainerStyle={contentInsets}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      // In a browser, any change of the scroll offset would take the focus from the search field.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      // At the top, holding the visible rows in place would hide new mail above them.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={({ nativeEvent }) => {
        setIsAtTop(nativeEvent.contentOffset.y < 1);
        if (listRef.current) onScroll?.(listRef.current.getFirstVisibleIndex());
      }}
      {...listProps}
    />
  );
}
