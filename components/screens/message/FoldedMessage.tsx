import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatListDate } from '../../../utils/dates';
import { getInitials, getSenderName } from '../../../utils/people';
import { AppText, colours, Icon, ListRow, Tag, Tile } from '../../ui';

interface FoldedMessageProps {
  header: MessageHeader;
  onPress: () => void;
}

export function FoldedMessage({ header, onPress }: FoldedMessageProps) {
  const { t } = useTranslation('mail');
  const senderName = getSenderName(header);
  return (
    <ListRow
      aria-expanded={false}
      leading={<Tile initials={getInitials(senderName)} />}
      contentClassName="py-2 pl-2"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1.5">
        <AppText numberOfLines={1} className="flex-1 font-medium text-md">
          {senderName || t('unknownSender')}
        </AppText>
        {header.folder === 'drafts' && <Tag label={t('row.draft')} colour={colours.warning} />}
        {header.hasAttachments && <Icon name="attach" size={16} label={t('row.hasAttachments')} />}
        <AppText className="text-xs text-muted">{formatListDate(header.receivedAt)}</AppText>
      </View>
      <AppText numberOfLines={1} className="text-sm text-muted">
        {header.snippet}
      </AppText>
    </ListRow>
  );
}
