import { create } from 'zustand';
import type { SignInLink } from '../utils/signInLink';

/** The sign-in link that opened the app, until a component takes it. It is never persisted. */
export const useSignInLinkStore = create<{ link: SignInLink | null }>(() => ({ link: null }));
