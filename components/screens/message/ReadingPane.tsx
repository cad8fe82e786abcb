import { ApiError } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useMessageBody, useMessageHeader } from '../../../hooks/useMessage';
import { EmptyState, ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { ConversationPane } from './ConversationPane';

interface ReadingPaneProps {
  messageId: string;
  /** Called for Back and for Mark unread. */
  onClose: () => void;
  /** Called when an action takes the conversation out of its folder. Defaults to `onClose`. */
  onMoved?: () => void;
}

function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** A message in its conversation. It uses no route, so that it can also sit beside a list. */
export function ReadingPane({ messageId, onClose, onMoved = onClose }: ReadingPaneProps) {
  const { t } = useTranslation('mail');
  const getErrorText = useErrorText();
  const { header, error: headerError, refetch } = useMessageHeader(messageId);
  const { error: bodyError } = useMessageBody(messageId);

  if (isNotFound(headerError) || isNotFound(bodyError)) {
    return (
      <ScreenFrame onBack={onClose}>
        <EmptyState
          icon="mail-open-outline"
          title={t('message.unavailableTitle')}
          message={t('message.unavailableMessage')}
        />
      </ScreenFrame>
    );
  }
  if (!header) {
    return (
      <ScreenFrame onBack={onClose}>
        {headerError ? (
          <ErrorState {...getErrorText(headerError)} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </ScreenFrame>
    );
  }
  return <ConversationPane header={header} onClose={onClose} onMoved={onMoved} />;
}
