import type { UsageEntry } from '@letterdone/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../../utils/dates';
import { AppText, mergeClasses } from '../../ui';

function getDescriptionKey({ status, fromAllowance, fromPrepaid }: UsageEntry) {
  if (status === 'refunded') return 'usage.refunded';
  if (fromPrepaid === 0) return 'usage.allowance';
  return fromAllowance === 0 ? 'usage.prepaid' : 'usage.both';
}

interface UsageRowProps {
  entry: UsageEntry;
}

export const UsageRow = memo(function UsageRow({ entry }: UsageRowProps) {
  const { t } = useTranslation(['credits', 'ai']);
  const { feature, credits, fromAllowance, fromPrepaid, status } = entry;
  return (
    <View accessible className="flex-row items-center gap-3 border-b border-border px-1 py-2.5">
      <View className="flex-1">
        <AppText className="text-md">{t(`ai:tools.${feature}`)}</AppText>
        <AppText className="text-xs text-muted">
          {t(getDescriptionKey(entry), {
            time: formatDateTime(entry.at),
            fromAllowance,
            fromPrepaid,
          })}
        </AppText>
      </View>
      <AppText
        className={mergeClasses(
          'font-semibold text-md',
          status === 'refunded' && 'text-muted line-through',
        )}
      >
        {t('usage.charge', { credits })}
      </AppText>
    </View>
  );
});
