import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Fragment } from 'react';
import { RootNavigator } from '../components/navigation/RootNavigator';
import { SwitchUserDialog } from '../components/settings/SwitchUserDialog';
import { Backdrop, colours, ToastHost } from '../components/ui';
import { useAppLanguage } from '../hooks/useAppLanguage';
import { useSignInLinkListener } from '../hooks/useSignIn';
import { useSessionStore } from '../store/session';
import { createLinking, documentTitle } from './linking';
import { useAppFonts } from './useAppFonts';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colours.accent, background: colours.background },
};

/** Keeps the splash screen up until the fonts, the language and the stored session are ready. */
export function AppContent() {
  const areFontsReady = useAppFonts();
  const isLanguageReady = useAppLanguage();
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const user = useSessionStore((state) => state.session?.user);
  useSignInLinkListener();

  if (!areFontsReady || !isLanguageReady || !isSessionRestored) return <Backdrop />;
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={createLinking(user ? 'Tabs' : 'Welcome')}
      documentTitle={documentTitle}
      onReady={hideSplashScreen}
    >
      <RootNavigator />
      {/* Keyed, so that no dialog or toast outlives its user's session. */}
      <Fragment key={user?.id}>
        {user && <SwitchUserDialog currentUser={user} />}
        <ToastHost />
      </Fragment>
    </NavigationContainer>
  );
}
