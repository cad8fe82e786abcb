import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Billing } from '../../../services/ai/billing';
import { AppText, Banner, BottomSheet, colours, Icon, Panel, Spinner, TextButton } from '../../ui';

const BENEFITS = ['allowance', 'tools', 'prepaid'] as const;

interface PaywallProps {
  billing: Billing;
  onPurchased: () => void;
  onClose: () => void;
}

/** The button scrolls with the content, so that it is never reachable before the price and terms. */
export function Paywall({ billing, onPurchased, onClose }: PaywallProps) {
  const { t } = useTranslation(['credits', 'common']);
  const {
    data: offer,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['offer'], queryFn: () => billing.getOffer(), gcTime: 0 });
  const purchase = useMutation({
    mutationFn: () => billing.purchase(),
    onSuccess(outcome) {
      if (outcome === 'purchased') onPurchased();
    },
  });

  return (
    <BottomSheet visible title={t('paywall.title')} onClose={onClose}>
      <View className="gap-2.5 px-1 pb-2">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2.5">
            <Icon name="checkmark-circle" size={20} colour={colours.accent} />
            <AppText className="flex-1 text-secondary">{t(`paywall.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
      {isPending && (
        <View className="py-12">
          <Spinner size="large" />
        </View>
      )}
      {!isPending && !offer && (
        <Banner
          tone="warning"
          title={t('paywall.storeUnreachable')}
          action={{ label: t('common:tryAgain'), onPress: () => void refetch() }}
        />
      )}
      {offer && (
        <>
          <Panel className="gap-1.5 border-accent/40 p-4">
            <AppText className="font-bold text-2xl">
              {t('paywall.price', { price: offer.price, period: offer.period })}
            </AppText>
            <AppText className="text-sm text-secondary">{offer.terms}</AppText>
          </Panel>
          {purchase.isError && (
            <Banner
              tone="danger"
              title={t('paywall.failed')}
              message={t('paywall.failedMessage')}
            />
          )}
          {purchase.data === 'cancelled' && (
            <Banner tone="neutral" title={t('paywall.cancelled')} />
          )}
          <TextButton
            label={t('paywall.purchase', { price: offer.price })}
            busy={purchase.isPending}
            onPress={() => purchase.mutate()}
          />
        </>
      )}
    </BottomSheet>
  );
}
