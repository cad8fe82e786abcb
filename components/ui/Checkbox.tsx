import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { colours } from './theme';

const ICONS = {
  square: { checked: 'checkbox', unchecked: 'square-outline' },
  circle: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

export interface CheckboxProps {
  checked: boolean;
  /** What a screen reader announces. */
  label: string;
  shape?: keyof typeof ICONS;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ checked, label, shape = 'square', onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-raised"
      onPress={() => onChange(!checked)}
    >
      <Icon
        name={checked ? ICONS[shape].checked : ICONS[shape].unchecked}
        size={26}
        colour={checked ? colours.accent : colours.muted}
      />
    </Pressable>
  );
}
