import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHiddenDraftIds } from '../../../hooks/useDrafts';
import { useMailboxSelection } from '../../../hooks/useMailboxSelection';
import { useMailPrefetch } from '../../../hooks/useMailPrefetch';
import { useMailRefresh, useUnreadCount } from '../../../hooks/useMailStatus';
import { useMessageList } from '../../../hooks/useMessageList';
import { ComposeButton } from '../../compose/ComposeButton';
import { OutboxBanner } from '../../compose/OutboxBanner';
import { MailListFrame } from '../../mail/MailListFrame';
import { OfflineBanner } from '../../mail/OfflineBanner';
import type { TabParamList } from '../../navigation/routes';
import { ReauthBanner } from '../../settings/ReauthBanner';
import { FilterSheet } from './FilterSheet';
import { FolderMessages } from './FolderMessages';
import { FolderSheet } from './FolderSheet';
import { InboxActions } from './InboxActions';
import { MailboxChips } from './MailboxChips';

type InboxProps = BottomTabScreenProps<TabParamList, 'Inbox'>;

export function InboxScreen() {
  const { t } = useTranslation('mail');
  const navigation = useNavigation<InboxProps['navigation']>();
  const { params = {} } = useRoute<InboxProps['route']>();
  const selection = useMailboxSelection(params, (changes) =>
    navigation.setParams({ ...changes, message: undefined }),
  );
  const { filter, folder } = selection;
  const list = useMessageList(filter);
  const hiddenDraftIds = useHiddenDraftIds();
  const rows = useMemo(
    () => list.rows.filter(({ id }) => !hiddenDraftIds.has(id)),
    [list.rows, hiddenDraftIds],
  );
  const unreadCount = useUnreadCount(filter.accountId);
  const { refresh, isRefreshing } = useMailRefresh();
  const [openSheet, setOpenSheet] = useState<'folders' | 'filters' | null>(null);
  useMailPrefetch(rows, folder === 'inbox');

  const title = typeof folder === 'string' ? t(`folder.${folder}`) : folder.name;
  const openFilters = useCallback(() => setOpenSheet('filters'), []);
  const closeSheet = () => setOpenSheet(null);

  function getSubtitle() {
    if (selection.isFirstSync) return t('syncing');
    if (folder !== 'inbox') return undefined;
    return unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : t('allRead');
  }

  return (
    <>
      <MailListFrame
        rows={rows}
        title={title}
        subtitle={getSubtitle()}
        titleAction={{
          label: t('switchFolder', { folder: title }),
          onPress: () => setOpenSheet('folders'),
        }}
        actions={
          <InboxActions
            isRefreshing={isRefreshing}
            onRefresh={refresh}
            onOpenFilters={openFilters}
          />
        }
        belowHeader={
          <>
            <MailboxChips selection={selection} />
            {(list.isLoaded || !list.error) && <OfflineBanner />}
            <ReauthBanner className="mx-4 mb-2" accountId={filter.accountId} />
            <OutboxBanner />
          </>
        }
        mainAction={<ComposeButton accountId={filter.accountId} />}
      >
        {(content) => (
          <FolderMessages
            selection={selection}
            list={list}
            content={content}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
          />
        )}
      </MailListFrame>
      {openSheet === 'folders' && (
        <FolderSheet selection={selection} unreadCount={unreadCount} onClose={closeSheet} />
      )}
      {openSheet === 'filters' && <FilterSheet selection={selection} onClose={closeSheet} />}
    </>
  );
}
