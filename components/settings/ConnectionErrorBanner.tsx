import { ApiError } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { Banner } from '../ui';

interface ConnectionErrorBannerProps {
  error: Error;
}

function getMessageKey(error: Error) {
  if (!(error instanceof ApiError)) return undefined;
  if (error.code !== 'sign_in_failed' && error.code !== 'server_unreachable') return undefined;
  if (error.details?.reason === 'certificate') return 'connectionErrors.certificate';
  const protocol = error.details?.protocol;
  if (protocol !== 'imap' && protocol !== 'smtp') return undefined;
  return `connectionErrors.${error.code}.${protocol}` as const;
}

/** Explains a failed test connection, naming the mail server that failed. */
export function ConnectionErrorBanner({ error }: ConnectionErrorBannerProps) {
  const { t } = useTranslation('accounts');
  const getErrorText = useErrorText();
  const { title, message } = getErrorText(error);
  const messageKey = getMessageKey(error);
  return <Banner tone="danger" title={title} message={messageKey ? t(messageKey) : message} />;
}
