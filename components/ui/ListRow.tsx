import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { mergeClasses } from './mergeClasses';
import { PANEL_CLASSES } from './Panel';

type PressHandlers = Pick<PressableProps, 'onPress' | 'onLongPress'>;

export interface ListRowProps extends PressHandlers, Omit<ViewProps, 'style'> {
  title?: string;
  subtitle?: string;
  /** Use 1 for an address, which would otherwise break in the middle of a word. */
  subtitleLineCount?: number;
  /** Decoration inside the pressable area, such as a Tile. */
  leading?: ReactNode;
  /** Decoration inside the pressable area, such as a chevron. */
  trailing?: ReactNode;
  /** A control of its own, such as an IconButton. Screen readers cannot reach nested controls. */
  trailingControl?: ReactNode;
  /** Classes for the pressable area, such as `items-start`. `className` styles the card. */
  contentClassName?: string;
}

/** A card row. `children` go below the title and subtitle, or replace them. */
export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 4,
  leading,
  trailing,
  trailingControl,
  children,
  className,
  contentClassName,
  ...contentProps
}: ListRowProps) {
  const isPressable = Boolean(contentProps.onPress);
  const Content = isPressable ? Pressable : View;
  return (
    <View className={mergeClasses(PANEL_CLASSES, 'flex-row items-center p-0', className)}>
      <Content
        role={isPressable ? 'button' : undefined}
        className={mergeClasses(
          'min-h-11 flex-1 flex-row items-center gap-3 rounded-xl p-3',
          isPressable && 'active:opacity-60',
          Boolean(trailingControl) && 'pr-1',
          contentClassName,
        )}
        {...contentProps}
      >
        {leading}
        <View className="flex-1">
          {title ? (
            <AppText numberOfLines={2} className="font-semibold">
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText numberOfLines={subtitleLineCount} className="text-sm text-muted">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </Content>
      {trailingControl ? <View className="pr-1">{trailingControl}</View> : null}
    </View>
  );
}
