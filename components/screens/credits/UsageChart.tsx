import type { UsageEntry } from '@letterdone/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { sumDailyUsage, USAGE_DAY_COUNT } from '../../../utils/dailyUsage';
import { AppText, mergeClasses, Panel } from '../../ui';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;

interface UsageChartProps {
  entries: UsageEntry[];
}

/** One bar a day, with today at the right. */
export function UsageChart({ entries }: UsageChartProps) {
  const { t } = useTranslation('credits');
  const now = useCurrentMinute();
  const days = useMemo(() => sumDailyUsage(entries, now), [entries, now]);
  const totalCredits = days.reduce((sum, day) => sum + day.credits, 0);
  const maxCredits = Math.max(...days.map((day) => day.credits));
  if (totalCredits === 0) return null;

  return (
    <Panel
      accessible
      role="img"
      aria-label={t('chart.label', { count: totalCredits, dayCount: USAGE_DAY_COUNT })}
      className="gap-2.5 p-3.5"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText className="font-semibold text-md">
          {t('chart.title', { dayCount: USAGE_DAY_COUNT })}
        </AppText>
        <AppText className="text-xs text-muted">{t('balance', { count: totalCredits })}</AppText>
      </View>
      <View className="flex-row items-end gap-1.5">
        {days.map(({ date, credits }) => (
          <View
            key={date}
            className={mergeClasses('flex-1 rounded', credits > 0 ? 'bg-accent' : 'bg-raised')}
            style={{ height: Math.max((credits / maxCredits) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }}
          />
        ))}
      </View>
    </Panel>
  );
}
