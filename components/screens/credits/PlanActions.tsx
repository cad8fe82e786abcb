import type { CreditWallet } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Billing } from '../../../services/ai/billing';
import { hasRunningPlan, refreshCredits } from '../../../services/ai/credits';
import { showToast } from '../../../utils/toast';
import { Banner, TextButton } from '../../ui';
import { Paywall } from './Paywall';

const CONFIRMATION_POLL_INTERVAL_MS = 5000;

interface PlanActionsProps {
  billing: Billing;
  wallet: CreditWallet;
}

export function PlanActions({ billing, wallet }: PlanActionsProps) {
  const { t } = useTranslation('credits');
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const [isAwaitingStore, setIsAwaitingStore] = useState(false);
  const hasPlan = hasRunningPlan(wallet);
  if (isAwaitingStore && hasPlan) setIsAwaitingStore(false);

  // The store's event can reach the server after the purchase has ended on the device.
  useEffect(() => {
    if (!isAwaitingStore) return;
    const timer = setInterval(refreshCredits, CONFIRMATION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingStore]);

  const restoration = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess(hasPurchases) {
      refreshCredits();
      showToast(
        hasPurchases ? { title: t('restore.done') } : { tone: 'info', title: t('restore.none') },
      );
    },
    onError: () => showToast({ tone: 'error', title: t('paywall.storeUnreachable') }),
  });

  function handlePurchase() {
    setIsPaywallOpen(false);
    setIsAwaitingStore(true);
    refreshCredits();
    showToast({ title: t('purchase.complete') });
  }

  return (
    <>
      {isAwaitingStore && (
        <Banner
          icon="hourglass-outline"
          title={t('purchase.waitingTitle')}
          message={t('purchase.waitingMessage')}
        />
      )}
      {!hasPlan && !isAwaitingStore && (
        <TextButton icon="sparkles" label={t('subscribe')} onPress={() => setIsPaywallOpen(true)} />
      )}
      <TextButton
        variant="secondary"
        label={t('restore.action')}
        busy={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      {isPaywallOpen && (
        <Paywall
          billing={billing}
          onPurchased={handlePurchase}
          onClose={() => setIsPaywallOpen(false)}
        />
      )}
    </>
  );
}
