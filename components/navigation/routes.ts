import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ConsentResponse } from '../../services/consent';
import type { ComposeRequest } from '../../utils/composeRequest';

export type TabParamList = {
  Inbox: undefined;
  Todos: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Consent: ConsentResponse | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddAccount: undefined;
  Account: { accountId: string };
  Message: { messageId: string };
  AddImapAccount: undefined;
  Search: undefined;
  Compose: ComposeRequest | undefined;
  Outbox: undefined;
  Credits: undefined;
  /** `messageIds` is comma-separated, and starts a new thread. */
  AiChat: { messageIds?: string; threadId?: string } | undefined;
  ChatHistory: undefined;
  TodoEdit: { todoId?: string } | undefined;
  Notifications: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

// React Navigation types `useNavigation()` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library declares the namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
