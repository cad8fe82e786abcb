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
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'h-10 w-10 items-center justify-center bg-raised',
        round ? 'rounded-full' : 'rounded-lg',
        className,
      )}
    >
      {icon ? (
        <Icon name={icon} size={20} colour={iconColour} />
      ) : (
        <AppText allowFontScaling={false} className="font-semibold text-md">
          {initials}
        </AppText>
      )}
    </View>
  );
}
