import { getCreditBalance } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createUsageQuery, createWalletQuery, refreshCredits } from '../services/ai/credits';
import { useAiLockStore } from '../store/aiLock';
import { showToast } from '../utils/toast';
import { useFlags } from './useFlags';
import { useServices } from './useServices';

const LISTED_ENTRY_COUNT = 50;
const CHARTED_ENTRY_COUNT = 1000;

export function useWallet() {
  return useQuery(createWalletQuery(useServices().backend));
}

/** The latest entries for the list, and for the chart as many more as the API gives. */
export function useUsage() {
  const { backend } = useServices();
  const { data: entries, error } = useQuery({
    ...createUsageQuery(backend, LISTED_ENTRY_COUNT),
    meta: { persist: true },
  });
  const { data: chartedEntries } = useQuery({
    ...createUsageQuery(backend, CHARTED_ENTRY_COUNT),
    enabled: entries?.length === LISTED_ENTRY_COUNT,
  });
  return { entries, chartedEntries: chartedEntries ?? entries ?? [], error };
}

/** The store, or undefined where the app has none or the flags remove the subscription. */
export function useBilling() {
  const { billing } = useServices();
  return useFlags().data?.subscription ? billing : undefined;
}

/** Refetches the wallet after a renewal or an expiry. Mount it once while signed in. */
export function usePlanEvents(): void {
  const billing = useBilling();
  useEffect(() => billing?.onRenewalOrExpiry(refreshCredits), [billing]);
}

/** Whether the balance is below `estimate`. An unknown estimate counts as the minimum cost. */
export function useIsAiLocked(estimate = 1): boolean {
  const wallet = useWallet().data;
  const isLocked = useAiLockStore((state) => state.isLocked);
  return isLocked || (wallet !== undefined && getCreditBalance(wallet) < estimate);
}

/** Returns a function that shows "Out of AI credit" with a link to Credits & Plan. */
export function useOutOfCreditToast(): () => void {
  const { t } = useTranslation(['errors', 'credits']);
  const navigation = useNavigation();
  return () => {
    showToast({
      tone: 'error',
      title: t('out_of_credit.title'),
      message: t('out_of_credit.message'),
      action: { label: t('credits:title'), onPress: () => navigation.navigate('Credits') },
    });
    refreshCredits();
  };
}
