import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useMarkReadOnOpen } from '../../../hooks/useMessage';
import { AppText, ScreenScroll } from '../../ui';
import { MessageContent } from './MessageContent';
import { SenderDetails } from './SenderDetails';

interface MessageViewProps {
  header: MessageHeader;
}

export function MessageView({ header }: MessageViewProps) {
  const { t } = useTranslation('mail');
  useMarkReadOnOpen(header);
  return (
    <ScreenScroll className="gap-2.5">
      <AppText role="heading" selectable className="font-bold text-2xl">
        {header.subject || t('noSubject')}
      </AppText>
      <SenderDetails header={header} />
      <MessageContent header={header} />
    </ScreenScroll>
  );
}
