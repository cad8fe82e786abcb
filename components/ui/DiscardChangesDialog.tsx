import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      {...props}
    />
  );
}
