import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useContentInsets } from './insets';
import { Panel } from './Panel';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';
import { applyOpacity, colours } from './theme';

export interface EmptyStateProps {
  icon: IconName;
  iconColour?: string;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  icon,
  iconColour = colours.accent,
  title,
  message,
  action,
}: EmptyStateProps) {
  const { paddingBottom } = useContentInsets();
  return (
    <ScrollView
      contentContainerClassName="grow justify-center"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View className="items-center gap-2 px-8 pt-10" style={{ paddingBottom }}>
        <View
          className="mb-3 h-20 w-20 items-center justify-center rounded-full border"
          style={{
            backgroundColor: applyOpacity(iconColour, 0.12),
            borderColor: applyOpacity(iconColour, 0.25),
          }}
        >
          <Icon name={icon} size={36} colour={iconColour} />
        </View>
        <AppText role="heading" className="text-center font-bold text-xl">
          {title}
        </AppText>
        {message ? (
          <AppText className="max-w-xs text-center text-secondary">{message}</AppText>
        ) : null}
        {action && <TextButton variant="secondary" className="mt-3 px-5" {...action} />}
      </View>
    </ScrollView>
  );
}

export interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Hides the retry button. */
  isPermanent?: boolean;
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  isPermanent = false,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      iconColour={colours.warning}
      title={title}
      message={message}
      action={
        onRetry && !isPermanent
          ? { label: t('tryAgain'), icon: 'refresh', onPress: onRetry }
          : undefined
      }
    />
  );
}

export interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  const { paddingBottom } = useContentInsets();
  return (
    <View className="grow items-center justify-center gap-4 px-8 pt-10" style={{ paddingBottom }}>
      <Spinner size="large" />
      {message ? <AppText className="text-center text-secondary">{message}</AppText> : null}
    </View>
  );
}

export interface SkeletonRowsProps {
  rowCount?: number;
}

/** The outline of a list whose rows are loading. It has no side margins. */
export function SkeletonRows({ rowCount = 6 }: SkeletonRowsProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <Panel key={index} className="flex-row gap-3" style={{ opacity: 1 - index / rowCount }}>
          <View className="h-10 w-10 rounded-lg bg-raised" />
          <View className="flex-1 gap-2.5 py-0.5">
            <View className="h-3 w-2/5 rounded-full bg-raised" />
            <View className="h-2.5 w-4/5 rounded-full bg-raised/70" />
            <View className="h-2.5 w-3/5 rounded-full bg-raised/50" />
          </View>
        </Panel>
      ))}
    </View>
  );
}
