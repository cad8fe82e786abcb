import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { applyOpacity, colours } from './theme';

const BOX_CLASSES = 'max-w-full rounded-md border px-1.5 py-px';
const LABEL_CLASSES = 'font-medium text-xs';

export interface TagProps {
  label: string;
  icon?: IconName;
  /** A light `#rrggbb` colour for the text. The fill and border are tints of it. */
  colour?: string;
  className?: string;
}

/** A small tinted label that states one fact. */
export const Tag = memo(function Tag({
  label,
  icon,
  colour = colours.secondary,
  className,
}: TagProps) {
  const boxStyle = {
    backgroundColor: applyOpacity(colour, 0.12),
    borderColor: applyOpacity(colour, 0.35),
  };
  // Each mail row has such a tag, so it takes one view and not two.
  if (!icon) {
    return (
      <AppText
        numberOfLines={1}
        className={mergeClasses(BOX_CLASSES, LABEL_CLASSES, className)}
        style={{ ...boxStyle, color: colour }}
      >
        {label}
      </AppText>
    );
  }
  return (
    <View
      className={mergeClasses(BOX_CLASSES, 'flex-row items-center gap-1', className)}
      style={boxStyle}
    >
      <Icon name={icon} size={12} colour={colour} />
      <AppText numberOfLines={1} className={`${LABEL_CLASSES} shrink`} style={{ color: colour }}>
        {label}
      </AppText>
    </View>
  );
});
