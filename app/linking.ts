import type { DocumentTitleOptions, LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { expo as appConfig } from '../app.json';
import type { StackParamList } from '../components/navigation/routes';
import { parseSignInLink } from '../utils/signInLink';

const APP_PREFIX = `${appConfig.scheme}://`;

function convertMailtoUrl(url: string): string {
  return /^mailto:/i.test(url) ? `${APP_PREFIX}compose?mailto=${encodeURIComponent(url)}` : url;
}

async function getInitialURL(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return url && convertMailtoUrl(url);
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(convertMailtoUrl(url)),
  );
  return () => subscription.remove();
}

/** Each screen's address: `letterdone://todos` on a phone, `/app/todos` in the browser. */
const screens: PathConfigMap<StackParamList> = {
  Welcome: 'sign-in',
  Consent: 'consent',
  Tabs: { screens: { Inbox: 'inbox', Todos: 'todos', Settings: 'settings' } },
  AddAccount: 'accounts/new',
  Account: 'accounts/:accountId',
  Message: 'messages/:messageId',
  AddImapAccount: 'accounts/new/imap',
  Search: 'search',
  Compose: 'compose',
  Outbox: 'outbox',
  TodoEdit: 'todo/:todoId?',
  Credits: 'credits',
  AiChat: 'chat',
  ChatHistory: 'chats',
  Notifications: 'notifications',
};

/** `initialRouteName` is the screen that Back leads to from a linked screen. */
export function createLinking(
  initialRouteName: 'Welcome' | 'Tabs',
): LinkingOptions<StackParamList> {
  return {
    prefixes: [APP_PREFIX],
    getInitialURL,
    subscribe: subscribeToUrls,
    // useSignInLinkListener reads these, which keeps the code out of the navigation state.
    filter: (url) => parseSignInLink(url) === null,
    config: {
      path: Platform.OS === 'web' ? appConfig.experiments.baseUrl : undefined,
      initialRouteName,
      screens,
    },
  };
}

export const documentTitle: DocumentTitleOptions = {
  formatter: (options) => [options?.title, appConfig.name].filter(Boolean).join(' · '),
};
