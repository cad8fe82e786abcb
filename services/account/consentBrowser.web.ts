import type { AuthRequest, AuthSessionResult } from 'expo-auth-session';
import { expo as appConfig } from '../../app.json';

export function getConsentReturnUrl(): string {
  return `${location.origin}${appConfig.experiments.baseUrl}/consent`;
}

/**
 * Navigates this tab. A popup opened after a server call can be blocked, and a
 * Cross-Origin-Opener-Policy on any page of the flow would sever it from the app.
 */
export function openConsentPage(_request: AuthRequest, url: string): Promise<AuthSessionResult> {
  return new Promise((resolve) => {
    // This page resumes only if the user returns with the browser's Back button.
    window.addEventListener('pageshow', () => resolve({ type: 'dismiss' }), { once: true });
    location.assign(url);
  });
}
