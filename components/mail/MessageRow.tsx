import type { MessageHeader } from '@letterdone/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { runUndoableAction } from '../../services/mailActionQueue';
import { colours } from '../ui';
import { getArchiveToggle } from './archiveToggle';
import { MessageCard } from './MessageCard';
import { SwipeRow, type SwipeAction } from './SwipeRow';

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
}

export const MessageRow = memo(function MessageRow({
  message,
  isSelected,
  isCurrent,
  onOpen,
  onToggle,
  onMakeTodo,
}: MessageRowProps) {
  const { t } = useTranslation('mail');
  const { labelKey, icon, operation } = getArchiveToggle([message]);
  const isSelecting = isSelected !== undefined;
  const rightSwipe: SwipeAction = {
    label: t(labelKey),
    icon,
    colour: colours.successStrong,
    onTrigger: () => runUndoableAction(operation, [message]),
  };
  const leftSwipe: SwipeAction = {
    label: t('action.makeTodo'),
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
    <View className="pb-2">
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
            contentClassName={isSwiping ? 'active:opacity-100' : undefined}
            accessibilityActions={[
              { name: 'archive', label: rightSwipe.label },
              { name: 'makeTodo', label: leftSwipe.label },
              { name: 'select', label: t('action.select') },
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
    </View>
  );
});
