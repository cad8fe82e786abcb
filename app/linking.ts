import type { DocumentTitleOptions, LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { expo as appConfig } from '../app.json';
import type { StackParamList } from '../components/navigation/routes';
import { parseSignInLink } from '../utils/signInLink';

/** Each screen's address: `letterdone://todos` on a phone, `/app/todos` in the browser. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: [`${appConfig.scheme}://`],
  // useSignInLinkListener reads these, which keeps the code out of the navigation state.
  filter: (url) => parseSignInLink(url) === null,
  config: {
    path: Platform.OS === 'web' ? appConfig.experiments.baseUrl : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'sign-in',
      Tabs: { screens: { Inbox: 'inbox', Todos: 'todos', Settings: 'settings' } },
      AddAccount: 'accounts/new',
      Account: 'accounts/:accountId',
      Message: 'messages/:messageId',
    },
  },
};

export const documentTitle: DocumentTitleOptions = {
  formatter: (options) => [options?.title, appConfig.name].filter(Boolean).join(' · '),
};
