import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Spinner } from './Spinner';
import { colours } from './theme';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  variant?: 'plain' | 'primary';
  colour?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

/** A round 44 px button. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  colour = variant === 'primary' ? colours.white : colours.muted,
  busy = false,
  disabled,
  className,
  ...pressableProps
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        variant === 'primary' ? 'bg-accent-strong active:opacity-70' : 'active:bg-raised',
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    >
      {busy ? <Spinner colour={colour} /> : <Icon name={icon} colour={colour} />}
    </Pressable>
  );
}
