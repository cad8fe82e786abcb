import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ConfirmDialogProps } from '../ui';

type DiscardDialogProps = Pick<ConfirmDialogProps, 'visible' | 'onConfirm' | 'onCancel'>;

export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation(['compose', 'common']);
  return (
    <ConfirmDialog
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('common:discard')}
      {...props}
    />
  );
}
