import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemoteContent } from '../../../hooks/useMessage';
import { AppText, colours, Icon, TextButton } from '../../ui';
import { MailFrame } from './MailFrame';

interface HtmlBodyProps {
  messageId: string;
  /** Sanitized, without remote content. */
  html: string;
  blockedImageCount: number;
  onOpenLink: (url: string) => void;
}

export function HtmlBody({ messageId, html, blockedImageCount, onOpenLink }: HtmlBodyProps) {
  const { t } = useTranslation('mail');
  const remoteContent = useRemoteContent(messageId);
  const remoteHtml = remoteContent.data?.html;

  return (
    <View className="overflow-hidden rounded-xl">
      {blockedImageCount > 0 && !remoteHtml && (
        <View className="flex-row items-center gap-2 bg-surface pl-3.5">
          <Icon name="shield-checkmark-outline" size={16} colour={colours.success} />
          <AppText className="flex-1 py-2 text-sm text-secondary">
            {t('remoteContent.blocked', { count: blockedImageCount })}
          </AppText>
          <TextButton
            pill
            variant="plain"
            label={t('remoteContent.show')}
            busy={remoteContent.isPending}
            onPress={() => remoteContent.mutate()}
          />
        </View>
      )}
      <View className="bg-white">
        {/* A new frame measures its height again, and adds no entry to the browser's history. */}
        <MailFrame
          key={remoteHtml ? 'remote' : 'blocked'}
          html={remoteHtml ?? html}
          allowsRemoteContent={Boolean(remoteHtml)}
          label={t('message.content')}
          onOpenLink={onOpenLink}
        />
      </View>
    </View>
  );
}
