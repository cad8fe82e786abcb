import { endpoints } from '@letterdone/core';

export interface SignInLink {
  email: string;
  code: string;
}

const SIGN_IN_URL = /^[^?#]*\/sign-in\/?(?:\?([^#]*))?(?:#(.*))?$/;

/** Reads the browser's `/sign-in#email=…&code=…` and the phone's `://sign-in?email=…&code=…`. */
export function parseSignInLink(url: string): SignInLink | null {
  const [, query, fragment] = SIGN_IN_URL.exec(url) ?? [];
  const parameters = new URLSearchParams(fragment || query);
  const { data } = endpoints.verifyEmailLink.body.safeParse({
    email: parameters.get('email'),
    code: parameters.get('code'),
  });
  return data ?? null;
}
