import { useState } from 'react';
import { BottomSheet, DiscardChangesDialog, type BottomSheetProps } from '../ui';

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
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet
      visible
      onClose={hasTypedText ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
      <DiscardChangesDialog
        visible={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </BottomSheet>
  );
}
