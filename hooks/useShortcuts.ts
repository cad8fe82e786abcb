import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { subscribeToShortcutKeys } from '../services/device/keyboard';
import { useMailPreferences } from '../store/mailPreferences';
import { SHORTCUT_COMMANDS, SHORTCUT_KEYS, type ShortcutCommand } from '../utils/shortcuts';

type ShortcutHandlers = Partial<Record<ShortcutCommand, () => void>>;

/** With the scope `screen`, the handlers apply only while the caller's screen is focused. */
export function useShortcuts(scope: 'screen' | 'app', handlers: ShortcutHandlers): void {
  const navigation = useNavigation();
  const handleKey = useEffectEvent((key: string) => {
    if (!useMailPreferences.getState().usesShortcuts) return false;
    if (scope === 'screen' && !navigation.isFocused()) return false;
    const command = SHORTCUT_COMMANDS.find((candidate) => SHORTCUT_KEYS[candidate] === key);
    const handler = command && handlers[command];
    handler?.();
    return handler !== undefined;
  });
  useEffect(() => subscribeToShortcutKeys((key) => handleKey(key)), []);
}
