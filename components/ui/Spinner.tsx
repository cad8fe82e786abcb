import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colours } from './theme';

export interface SpinnerProps {
  size?: 'small' | 'large';
  colour?: string;
}

export function Spinner({ size = 'small', colour = colours.accent }: SpinnerProps) {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} color={colour} aria-label={t('loading')} />;
}
