import type { MessageHeader } from '@letterdone/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { useOpenCompose } from './useOpenCompose';

const BUTTONS = [
  { mode: 'reply', icon: 'arrow-undo-outline' },
  { mode: 'replyAll', icon: 'people-outline' },
  { mode: 'forward', icon: 'arrow-redo-outline' },
] as const;

interface ReplyButtonsProps {
  message: MessageHeader;
}

export const ReplyButtons = memo(function ReplyButtons({ message }: ReplyButtonsProps) {
  const { t } = useTranslation('compose');
  const openCompose = useOpenCompose();
  return BUTTONS.map(({ mode, icon }) => (
    <IconButton
      key={mode}
      icon={icon}
      label={t(`mode.${mode}`)}
      onPress={() => openCompose({ mode, messageId: message.id })}
    />
  ));
});
