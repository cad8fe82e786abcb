import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOutbox } from '../../../hooks/useOutbox';
import { OfflineBanner } from '../../mail/OfflineBanner';
import type { StackScreenProps } from '../../navigation/routes';
import { Banner, EmptyState, ScreenFrame, ScreenScroll, SkeletonRows } from '../../ui';
import { OutboxItemCard } from './OutboxItemCard';
import { ScheduledSendCard } from './ScheduledSendCard';

export function OutboxScreen({ navigation }: StackScreenProps<'Outbox'>) {
  const { t } = useTranslation(['compose', 'common']);
  const isOnline = useIsOnline();
  const { items, scheduledSends, scheduledQuery } = useOutbox();
  const isEmpty = items.length + scheduledSends.length === 0 && !scheduledQuery.isPending;

  return (
    <ScreenFrame
      title={t('outbox.title')}
      belowHeader={<OfflineBanner />}
      onBack={() => navigation.goBack()}
    >
      {isOnline && scheduledQuery.isError && (
        <Banner
          tone="warning"
          title={t('outbox.scheduledUnavailable')}
          action={{ label: t('common:tryAgain'), onPress: () => void scheduledQuery.refetch() }}
          className="mx-4 mb-2"
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon="paper-plane-outline"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <ScreenScroll>
          {items.map((item) => (
            <OutboxItemCard key={item.id} item={item} />
          ))}
          {scheduledSends.map((send) => (
            <ScheduledSendCard key={send.id} send={send} />
          ))}
          {scheduledQuery.isPending && <SkeletonRows rowCount={2} />}
        </ScreenScroll>
      )}
    </ScreenFrame>
  );
}
