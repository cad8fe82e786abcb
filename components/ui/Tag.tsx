import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { applyOpacity, colours } from './theme';

export interface TagProps {
  label: string;
  icon?: IconName;
  /** A light `#rrggbb` colour for the text. The fill and border are tints of it. */
  colour?: string;
  className?: string;
}

/** A small tinted label that states one fact. */
export function Tag({ label, icon, colour = colours.secondary, className }: TagProps) {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 rounded-md border px-1.5 py-px',
        className,
      )}
      style={{
        backgroundColor: applyOpacity(colour, 0.12),
        borderColor: applyOpacity(colour, 0.35),
      }}
    >
      {icon && <Icon name={icon} size={12} colour={colour} />}
      <AppText numberOfLines={1} className="shrink font-medium text-xs" style={{ color: colour }}>
        {label}
      </AppText>
    </View>
  );
}
