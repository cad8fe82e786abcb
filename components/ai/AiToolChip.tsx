import type { AiFeature } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useIsAiLocked, useOutOfCreditToast } from '../../hooks/useCredits';
import { FilterChip } from '../ui';

interface AiToolChipProps {
  feature: AiFeature;
  /** In credits. Absent while it is unknown. */
  estimate: number | null | undefined;
  /** The result is already paid for, so the chip has no price and no lock. */
  hasResult?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** An AI button with its estimated cost, locked while that exceeds the balance. */
export function AiToolChip({
  feature,
  estimate,
  hasResult = false,
  onPress,
  ...chipProps
}: AiToolChipProps) {
  const { t } = useTranslation('ai');
  const isLocked = useIsAiLocked(estimate ?? undefined);
  const showOutOfCreditToast = useOutOfCreditToast();
  const tool = t(`tools.${feature}`);
  if (hasResult) return <FilterChip icon="checkmark" label={tool} onPress={onPress} />;

  // The name starts with the visible words and number, so that voice control finds it (WCAG 2.5.3).
  const name = estimate ? t('toolWithEstimate', { tool, count: estimate }) : tool;
  return (
    <FilterChip
      icon={isLocked ? 'lock-closed' : 'sparkles'}
      label={tool}
      detail={estimate ? t('estimate', { credits: estimate }) : undefined}
      aria-label={isLocked ? t('lockedTool', { name }) : name}
      onPress={isLocked ? showOutOfCreditToast : onPress}
      {...chipProps}
    />
  );
}
