import { Pressable, type PressableProps } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { PILL_MAX_FONT_SCALE } from './PillBar';
import { Spinner } from './Spinner';
import { colours } from './theme';

const VARIANTS = {
  primary: { fill: 'bg-accent-strong', colour: colours.white },
  secondary: { fill: 'border border-border bg-surface', colour: colours.primary },
  danger: { fill: 'bg-danger-strong', colour: colours.white },
  plain: { fill: 'px-3', colour: colours.accent },
  plainDanger: { fill: 'px-3', colour: colours.danger },
};

export interface TextButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Fully rounded and 44 px high, to sit inside a Pill. */
  pill?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function TextButton({
  label,
  icon,
  variant = 'primary',
  pill = false,
  busy = false,
  disabled,
  className,
  ...pressableProps
}: TextButtonProps) {
  const { fill, colour } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 px-4 active:opacity-70',
        pill ? 'min-h-11 shrink rounded-full' : 'min-h-12 rounded-xl py-2',
        fill,
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      {busy && <Spinner colour={colour} />}
      {!busy && icon && <Icon name={icon} size={20} colour={colour} />}
      <AppText
        className={mergeClasses('shrink text-center font-semibold', pill && 'text-md')}
        style={{ color: colour }}
        numberOfLines={pill ? 1 : undefined}
        maxFontSizeMultiplier={pill ? PILL_MAX_FONT_SCALE : undefined}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
