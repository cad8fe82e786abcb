import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colours } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
  /** Only for an icon that carries meaning by itself. Without it, screen readers skip the icon. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  colour = colours.muted,
  label,
}: IconProps) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={colour}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
});
