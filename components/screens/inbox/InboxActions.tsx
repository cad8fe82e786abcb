import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../../ui';

interface InboxActionsProps {
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenFilters: () => void;
}

export const InboxActions = memo(function InboxActions({
  isRefreshing,
  onRefresh,
  onOpenFilters,
}: InboxActionsProps) {
  const { t } = useTranslation(['mail', 'common']);
  const navigation = useNavigation();
  return (
    <>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          label={t('common:refresh')}
          busy={isRefreshing}
          onPress={onRefresh}
        />
      )}
      <IconButton
        icon="search-outline"
        label={t('common:search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton icon="options-outline" label={t('filter.title')} onPress={onOpenFilters} />
    </>
  );
});
