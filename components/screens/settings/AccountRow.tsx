import type { MailAccount } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_KIND_ICONS } from '../../settings/accountKindIcons';
import { SettingsRow } from '../../settings/SettingsRow';
import { colours, Tag } from '../../ui';

interface AccountRowProps {
  account: MailAccount;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps) {
  const { t } = useTranslation('accounts');
  return (
    <SettingsRow
      icon={ACCOUNT_KIND_ICONS[account.kind]}
      iconColour={account.colour}
      title={account.displayName}
      subtitle={account.address}
      subtitleLineCount={1}
      onPress={onPress}
    >
      {account.status !== 'active' && (
        <Tag
          className="mt-1 self-start"
          icon="warning-outline"
          colour={colours.warning}
          label={t(`status.${account.status}`)}
        />
      )}
    </SettingsRow>
  );
}
