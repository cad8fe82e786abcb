import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Inbox: undefined;
  Todos: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddAccount: undefined;
  Account: { accountId: string };
  Message: { messageId: string };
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
