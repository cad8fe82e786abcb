import { makeRedirectUri, type AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { expo as appConfig } from '../../app.json';

export function getConsentReturnUrl(): string {
  return makeRedirectUri({ native: `${appConfig.scheme}://consent`, path: 'consent' });
}

export function openConsentPage(request: AuthRequest, url: string): Promise<AuthSessionResult> {
  return request.promptAsync({}, { url });
}
