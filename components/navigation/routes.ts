import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MailboxParams } from '../../hooks/useMailboxSelection';
import type { ConsentResponse } from '../../services/account/consent';
import type { ComposeRequest } from '../../utils/composeRequest';
import type { SearchFilters } from '../../utils/mailSearch';

/** `message` is the id of the message that a wide screen shows beside the list. */
type ReadingPaneParams = { message?: string };

export type TabParamList = {
  Inbox: (MailboxParams & ReadingPaneParams) | undefined;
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
  Search: (SearchFilters & ReadingPaneParams & { q?: string }) | undefined;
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
