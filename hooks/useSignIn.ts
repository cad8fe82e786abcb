import { appLanguageSchema, regionSchema } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect } from 'react';
import { i18n } from '../locales';
import { subscribeToIncomingLinks } from '../services/incomingLinks';
import { signOut, startSession } from '../services/session';
import { useSignInLinkStore } from '../store/signInLink';
import { parseSignInLink, type SignInLink } from '../utils/signInLink';
import { useServices } from './useServices';

/** Undefined where the device names no country, as with `es-419`. */
function getDeviceRegion(): string | undefined {
  return regionSchema.safeParse(getLocales()[0].regionCode).data;
}

export function useRequestSignInMail() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      backend.requestEmailLink({
        body: { email, language: appLanguageSchema.parse(i18n.language) },
      }),
  });
}

/** Exchanges a code for a session. A signed-in user is signed out only after the code is accepted. */
export function useVerifySignInCode() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async ({ email, code }: SignInLink) => {
      const session = await backend.verifyEmailLink({
        body: { email, code, region: getDeviceRegion() },
      });
      await signOut(backend);
      await startSession(session);
    },
  });
}

/** Puts each sign-in link that opens the app into the store. */
export function useSignInLinkListener(): void {
  useEffect(
    () =>
      subscribeToIncomingLinks((url) => {
        const link = parseSignInLink(url);
        if (link) useSignInLinkStore.setState({ link });
      }),
    [],
  );
}
