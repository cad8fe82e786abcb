import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMailPreferences } from '../../store/mailPreferences';
import { SHORTCUT_COMMANDS, SHORTCUT_KEYS } from '../../utils/shortcuts';
import { AppText, BottomSheet, Panel, SwitchRow } from '../ui';

interface ShortcutSheetProps {
  onClose: () => void;
}

/** Has a switch, because speech input can trigger single-key shortcuts (WCAG 2.1.4). */
export function ShortcutSheet({ onClose }: ShortcutSheetProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'shortcuts' });
  const usesShortcuts = useMailPreferences((state) => state.usesShortcuts);
  return (
    <BottomSheet visible title={t('title')} onClose={onClose}>
      <Panel role="list" className="flex-row flex-wrap gap-y-2.5">
        {SHORTCUT_COMMANDS.map((command) => (
          <View
            key={command}
            role="listitem"
            className="w-1/2 min-w-56 grow flex-row items-center gap-3"
          >
            <View className="min-w-16 rounded-lg border-b-2 border-background bg-raised px-2 py-1">
              <AppText className="text-center font-semibold text-sm">
                {SHORTCUT_KEYS[command]}
              </AppText>
            </View>
            <AppText className="flex-1 text-md text-secondary">{t(command)}</AppText>
          </View>
        ))}
      </Panel>
      <SwitchRow
        title={t('enabled')}
        value={usesShortcuts}
        onChange={(value) => useMailPreferences.setState({ usesShortcuts: value })}
      />
    </BottomSheet>
  );
}
