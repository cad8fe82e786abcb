import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui';

interface ChipGroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A labelled form field whose choices are chips. */
export function ChipGroup({ label, role, children }: ChipGroupProps) {
  return (
    <View>
      <AppText className="px-1 font-semibold text-sm text-secondary">{label}</AppText>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
