import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBilling, useUsage, useWallet } from '../../../hooks/useCredits';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { refreshCredits } from '../../../services/ai/credits';
import type { StackScreenProps } from '../../navigation/routes';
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
  const isOnline = useIsOnline();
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
        {!isOnline && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('common:offline')}
            message={t('offlineMessage')}
          />
        )}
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
