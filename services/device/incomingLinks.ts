import { Linking } from 'react-native';

/** Calls `listener` with the URL that started the app, and with each URL that opens it later. */
export function subscribeToIncomingLinks(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
