import type { MessageHeader } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskAi } from '../../hooks/useAskAi';
import { useRowSelection } from '../../hooks/useRowSelection';
import { useOpenCompose } from '../compose/useOpenCompose';
import { MakeTodoSheet } from '../todos/MakeTodoSheet';
import { ScreenFrame, type OptionRowProps, type ScreenFrameProps } from '../ui';
import type { MessageListContent } from './MessageList';
import { MailActionButtons } from './organize/MailActionButtons';

interface MailListFrameProps extends Omit<ScreenFrameProps, 'children'> {
  rows: MessageHeader[];
  /** Receives the props for its MessageList. */
  children: (content: MessageListContent) => ReactNode;
}

/** The frame of a screen that lists mail. While rows are selected, their actions replace its header. */
export function MailListFrame({ rows, children, ...frameProps }: MailListFrameProps) {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const openCompose = useOpenCompose();
  const { selectedKeys, selectedRows, toggleRow, selectAll, clearSelection } =
    useRowSelection(rows);
  const [todoMessage, setTodoMessage] = useState<MessageHeader | null>(null);

  const openRow = useCallback(
    ({ id: messageId, folder }: MessageHeader) => {
      if (folder === 'drafts') openCompose({ mode: 'draft', messageId });
      else navigation.navigate('Message', { messageId });
    },
    [navigation, openCompose],
  );

  const count = selectedRows.length;
  const askAi = useAskAi(selectedRows);
  const extraOptions: OptionRowProps[] = [];
  if (askAi) extraOptions.push({ icon: 'sparkles', ...askAi });
  if (count < rows.length) {
    const label = t('action.selectAll', { count: rows.length });
    extraOptions.push({ icon: 'checkmark-done', label, onPress: selectAll });
  }

  const selectionFrameProps = {
    title: t('number', { value: count }),
    subtitle: t('selected', { count }),
    onClose: clearSelection,
    belowHeader: frameProps.belowHeader,
    actions: (
      <MailActionButtons
        rows={selectedRows}
        extraOptions={extraOptions}
        onAction={clearSelection}
      />
    ),
  };

  return (
    <ScreenFrame {...(count > 0 ? selectionFrameProps : frameProps)}>
      {children({
        rows,
        selectedKeys,
        onOpen: openRow,
        onToggle: toggleRow,
        onMakeTodo: setTodoMessage,
      })}
      <MakeTodoSheet message={todoMessage} onClose={() => setTodoMessage(null)} />
    </ScreenFrame>
  );
}
