import { create } from 'zustand';
import type { SignInLink } from '../utils/signInLink';

/** The sign-in link that opened the app, until it is used or dismissed. It is never stored. */
export const useSignInLinkStore = create<{ link: SignInLink | null }>(() => ({ link: null }));

export function clearSignInLink(): void {
  useSignInLinkStore.setState({ link: null });
}
