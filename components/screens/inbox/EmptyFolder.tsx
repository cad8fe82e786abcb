import { useTranslation } from 'react-i18next';
import type { MailboxSelection } from '../../../hooks/useMailboxSelection';
import { QUICK_FILTERS } from '../../../utils/messageFilter';
import { colours, EmptyState } from '../../ui';

interface EmptyFolderProps {
  selection: MailboxSelection;
}

export function EmptyFolder({
  selection: { filter, isFirstSync, clearQuickFilters },
}: EmptyFolderProps) {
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
  if (QUICK_FILTERS.some((name) => filter[name])) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('filteredTitle')}
        message={t('filteredMessage')}
        action={{ label: t('clearFilters'), onPress: clearQuickFilters }}
      />
    );
  }
  if (filter.folder === 'inbox') {
    return (
      <EmptyState
        icon="checkmark-done"
        iconColour={colours.success}
        title={t('inboxTitle')}
        message={t('inboxMessage')}
      />
    );
  }
  if (filter.folder === 'snoozed') {
    return (
      <EmptyState icon="time-outline" title={t('snoozedTitle')} message={t('snoozedMessage')} />
    );
  }
  return (
    <EmptyState icon="folder-open-outline" title={t('folderTitle')} message={t('folderMessage')} />
  );
}
