import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createMailDocument } from '../../../utils/mailDocument';

interface MailContent {
  /** Sanitized by the server. */
  html: string;
  allowsRemoteContent: boolean;
}

export interface MailFrameProps extends MailContent {
  /** The frame's name for screen readers. */
  label: string;
  onOpenLink: (url: string) => void;
}

export function useMailDocument(
  { html, allowsRemoteContent }: MailContent,
  frameStyles: string,
): string {
  const { t } = useTranslation('mail');
  const quoteLabel = t('message.quotedText');
  return useMemo(
    () => createMailDocument(html, { allowsRemoteContent, quoteLabel, frameStyles }),
    [html, allowsRemoteContent, quoteLabel, frameStyles],
  );
}
