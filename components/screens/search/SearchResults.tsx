import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MailSearch } from '../../../hooks/useMailSearch';
import { MessageList, type MessageListContent } from '../../mail/MessageList';
import { AppText, EmptyState, LoadingState, Spinner, TextButton } from '../../ui';

interface SearchResultsProps {
  search: MailSearch;
  content: MessageListContent;
}

export function SearchResults({ search, content }: SearchResultsProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'search' });
  const hasFooter = search.isSearching || search.hasMoreRows;

  if (!search.isActive)
    return (
      <EmptyState icon="search-outline" title={t('promptTitle')} message={t('promptMessage')} />
    );
  if (search.rows.length === 0 && search.isSearching)
    return <LoadingState message={t('searching')} />;
  if (search.rows.length === 0 && !search.hasMoreRows) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('noResultsTitle')}
        message={t('noResultsMessage')}
      />
    );
  }

  const footer = search.isSearching ? (
    <View className="min-h-14 flex-row items-center justify-center gap-2">
      <Spinner />
      <AppText className="shrink text-sm text-secondary">{t('searching')}</AppText>
    </View>
  ) : (
    <TextButton variant="plain" label={t('more')} onPress={search.loadMoreRows} />
  );
  return (
    <MessageList
      {...content}
      scrollResetKey={search.query}
      ListFooterComponent={hasFooter ? footer : null}
      onEndReached={search.loadMoreRows}
    />
  );
}
