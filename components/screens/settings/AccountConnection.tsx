import type { MailAccount } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../../utils/dates';
import { useReauthentication } from '../../settings/useReauthentication';
import { AppText, Panel, SectionHeading, TextButton } from '../../ui';

interface AccountConnectionProps {
  account: MailAccount;
}

export function AccountConnection({ account }: AccountConnectionProps) {
  const { t } = useTranslation('accounts');
  const { startSignIn, isPending, passwordSheet } = useReauthentication();
  const status = account.status === 'active' && account.syncing ? 'syncing' : account.status;
  return (
    <>
      <SectionHeading title={t('connection.title')} />
      <Panel className="gap-3 p-4">
        <DetailLine label={t('connection.status')} value={t(`status.${status}`)} />
        <DetailLine
          label={t('connection.lastSync')}
          value={
            account.lastSyncAt ? formatDateTime(account.lastSyncAt) : t('connection.neverSynced')
          }
        />
        {account.kind === 'imap' && (
          <>
            <DetailLine
              label={t('connection.imap')}
              value={`${account.imapHost}:${account.imapPort}`}
            />
            <DetailLine
              label={t('connection.smtp')}
              value={`${account.smtpHost}:${account.smtpPort}`}
            />
            <DetailLine
              label={t('connection.encryption')}
              value={account.tls ? t('connection.tlsOn') : t('connection.tlsOff')}
            />
          </>
        )}
      </Panel>
      <TextButton
        variant="secondary"
        icon="key-outline"
        label={t('reauth.update')}
        busy={isPending}
        onPress={() => startSignIn(account)}
      />
      {passwordSheet}
    </>
  );
}

interface DetailLineProps {
  label: string;
  value: string;
}

function DetailLine({ label, value }: DetailLineProps) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <AppText className="text-md text-muted">{label}</AppText>
      <AppText className="max-w-full font-medium text-md">{value}</AppText>
    </View>
  );
}
