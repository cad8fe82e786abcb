import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { useOpenCompose } from './useOpenCompose';

interface ComposeButtonProps {
  /** The From account. */
  accountId?: string;
}

export const ComposeButton = memo(function ComposeButton({ accountId }: ComposeButtonProps) {
  const { t } = useTranslation('compose');
  const openCompose = useOpenCompose();
  return (
    <IconButton
      variant="primary"
      icon="create-outline"
      label={t('open')}
      onPress={() => openCompose({ accountId })}
    />
  );
});
