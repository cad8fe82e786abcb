import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccounts } from '../../hooks/useAccounts';
import { useShortcuts } from '../../hooks/useShortcuts';
import { hideToast, pressToastUndo } from '../../utils/toast';
import { useOpenCompose } from '../compose/useOpenCompose';
import { ShortcutSheet } from './ShortcutSheet';

/** The shortcuts that work on every screen of a signed-in user. */
export function AppShortcuts() {
  const navigation = useNavigation();
  const openCompose = useOpenCompose();
  const hasAccount = Boolean(useAccounts().data?.length);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  // The Undo key must not outlive its user's session.
  useEffect(() => hideToast, []);

  useShortcuts('app', {
    undo: pressToastUndo,
    help: () => setIsHelpOpen(true),
    ...(hasAccount && {
      compose: () => openCompose({}),
      search: () => navigation.navigate('Search'),
    }),
  });
  return isHelpOpen && <ShortcutSheet onClose={() => setIsHelpOpen(false)} />;
}
