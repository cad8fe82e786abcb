import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

/** Below the average width of a character in a snippet, in pixels. */
const MIN_CHARACTER_WIDTH = 5;
/** In a narrower window, the to-do badge would leave no room for the sender's name. */
const MIN_REGULAR_WIDTH = 360;

export type RowContext = ReturnType<typeof useRowContext>;

/** What all rows of a list share, so that recycling a row does not compute it again. */
export function useRowContext() {
  const { t } = useTranslation('mail');
  const { width } = useWindowDimensions();
  return useMemo(
    () => ({
      t,
      isNarrow: width < MIN_REGULAR_WIDTH,
      // Text beyond the ellipsis is still shaped, which dominates a row's layout time.
      snippetLength: Math.ceil(width / MIN_CHARACTER_WIDTH),
      labels: {
        'action.archive': t('action.archive'),
        'action.moveToInbox': t('action.moveToInbox'),
        makeTodo: t('action.makeTodo'),
        select: t('action.select'),
        unread: t('row.unread'),
        hasAttachments: t('row.hasAttachments'),
      },
    }),
    [t, width],
  );
}
