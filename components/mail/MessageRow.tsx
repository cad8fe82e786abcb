import type { MessageHeader } from '@letterdone/core';
import { memo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { runUndoableAction } from '../../services/mail/mailActionQueue';
import { colours } from '../ui';
import { getArchiveToggle } from './archiveToggle';
import { MessageCard } from './MessageCard';
import { SwipeRow, type SwipeAction } from './SwipeRow';
import type { RowContext } from './useRowContext';

/** The functions must keep their identity, or each row renders again with the list. */
export interface MessageRowHandlers {
  onOpen: (message: MessageHeader) => void;
  onToggle: (message: MessageHeader) => void;
  onMakeTodo: (message: MessageHeader) => void;
}

interface MessageRowProps extends MessageRowHandlers {
  message: MessageHeader;
  /** Undefined while the list has no selection. */
  isSelected: boolean | undefined;
  isCurrent: boolean;
  context: RowContext;
}

export const MessageRow = memo(function MessageRow({
  message,
  isSelected,
  isCurrent,
  context,
  onOpen,
  onToggle,
  onMakeTodo,
}: MessageRowProps) {
  const { labels } = context;
  const { labelKey, icon, operation } = getArchiveToggle([message]);
  const isSelecting = isSelected !== undefined;
  const rightSwipe: SwipeAction = {
    label: labels[labelKey],
    icon,
    colour: colours.successStrong,
    onTrigger: () => runUndoableAction(operation, [message]),
  };
  const leftSwipe: SwipeAction = {
    label: labels.makeTodo,
    icon: 'checkbox',
    colour: colours.accentStrong,
    onTrigger: () => onMakeTodo(message),
  };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'archive') rightSwipe.onTrigger();
    if (nativeEvent.actionName === 'makeTodo') leftSwipe.onTrigger();
    if (nativeEvent.actionName === 'select') onToggle(message);
  }

  return (
    <SwipeRow
      itemKey={message.id}
      enabled={!isSelecting}
      rightSwipe={rightSwipe}
      leftSwipe={leftSwipe}
    >
      {(isSwiping) => (
        <MessageCard
          message={message}
          isSelected={isSelected}
          isCurrent={isCurrent}
          testID="message-row"
          context={context}
          className={isSwiping ? 'active:opacity-100' : 'active:opacity-60'}
          accessibilityActions={[
            { name: 'archive', label: rightSwipe.label },
            { name: 'makeTodo', label: leftSwipe.label },
            { name: 'select', label: labels.select },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => {
            if (isSelecting) onToggle(message);
            else if (!isSwiping) onOpen(message);
          }}
          onLongPress={isSwiping ? undefined : () => onToggle(message)}
        />
      )}
    </SwipeRow>
  );
});
