import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AppText, Icon } from '../../ui';

interface CompletedToggleProps {
  count: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function CompletedToggle({ count, isExpanded, onChange }: CompletedToggleProps) {
  const { t } = useTranslation('todos');
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      className="min-h-11 flex-row items-center gap-1.5 px-1 active:opacity-60"
      onPress={() => onChange(!isExpanded)}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={16} />
      <AppText className="text-md text-secondary">{t('sections.completed')}</AppText>
      <AppText className="text-xs text-muted">{count}</AppText>
    </Pressable>
  );
}
