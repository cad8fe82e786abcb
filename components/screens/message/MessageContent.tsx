import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useMessageBody } from '../../../hooks/useMessage';
import { AppText, Banner, Panel, Spinner } from '../../ui';
import { AttachmentRow } from './AttachmentRow';
import { HtmlBody } from './HtmlBody';
import { PlainBody } from './PlainBody';

interface MessageContentProps {
  header: MessageHeader;
}

/** The body and the attachments. Until they arrive, the header's snippet stands in. */
export function MessageContent({ header }: MessageContentProps) {
  const { t } = useTranslation(['mail', 'common']);
  const getErrorText = useErrorText();
  const { data: body, error, refetch } = useMessageBody(header.id);

  if (!body) {
    const retry = { label: t('common:tryAgain'), onPress: () => void refetch() };
    return (
      <>
        {error && <Banner tone="warning" {...getErrorText(error)} action={retry} />}
        {header.snippet ? (
          <Panel className="p-4">
            <AppText className="leading-6 text-secondary">{header.snippet} …</AppText>
          </Panel>
        ) : null}
        {!error && <Spinner />}
      </>
    );
  }
  return (
    <>
      {body.simplified && <Banner tone="neutral" title={t('message.simplified')} />}
      {body.html === null ? (
        <PlainBody text={body.text} />
      ) : (
        <HtmlBody messageId={header.id} html={body.html} blockedImageCount={body.blockedImages} />
      )}
      {body.attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} messageId={header.id} attachment={attachment} />
      ))}
    </>
  );
}
