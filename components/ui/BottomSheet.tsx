import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomBarOffset } from './insets';
import { Overlay } from './Overlay';

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content: the sheet's main button. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet covers toasts, so it shows its own errors in a Banner. */
export function BottomSheet({
  visible,
  title,
  subtitle,
  footer,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomBarOffset();
  if (!visible) return null;

  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <View
        className="shrink rounded-t-3xl border border-b-0 border-border bg-background"
        style={{ paddingBottom }}
      >
        <View className="flex-row items-center gap-2 pb-2 pl-5 pr-3 pt-4">
          <View className="flex-1">
            <AppText role="heading" className="font-bold text-xl">
              {title}
            </AppText>
            {subtitle ? (
              <AppText numberOfLines={2} className="text-sm text-muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <ScrollView contentContainerClassName="gap-2 px-4 py-1" keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-4 pt-2">{footer}</View> : null}
      </View>
    </Overlay>
  );
}
