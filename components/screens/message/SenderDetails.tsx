import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { useMessageBody } from '../../../hooks/useMessage';
import { formatDateTime, formatListDate } from '../../../utils/dates';
import { getInitials, getSenderName } from '../../../utils/people';
import { AccountTag } from '../../mail/AccountTag';
import { AppText, Icon, Panel, Tile } from '../../ui';

interface SenderDetailsProps {
  header: MessageHeader;
}

/** The sender and a summary of the recipients. A press shows every address in full. */
export function SenderDetails({ header }: SenderDetailsProps) {
  const { t } = useTranslation('mail');
  const accounts = useAccounts().data ?? [];
  const body = useMessageBody(header.id).data;
  const [isExpanded, setIsExpanded] = useState(false);

  function getShortName(address: string): string {
    const isOwnAddress = accounts.some((account) => account.address === address.toLowerCase());
    return isOwnAddress ? t('message.me') : (body?.names[address] ?? address);
  }

  function formatAddresses(addresses: string[] = []): string {
    return addresses
      .map((address) => (body?.names[address] ? `${body.names[address]} <${address}>` : address))
      .join('\n');
  }

  const senderName = getSenderName(header);
  const recipients = [...new Set([...header.to, ...(body?.cc ?? [])].map(getShortName))].join(', ');

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint={t('message.details')}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Tile initials={getInitials(senderName)} />
        <View className="flex-1">
          <AppText numberOfLines={1} className="font-semibold">
            {senderName || t('unknownSender')}
          </AppText>
          <View className="flex-row items-center gap-1">
            <AppText numberOfLines={1} className="shrink text-sm text-muted">
              {recipients ? t('message.toSummary', { recipients }) : t('row.noRecipients')}
            </AppText>
            <AppText className="shrink-0 text-sm text-muted">
              · {formatListDate(header.receivedAt)}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} />
          </View>
        </View>
        <AccountTag accountId={header.accountId} accounts={accounts} />
      </Pressable>
      {isExpanded && (
        <Panel className="gap-1.5">
          <DetailLine label={t('message.from')} value={formatAddresses([header.from])} />
          <DetailLine label={t('message.replyTo')} value={formatAddresses(body?.replyTo)} />
          <DetailLine label={t('message.to')} value={formatAddresses(header.to)} />
          <DetailLine label={t('message.cc')} value={formatAddresses(body?.cc)} />
          <DetailLine label={t('message.bcc')} value={formatAddresses(body?.bcc)} />
          <DetailLine label={t('message.date')} value={formatDateTime(header.date)} />
        </Panel>
      )}
    </>
  );
}

interface DetailLineProps {
  label: string;
  value: string;
}

function DetailLine({ label, value }: DetailLineProps) {
  if (!value) return null;
  return (
    <View className="flex-row gap-2">
      <AppText className="min-w-14 text-sm text-muted">{label}</AppText>
      <AppText selectable className="min-w-0 flex-1 text-sm">
        {value}
      </AppText>
    </View>
  );
}
