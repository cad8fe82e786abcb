import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HAS_KEYBOARD_SHORTCUTS } from '../../services/device/keyboard';
import { SettingsRow } from '../settings/SettingsRow';
import { ShortcutSheet } from './ShortcutSheet';

export function KeyboardSetting() {
  const { t } = useTranslation('mail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!HAS_KEYBOARD_SHORTCUTS) return null;
  return (
    <>
      <SettingsRow
        icon="keypad-outline"
        title={t('shortcuts.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ShortcutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
