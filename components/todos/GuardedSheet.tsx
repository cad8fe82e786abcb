import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ConfirmDialog, type BottomSheetProps } from '../ui';

interface GuardedSheetProps extends Omit<BottomSheetProps, 'visible'> {
  hasTypedText: boolean;
}

/** A sheet that asks before closing would discard typed text. */
export function GuardedSheet({
  hasTypedText,
  onClose,
  children,
  ...sheetProps
}: GuardedSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet
      visible
      onClose={hasTypedText ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
      <ConfirmDialog
        visible={isConfirming}
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discard')}
        cancelLabel={t('keepEditing')}
        destructive
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </BottomSheet>
  );
}
