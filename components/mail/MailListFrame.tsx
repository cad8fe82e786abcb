import type { MessageHeader } from '@letterdone/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRowCursor } from '../../hooks/useRowCursor';
import { useRowSelection } from '../../hooks/useRowSelection';
import { useShortcuts } from '../../hooks/useShortcuts';
import { runUndoableAction } from '../../services/mail/mailActionQueue';
import { useOpenCompose } from '../compose/useOpenCompose';
import { ReadingPane } from '../screens/message/ReadingPane';
import { MakeTodoSheet } from '../todos/MakeTodoSheet';
import { ScreenFrame, type ScreenFrameProps } from '../ui';
import { EmptyPane } from './EmptyPane';
import type { MessageListContent } from './MessageList';
import { SelectionActions } from './organize/SelectionActions';
import { useOpenRow } from './useOpenRow';

/** In a narrower window, the selection's actions leave room only for its count. */
const MIN_SUBTITLE_WIDTH = 360;

interface MailListFrameProps extends Omit<ScreenFrameProps, 'children'> {
  rows: MessageHeader[];
  /** Receives the props for its MessageList. */
  children: (content: MessageListContent) => ReactNode;
}

/** A screen that lists mail, with its selection, its keys and, when wide, its reading pane. */
export function MailListFrame({ rows, children, ...frameProps }: MailListFrameProps) {
  const { t } = useTranslation('mail');
  const { width } = useWindowDimensions();
  const openCompose = useOpenCompose();
  const { hasPane, paneMessageId, openRow, closePane } = useOpenRow();
  const selection = useRowSelection(rows);
  const { selectedKeys, selectedRows, toggleRow, clearSelection } = selection;
  const selectedCount = selectedRows.length;
  const openMessageId = selectedCount === 0 ? paneMessageId : undefined;
  const { cursorRow, moveCursor } = useRowCursor(rows, openMessageId);
  const [todoMessage, setTodoMessage] = useState<MessageHeader | null>(null);

  function moveToRow(step: 1 | -1) {
    const row = moveCursor(step);
    if (row && openMessageId) openRow(row);
    return row;
  }

  function archiveRows() {
    const targetRows = selectedCount === 0 && cursorRow ? [cursorRow] : selectedRows;
    clearSelection();
    if (targetRows.length > 0) runUndoableAction({ action: 'archive' }, targetRows);
  }

  // An open reading pane handles these commands itself.
  const targetRow = openMessageId ? undefined : cursorRow;
  useShortcuts('screen', {
    next: () => moveToRow(1),
    previous: () => moveToRow(-1),
    select: cursorRow && (() => toggleRow(cursorRow)),
    close: selectedCount > 0 ? clearSelection : undefined,
    archive: openMessageId ? undefined : archiveRows,
    open: targetRow && (() => openRow(targetRow)),
    makeTodo: targetRow && (() => setTodoMessage(targetRow)),
    reply: targetRow && (() => openCompose({ mode: 'reply', messageId: targetRow.id })),
  });

  const selectionFrameProps = {
    title: t('number', { value: selectedCount }),
    subtitle: width >= MIN_SUBTITLE_WIDTH ? t('selected', { count: selectedCount }) : undefined,
    onClose: clearSelection,
    belowHeader: frameProps.belowHeader,
    actions: <SelectionActions selection={selection} rowCount={rows.length} />,
  };

  return (
    <View className="flex-1 flex-row">
      <View className={hasPane ? 'w-[400px] border-r border-border' : 'flex-1'}>
        <ScreenFrame {...(selectedCount > 0 ? selectionFrameProps : frameProps)}>
          {children({
            rows,
            selectedKeys,
            cursorId: cursorRow?.id,
            onOpen: openRow,
            onToggle: toggleRow,
            onMakeTodo: setTodoMessage,
          })}
        </ScreenFrame>
      </View>
      {hasPane && openMessageId ? (
        <ReadingPane
          key={openMessageId}
          messageId={openMessageId}
          onClose={closePane}
          onMoved={() => moveToRow(1) ?? closePane()}
        />
      ) : (
        hasPane && <EmptyPane selectedCount={selectedCount} />
      )}
      <MakeTodoSheet message={todoMessage} onClose={() => setTodoMessage(null)} />
    </View>
  );
}
