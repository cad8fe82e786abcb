import { useTranslation } from 'react-i18next';
import { HAS_KEYBOARD_SHORTCUTS } from '../../services/device/keyboard';
import { useMailPreferences } from '../../store/mailPreferences';
import { Backdrop, EmptyState } from '../ui';

interface EmptyPaneProps {
  selectedCount: number;
}

/** The reading pane while it shows no message. */
export function EmptyPane({ selectedCount }: EmptyPaneProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'pane' });
  const hasShortcuts = useMailPreferences((state) => state.usesShortcuts) && HAS_KEYBOARD_SHORTCUTS;
  return (
    <Backdrop>
      {selectedCount > 0 ? (
        <EmptyState
          icon="checkmark-done"
          title={t('selected', { count: selectedCount })}
          message={t('selectedMessage')}
        />
      ) : (
        <EmptyState
          icon="mail-open-outline"
          title={t('title')}
          message={hasShortcuts ? t('shortcutHint') : undefined}
        />
      )}
    </Backdrop>
  );
}
