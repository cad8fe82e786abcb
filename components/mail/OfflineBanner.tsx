import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** What the screen can still do. */
  message?: string;
  className?: string;
}

export function OfflineBanner({ message, className = 'mx-4 mb-2' }: OfflineBannerProps) {
  const { t } = useTranslation(['mail', 'common']);
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('common:offline')}
      message={message ?? t('offlineMessage')}
      className={className}
    />
  );
}
