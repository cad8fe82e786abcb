import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccounts } from '../../hooks/useAccounts';
import { AccountTag } from '../mail/AccountTag';
import { AppText, Tag, type TagProps } from '../ui';

export interface OutgoingSummaryProps {
  recipientLabels: string[];
  subject: string;
  accountId: string;
  status: TagProps;
}

/** The three lines of a row for a draft or an Outbox entry. */
export function OutgoingSummary({
  recipientLabels,
  subject,
  accountId,
  status,
}: OutgoingSummaryProps) {
  const { t } = useTranslation('mail');
  const recipients = recipientLabels.join(', ');
  const accounts = useAccounts().data;
  return (
    <>
      <AppText numberOfLines={1} className="font-medium">
        {recipients ? t('row.to', { recipients }) : t('row.noRecipients')}
      </AppText>
      <AppText numberOfLines={1} className="text-md text-secondary">
        {subject || t('noSubject')}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
        <Tag {...status} />
        <AccountTag accountId={accountId} accounts={accounts} />
      </View>
    </>
  );
}
