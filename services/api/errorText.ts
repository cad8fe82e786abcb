import { ApiError } from '@letterdone/core';
import { i18n } from '../../locales';
import { showToast } from '../../utils/toast';
import { UnreachableError } from './backend';

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do next. */
  message: string;
  /** Repeating the call cannot succeed. */
  isPermanent: boolean;
}

function getErrorKey(error: unknown) {
  if (error instanceof ApiError) return error.code;
  return error instanceof UnreachableError ? 'unreachable' : 'unknown';
}

/** Translates `error` by its code. The server's own message is never shown. */
export function getErrorText(error: unknown, t = i18n.getFixedT(null, 'errors')): ErrorText {
  const key = getErrorKey(error);
  const retryAfterSeconds =
    error instanceof ApiError ? error.details?.retryAfterSeconds : undefined;
  return {
    isPermanent: key === 'not_found',
    title: t(`${key}.title`),
    message:
      typeof retryAfterSeconds === 'number'
        ? t('retryAfterMinutes', { count: Math.max(Math.ceil(retryAfterSeconds / 60), 1) })
        : t(`${key}.message`),
  };
}

export function showErrorToast(error: unknown): void {
  showToast({ ...getErrorText(error), tone: 'error' });
}
