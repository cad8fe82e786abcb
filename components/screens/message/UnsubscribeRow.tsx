import type { MessageBody } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ConfirmDialog, Icon, TextButton } from '../../ui';

interface UnsubscribeRowProps {
  senderName: string;
  targets: MessageBody['unsubscribe'];
  onOpenLink: (url: string) => void;
}

export function UnsubscribeRow({ senderName, targets, onOpenLink }: UnsubscribeRowProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'unsubscribe' });
  const [isConfirming, setIsConfirming] = useState(false);
  const url = targets?.url ?? targets?.mailto;
  if (!url) return null;

  return (
    <View className="-my-2 flex-row items-center gap-2 pl-3.5">
      <Icon name="newspaper-outline" size={16} />
      <AppText className="flex-1 text-sm text-muted">{t('notice')}</AppText>
      <TextButton pill variant="plain" label={t('action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('title', { sender: senderName })}
        message={targets?.url ? t('byPage') : t('byMail')}
        confirmLabel={t('action')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onOpenLink(url);
        }}
      />
    </View>
  );
}
