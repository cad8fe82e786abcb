import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { colours } from './theme';

export interface TileProps {
  icon?: IconName;
  /** One or two letters, shown when there is no `icon`. */
  initials?: string;
  iconColour?: string;
  round?: boolean;
  className?: string;
}

/** The decorative 40 px square at the left of a row. */
export function Tile({
  icon,
  initials,
  iconColour = colours.accent,
  round = false,
  className,
}: TileProps) {
  const boxClasses = ['h-10 w-10 bg-raised', round ? 'rounded-full' : 'rounded-lg', className];
  if (icon) {
    return (
      <View aria-hidden className={mergeClasses('items-center justify-center', boxClasses)}>
        <Icon name={icon} size={20} colour={iconColour} />
      </View>
    );
  }
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      className={mergeClasses('text-center font-semibold text-md leading-10', boxClasses)}
    >
      {initials}
    </AppText>
  );
}
