import { appLanguageSchema, regionSchema } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { i18n } from '../locales';
import { subscribeToIncomingLinks } from '../services/incomingLinks';
import { queryClient } from '../services/queryClient';
import { signOut, startSession } from '../services/session';
import { useSessionStore } from '../store/session';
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

/** Exchanges a code for a session. Another user is signed out only after the code is accepted. */
export function useVerifySignInCode() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async ({ email, code }: SignInLink) => {
      const session = await backend.verifyEmailLink({
        body: { email, code, region: getDeviceRegion() },
      });
      const isSameUser = session.user.id === useSessionStore.getState().session?.user.id;
      if (!isSameUser) await signOut(backend);
      await startSession(session);
      // Queries that ran with the previous token may have been refused.
      if (isSameUser) void queryClient.invalidateQueries();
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

/** Takes each link out of the store, so that exactly one component handles it. */
export function useSignInLinkHandler(onLink: (link: SignInLink) => void): void {
  const link = useSignInLinkStore((state) => state.link);
  const handleLink = useEffectEvent(onLink);
  useEffect(() => {
    if (!link) return;
    useSignInLinkStore.setState({ link: null });
    handleLink(link);
  }, [link]);
}
