import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useMessageList } from '../../../hooks/useMessageList';
import type { MessageFilter } from '../../../utils/messageFilter';
import { MessageList } from '../../mail/MessageList';
import type { MessageRowHandlers } from '../../mail/MessageRow';
import {
  AppText,
  colours,
  EmptyState,
  ErrorState,
  ScreenScroll,
  SkeletonRows,
  Spinner,
} from '../../ui';

interface FolderMessagesProps extends MessageRowHandlers {
  filter: MessageFilter;
  /** Whether an account of the list is still being indexed, so that an empty list proves nothing. */
  isFirstSync: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The messages of one folder, or its loading, error or empty state. */
export function FolderMessages({
  filter,
  isFirstSync,
  isRefreshing,
  onRefresh,
  ...rowHandlers
}: FolderMessagesProps) {
  const getErrorText = useErrorText();
  const list = useMessageList(filter);

  if (!list.isLoaded && list.error) {
    return <ErrorState {...getErrorText(list.error)} onRetry={() => void list.refetch()} />;
  }
  if (!list.isLoaded) {
    return (
      <ScreenScroll scrollEnabled={false} className="pt-0">
        <SkeletonRows />
      </ScreenScroll>
    );
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.surface}
      onRefresh={onRefresh}
    />
  );
  if (list.rows.length === 0 && !list.hasMoreRows) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <EmptyFolder isInbox={filter.folder === 'inbox'} isFirstSync={isFirstSync} />
      </ScrollView>
    );
  }
  return (
    <MessageList
      rows={list.rows}
      refreshControl={refreshControl}
      ListFooterComponent={
        list.hasMoreRows ? <ListFooter hasFailed={list.pageError !== null} /> : null
      }
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (firstItem) list.setFirstVisibleIndex(firstItem.index ?? 0);
      }}
      {...rowHandlers}
    />
  );
}

interface EmptyFolderProps {
  isInbox: boolean;
  isFirstSync: boolean;
}

function EmptyFolder({ isInbox, isFirstSync }: EmptyFolderProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'empty' });
  if (isFirstSync) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('syncingTitle')}
        message={t('syncingMessage')}
      />
    );
  }
  if (isInbox) {
    return (
      <EmptyState
        icon="checkmark-done"
        iconColour={colours.success}
        title={t('inboxTitle')}
        message={t('inboxMessage')}
      />
    );
  }
  return (
    <EmptyState icon="folder-open-outline" title={t('folderTitle')} message={t('folderMessage')} />
  );
}

interface ListFooterProps {
  hasFailed: boolean;
}

function ListFooter({ hasFailed }: ListFooterProps) {
  const { t } = useTranslation('mail');
  return (
    <View className="min-h-14 items-center justify-center">
      {hasFailed ? (
        <AppText className="text-center text-sm text-secondary">{t('olderMailFailed')}</AppText>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
