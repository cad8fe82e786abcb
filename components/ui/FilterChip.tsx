import type { ReactNode } from 'react';
import { Pressable, ScrollView, View, type PressableProps } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Spinner } from './Spinner';
import { colours } from './theme';

export interface FilterChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Makes the chip a radio button; pass `role="checkbox"` for a toggle. Omit it for an action. */
  selected?: boolean;
  icon?: IconName;
  /** Draws a dot of this colour before the label. */
  dotColour?: string;
  /** Muted text after the label, such as a count or a cost. */
  detail?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

/** A 34 px capsule inside a 44 px touch target. */
export function FilterChip({
  label,
  selected,
  icon,
  dotColour,
  detail,
  busy = false,
  disabled,
  className,
  ...pressableProps
}: FilterChipProps) {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={busy}
      disabled={disabled || busy}
      className={mergeClasses(
        'min-h-11 min-w-11 max-w-full justify-center active:opacity-70',
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      <View
        className={mergeClasses(
          'min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          selected ? 'border-accent-strong bg-accent-strong' : 'border-border bg-surface',
        )}
      >
        {dotColour ? (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dotColour }} />
        ) : null}
        {busy && <Spinner />}
        {!busy && icon && (
          <Icon name={icon} size={16} colour={selected ? colours.white : colours.accent} />
        )}
        <AppText
          numberOfLines={1}
          className={mergeClasses('shrink font-medium text-sm', selected && 'text-white')}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText className={mergeClasses('text-xs', selected ? 'text-white' : 'text-muted')}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

export interface ChipRowProps {
  children: ReactNode;
}

/** One line of chips that scrolls sideways, with the screen's margins. */
export function ChipRow({ children }: ChipRowProps) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4 pb-1"
      >
        {children}
      </ScrollView>
    </View>
  );
}
