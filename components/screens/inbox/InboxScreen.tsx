import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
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
import { IconButton } from '../../ui';
import { FilterSheet } from './FilterSheet';
import { FolderMessages } from './FolderMessages';
import { FolderSheet } from './FolderSheet';
import { MailboxChips } from './MailboxChips';

type InboxProps = BottomTabScreenProps<TabParamList, 'Inbox'>;

export function InboxScreen() {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useNavigation();
  const tabNavigation = useNavigation<InboxProps['navigation']>();
  const { params = {} } = useRoute<InboxProps['route']>();
  const selection = useMailboxSelection(params, (changes) =>
    tabNavigation.setParams({ ...changes, message: undefined }),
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
          <>
            {/* A browser has no pull to refresh. */}
            {Platform.OS === 'web' && (
              <IconButton
                icon="refresh"
                label={t('common:refresh')}
                busy={isRefreshing}
                onPress={refresh}
              />
            )}
            <IconButton
              icon="search-outline"
              label={t('common:search')}
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon="options-outline"
              label={t('filter.title')}
              onPress={() => setOpenSheet('filters')}
            />
          </>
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
