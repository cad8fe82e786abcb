import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useMessageBody } from '../../../hooks/useMessage';
import { getSenderName } from '../../../utils/people';
import { useOpenLink } from '../../mail/useOpenLink';
import { AppText, Banner, Panel, Spinner } from '../../ui';
import { AttachmentRow } from './AttachmentRow';
import { HtmlBody } from './HtmlBody';
import { PlainBody } from './PlainBody';
import { UnsubscribeRow } from './UnsubscribeRow';

interface MessageContentProps {
  header: MessageHeader;
}

/** The body and the attachments. Until they arrive, the header's snippet stands in. */
export function MessageContent({ header }: MessageContentProps) {
  const { t } = useTranslation(['mail', 'common']);
  const getErrorText = useErrorText();
  const openLink = useOpenLink(header.accountId);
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
      <UnsubscribeRow
        senderName={getSenderName(header)}
        targets={body.unsubscribe}
        onOpenLink={openLink}
      />
      {body.simplified && <Banner tone="neutral" title={t('message.simplified')} />}
      {body.html === null ? (
        <PlainBody onOpenLink={openLink} text={body.text} />
      ) : (
        <HtmlBody
          onOpenLink={openLink}
          messageId={header.id}
          html={body.html}
          blockedImageCount={body.blockedImages}
        />
      )}
      {body.attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} messageId={header.id} attachment={attachment} />
      ))}
    </>
  );
}
