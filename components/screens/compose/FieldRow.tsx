import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui';

interface FieldRowProps {
  /** Only drawn. The control inside carries its own label for screen readers. */
  label: string;
  children: ReactNode;
}

export function FieldRow({ label, children }: FieldRowProps) {
  return (
    <View className="flex-row items-start gap-2 border-b border-border">
      <View className="min-h-11 min-w-[54px] max-w-[40%] justify-center">
        <AppText aria-hidden className="text-md text-muted">
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}
