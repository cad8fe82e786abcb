import { getRemainingAllowance, type CreditWallet } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasRunningPlan } from '../../../services/ai/credits';
import { formatDate } from '../../../utils/dates';
import { AppText, colours, ListRow, Panel, ProgressBar, Tag } from '../../ui';

const STATUS_COLOURS = {
  none: colours.secondary,
  active: colours.success,
  grace: colours.warning,
  expired: colours.danger,
};

interface BalanceCardsProps {
  wallet: CreditWallet;
}

export function BalanceCards({ wallet }: BalanceCardsProps) {
  const { t } = useTranslation('credits');
  const { planStatus, periodEnd, allowanceTotal, prepaidBalance } = wallet;
  const remainingAllowance = getRemainingAllowance(wallet);

  function getPlanText() {
    if (planStatus !== 'active') return t(`allowance.${planStatus}`);
    return periodEnd
      ? t('allowance.active', { date: formatDate(periodEnd) })
      : t('allowance.activeWithoutDate');
  }

  return (
    <>
      <Panel testID="allowance" className="gap-2 p-3.5">
        <View className="flex-row items-center justify-between gap-2">
          <AppText className="shrink font-semibold text-md">{t('allowance.title')}</AppText>
          <Tag label={t(`planStatus.${planStatus}`)} colour={STATUS_COLOURS[planStatus]} />
        </View>
        {planStatus !== 'none' && (
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText className="font-bold text-3xl">{remainingAllowance}</AppText>
            {hasRunningPlan(wallet) && (
              <AppText className="text-muted">
                {t('allowance.ofTotal', { total: allowanceTotal })}
              </AppText>
            )}
          </View>
        )}
        {allowanceTotal > 0 && (
          <ProgressBar
            fraction={remainingAllowance / allowanceTotal}
            label={t('allowance.title')}
          />
        )}
        <AppText className="pt-1 text-xs text-muted">{getPlanText()}</AppText>
      </Panel>
      <ListRow
        testID="prepaid"
        title={t('prepaid.title')}
        subtitle={t('prepaid.hint')}
        contentClassName="p-3.5"
        trailing={<AppText className="font-bold text-2xl">{prepaidBalance}</AppText>}
      />
    </>
  );
}
