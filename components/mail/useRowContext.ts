import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAccountLabels } from '../../hooks/useAccounts';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

/** Below the average width of a character in a snippet, in pixels. */
const MIN_CHARACTER_WIDTH = 5;

export type RowContext = ReturnType<typeof useRowContext>;

/** What all rows of a list share, so that recycling a row does not compute it again. */
export function useRowContext() {
  const { t } = useTranslation(['mail', 'todos']);
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const accounts = useAccountLabels();
  return useMemo(
    () => ({
      t,
      accounts,
      isNarrow,
      // Text beyond the ellipsis is still shaped, which dominates a row's layout time.
      snippetLength: Math.ceil(width / MIN_CHARACTER_WIDTH),
      labels: {
        'action.archive': t('action.archive'),
        'action.moveToInbox': t('action.moveToInbox'),
        makeTodo: t('action.makeTodo'),
        select: t('action.select'),
        hasTodo: t('todos:badge'),
        unread: t('row.unread'),
        hasAttachments: t('row.hasAttachments'),
      },
    }),
    [t, accounts, width, isNarrow],
  );
}
