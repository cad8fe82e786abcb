import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { TextButton } from './TextButton';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button. */
  busy?: boolean;
  /** Shown between the message and the buttons, such as an error Banner. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  if (!visible) return null;

  return (
    <Overlay label={title} placement="centre" onClose={onCancel}>
      <View className="shrink rounded-3xl border border-border bg-background">
        <ScrollView contentContainerClassName="gap-3 p-5" keyboardShouldPersistTaps="handled">
          <AppText role="heading" className="text-center font-bold text-xl">
            {title}
          </AppText>
          <AppText className="text-center text-secondary">{message}</AppText>
          {children}
          <View className="gap-2 pt-2">
            <TextButton
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              busy={busy}
              onPress={onConfirm}
            />
            <TextButton label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
