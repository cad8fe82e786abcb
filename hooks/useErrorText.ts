import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText, type ErrorText } from '../services/api/errorText';

/** Returns a function that gives any error a title and a message in the current language. */
export function useErrorText(): (error: unknown) => ErrorText {
  const { t } = useTranslation('errors');
  return useCallback((error) => getErrorText(error, t), [t]);
}
