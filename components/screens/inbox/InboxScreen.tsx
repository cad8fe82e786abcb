import type { MessageHeader } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { useMailboxSelection } from '../../../hooks/useMailboxSelection';
import { useMailRefresh, useUnreadCount } from '../../../hooks/useMailStatus';
import { OfflineBanner } from '../../mail/OfflineBanner';
import { MakeTodoSheet } from '../../todos/MakeTodoSheet';
import { IconButton, ScreenFrame } from '../../ui';
import { AccountChips } from './AccountChips';
import { FolderMessages } from './FolderMessages';
import { FolderSheet } from './FolderSheet';

export function InboxScreen() {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useNavigation();
  const accounts = useAccounts().data ?? [];
  const { filter, folder, customFolders, selectAccount, selectFolder } = useMailboxSelection();
  const unreadCount = useUnreadCount(filter.accountId);
  const { refresh, isRefreshing } = useMailRefresh();
  const [isFolderSheetOpen, setIsFolderSheetOpen] = useState(false);
  const [todoMessage, setTodoMessage] = useState<MessageHeader | null>(null);

  const openMessage = useCallback(
    (message: MessageHeader) => navigation.navigate('Message', { messageId: message.id }),
    [navigation],
  );

  const title = typeof folder === 'string' ? t(`folder.${folder}`) : folder.name;
  const isFirstSync = accounts.some(
    ({ id, syncing }) => syncing && id === (filter.accountId ?? id),
  );

  function getSubtitle() {
    if (isFirstSync) return t('syncing');
    if (folder !== 'inbox') return undefined;
    return unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : t('allRead');
  }

  return (
    <ScreenFrame
      title={title}
      subtitle={getSubtitle()}
      titleAction={{
        label: t('switchFolder', { folder: title }),
        onPress: () => setIsFolderSheetOpen(true),
      }}
      actions={
        // A browser has no pull to refresh.
        Platform.OS === 'web' && (
          <IconButton
            icon="refresh"
            label={t('common:refresh')}
            busy={isRefreshing}
            onPress={refresh}
          />
        )
      }
      belowHeader={
        <>
          <AccountChips
            accounts={accounts}
            selectedAccountId={filter.accountId}
            onSelect={selectAccount}
          />
          <OfflineBanner />
        </>
      }
    >
      <FolderMessages
        key={JSON.stringify(filter)}
        filter={filter}
        isFirstSync={isFirstSync}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onOpen={openMessage}
        onMakeTodo={setTodoMessage}
      />
      {isFolderSheetOpen && (
        <FolderSheet
          accounts={accounts}
          customFolders={customFolders}
          selectedFolder={filter.folder}
          unreadCount={unreadCount}
          onSelect={selectFolder}
          onClose={() => setIsFolderSheetOpen(false)}
        />
      )}
      <MakeTodoSheet message={todoMessage} onClose={() => setTodoMessage(null)} />
    </ScreenFrame>
  );
}
