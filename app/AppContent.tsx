import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Fragment } from 'react';
import { RootNavigator } from '../components/navigation/RootNavigator';
import { SwitchUserDialog } from '../components/settings/SwitchUserDialog';
import { Backdrop, colours, ToastHost } from '../components/ui';
import { useSignInLinkListener } from '../hooks/useSignIn';
import { useSessionStore } from '../store/session';
import { documentTitle, linking } from './linking';
import { useAppFonts } from './useAppFonts';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colours.accent, background: colours.background },
};

/** Keeps the splash screen up until the fonts and the stored session are ready. */
export function AppContent() {
  const areFontsReady = useAppFonts();
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const email = useSessionStore((state) => state.session?.user.email);
  useSignInLinkListener();

  if (!areFontsReady || !isSessionRestored) return <Backdrop />;
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={hideSplashScreen}
    >
      <RootNavigator />
      {/* Keyed, so that no dialog or toast outlives its user's session. */}
      <Fragment key={email}>
        {email ? <SwitchUserDialog currentEmail={email} /> : null}
        <ToastHost />
      </Fragment>
    </NavigationContainer>
  );
}
