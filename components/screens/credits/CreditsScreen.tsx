import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBilling, useUsage, useWallet } from '../../../hooks/useCredits';
import { useErrorText } from '../../../hooks/useErrorText';
import { refreshCredits } from '../../../services/ai/credits';
import type { StackScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../mail/OfflineBanner';
import {
  AppText,
  Banner,
  ErrorState,
  LoadingState,
  ScreenFrame,
  ScreenScroll,
  SectionHeading,
  SkeletonRows,
} from '../../ui';
import { BalanceCards } from './BalanceCards';
import { PlanActions } from './PlanActions';
import { UsageChart } from './UsageChart';
import { UsageRow } from './UsageRow';

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>) {
  const { t } = useTranslation(['credits', 'common']);
  const getErrorText = useErrorText();
  const billing = useBilling();
  const { data: wallet, error: walletError } = useWallet();
  const { entries, chartedEntries, error: usageError } = useUsage();
  useFocusEffect(refreshCredits);

  function renderUsage() {
    if (entries?.length === 0)
      return <AppText className="px-1 text-md text-secondary">{t('usage.empty')}</AppText>;
    if (entries) return entries.map((entry) => <UsageRow key={entry.id} entry={entry} />);
    if (!usageError) return <SkeletonRows rowCount={2} />;
    return (
      <Banner
        tone="warning"
        {...getErrorText(usageError)}
        action={{ label: t('common:tryAgain'), onPress: refreshCredits }}
      />
    );
  }

  function renderContent() {
    if (!wallet)
      return walletError ? (
        <ErrorState {...getErrorText(walletError)} onRetry={refreshCredits} />
      ) : (
        <LoadingState />
      );
    return (
      <ScreenScroll>
        <OfflineBanner message={t('offlineMessage')} className="m-0" />
        <BalanceCards wallet={wallet} />
        <UsageChart entries={chartedEntries} />
        {billing && <PlanActions billing={billing} wallet={wallet} />}
        <SectionHeading title={t('usage.title')} />
        <View>{renderUsage()}</View>
      </ScreenScroll>
    );
  }

  return (
    <ScreenFrame title={t('title')} onBack={() => navigation.goBack()}>
      {renderContent()}
    </ScreenFrame>
  );
}
