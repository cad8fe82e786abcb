import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { TextButton } from './TextButton';
import { applyOpacity, colours } from './theme';

const TONES = {
  neutral: { colour: colours.secondary, icon: 'information-circle-outline' },
  info: { colour: colours.accent, icon: 'information-circle-outline' },
  warning: { colour: colours.warning, icon: 'warning-outline' },
  danger: { colour: colours.danger, icon: 'alert-circle-outline' },
} as const;

export interface BannerProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; busy?: boolean; onPress: () => void };
  className?: string;
}

/** A notice that stays for as long as its cause. */
export function Banner({ title, message, tone = 'info', icon, action, className }: BannerProps) {
  const { colour, icon: defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={mergeClasses('flex-row items-center rounded-xl border', className)}
      style={{ backgroundColor: applyOpacity(colour, 0.1), borderColor: applyOpacity(colour, 0.3) }}
    >
      <View className="flex-1 flex-row gap-2.5 px-3 py-2.5">
        <Icon name={icon ?? defaultIcon} size={19} colour={colour} />
        <View className="flex-1">
          <AppText className="font-semibold text-md">{title}</AppText>
          {message ? <AppText className="text-sm text-secondary">{message}</AppText> : null}
        </View>
      </View>
      {action && <TextButton variant="plain" className="min-h-11 max-w-[45%]" {...action} />}
    </View>
  );
}
