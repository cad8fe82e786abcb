import { type OAuthProvider, type Session } from '@letterdone/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Backend } from '../services/api/backend';
import { subscribeToIncomingLinks } from '../services/device/incomingLinks';
import { queryClient } from '../services/api/queryClient';
import { signOut, startSession } from '../services/account/session';
import { removeRequestedAddress, saveRequestedAddress } from '../store/requestedSignIn';
import { useSessionStore } from '../store/session';
import { useSignInLinkStore } from '../store/signInLink';
import { getDeviceLocale, getDeviceRegion } from '../utils/deviceRegion';
import { parseSignInLink, type SignInLink } from '../utils/signInLink';
import { useServices } from './useServices';

function redeemSignInCode(backend: Backend, { email, code }: SignInLink): Promise<Session> {
  return backend.verifyEmailLink({ body: { email, code, ...getDeviceLocale() } });
}

export function useSignInProviders(): OAuthProvider[] {
  const { backend } = useServices();
  const { data } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: ({ signal }) =>
      backend.listSignInProviders({ query: { region: getDeviceRegion() }, signal }),
  });
  return data?.providers ?? [];
}

export function useRequestSignInMail() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async (email: string) => {
      await saveRequestedAddress(email);
      await backend.requestEmailLink({
        body: { email, language: getDeviceLocale().language },
      });
    },
  });
}

/** Signs in with a code, or with the session that a code was already exchanged for. */
export function useCompleteSignIn() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: async (credential: SignInLink | Session) => {
      const session =
        'token' in credential ? credential : await redeemSignInCode(backend, credential);
      const isSameUser = session.user.id === useSessionStore.getState().session?.user.id;
      if (!isSameUser) await signOut(backend);
      await startSession(session);
      await removeRequestedAddress();
      // Queries that ran with the previous token may have been refused.
      if (isSameUser) void queryClient.invalidateQueries();
    },
  });
}

/** Exchanges a code for a session without starting that session. */
export function useRedeemSignInCode() {
  const { backend } = useServices();
  return useMutation({ mutationFn: (link: SignInLink) => redeemSignInCode(backend, link) });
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
