import type { AccountKind } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestConsent } from '../../../hooks/useConsent';
import { ACCOUNT_KIND_ICONS } from '../../settings/accountKindIcons';
import { SettingsRow } from '../../settings/SettingsRow';
import { AppText, colours, Icon, ScreenScroll } from '../../ui';

interface AccountKindListProps {
  kinds: AccountKind[];
}

export function AccountKindList({ kinds }: AccountKindListProps) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { mutate: requestConsent, isPending, variables: purpose } = useRequestConsent();

  function selectKind(kind: AccountKind) {
    if (isPending) return;
    if (kind === 'imap') navigation.navigate('AddImapAccount');
    else requestConsent({ type: 'link', provider: kind });
  }

  return (
    <ScreenScroll>
      <View className="gap-1.5 px-1 pb-4 pt-6">
        <AppText role="heading" aria-level={2} className="font-bold text-2xl">
          {t('add.question')}
        </AppText>
        <AppText className="text-secondary">{t('add.introduction')}</AppText>
      </View>
      {kinds.map((kind) => (
        <SettingsRow
          key={kind}
          icon={ACCOUNT_KIND_ICONS[kind]}
          title={t(`kinds.${kind}.title`)}
          subtitle={t(`kinds.${kind}.examples`)}
          contentClassName="py-4"
          busy={isPending && purpose.provider === kind}
          onPress={() => selectKind(kind)}
        />
      ))}
      <View className="flex-row gap-2 px-1 pt-3">
        <Icon name="shield-checkmark-outline" size={18} colour={colours.success} />
        <AppText className="flex-1 text-sm text-muted">{t('add.privacy')}</AppText>
      </View>
    </ScreenScroll>
  );
}
