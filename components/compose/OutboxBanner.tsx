import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutbox } from '../../hooks/useOutbox';
import { Banner } from '../ui';

interface OutboxBannerProps {
  className?: string;
}

/** Shows while mail is held up. A prompt send or a scheduled one does not move the list. */
export const OutboxBanner = memo(function OutboxBanner({
  className = 'mx-4 mb-2',
}: OutboxBannerProps) {
  const { t } = useTranslation('compose', { keyPrefix: 'outbox' });
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { items, unsentCount, actionCount } = useOutbox();
  const action = { label: t('view'), onPress: () => navigation.navigate('Outbox') };

  if (actionCount > 0) {
    return (
      <Banner
        tone="warning"
        title={t('needsAction', { count: actionCount })}
        action={action}
        className={className}
      />
    );
  }
  const hasDelayedItem = items
    .filter(({ state }) => state !== 'sent')
    .some(
      ({ lastError, draft }) => !isOnline || lastError !== null || draft.attachments.length > 0,
    );
  if (!hasDelayedItem) return null;
  return (
    <Banner
      icon="paper-plane-outline"
      title={t('waiting', { count: unsentCount })}
      action={action}
      className={className}
    />
  );
});
