import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useDeviceDrafts } from '../../../hooks/useDrafts';
import { useErrorText } from '../../../hooks/useErrorText';
import { useListPaging } from '../../../hooks/useListPaging';
import type { MailboxSelection } from '../../../hooks/useMailboxSelection';
import type { MessageListState } from '../../../hooks/useMessageList';
import { DeviceDrafts } from '../../compose/DeviceDrafts';
import { MessageList, type MessageListContent } from '../../mail/MessageList';
import { AppText, colours, ErrorState, ScreenScroll, SkeletonRows, Spinner } from '../../ui';
import { EmptyFolder } from './EmptyFolder';

interface FolderMessagesProps {
  selection: MailboxSelection;
  list: MessageListState;
  content: MessageListContent;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The messages of one folder, or its loading, error or empty state. */
export function FolderMessages({
  selection,
  list,
  content,
  isRefreshing,
  onRefresh,
}: FolderMessagesProps) {
  const getErrorText = useErrorText();
  const { folder, accountId } = selection.filter;
  const hasDeviceDrafts = useDeviceDrafts(accountId).length > 0 && folder === 'drafts';
  const paging = useListPaging(selection.filter, list.pages);
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.surface}
      onRefresh={onRefresh}
    />
  );

  if (content.rows.length > 0 || list.hasMoreRows || hasDeviceDrafts) {
    return (
      <MessageList
        {...content}
        scrollResetKey={selection.filter}
        refreshControl={refreshControl}
        ListHeaderComponent={hasDeviceDrafts ? <DeviceDrafts accountId={accountId} /> : null}
        ListFooterComponent={
          list.hasMoreRows ? (
            <ListFooter isPageDue={paging.isPageDue} hasFailed={paging.hasFailed} />
          ) : null
        }
        onScroll={paging.setFirstVisibleIndex}
      />
    );
  }
  if (list.isLoaded) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <EmptyFolder selection={selection} />
      </ScrollView>
    );
  }
  if (list.error)
    return <ErrorState {...getErrorText(list.error)} onRetry={() => void list.refetch()} />;
  return (
    <ScreenScroll scrollEnabled={false} className="pt-0">
      <SkeletonRows />
    </ScreenScroll>
  );
}

interface ListFooterProps {
  isPageDue: boolean;
  hasFailed: boolean;
}

/** Has no spinner far from the viewport, where its animation would still cost time in each frame. */
function ListFooter({ isPageDue, hasFailed }: ListFooterProps) {
  const { t } = useTranslation('mail');
  return (
    <View className="min-h-14 items-center justify-center">
      {hasFailed ? (
        <AppText className="text-center text-sm text-secondary">{t('olderMailFailed')}</AppText>
      ) : (
        isPageDue && <Spinner />
      )}
    </View>
  );
}
