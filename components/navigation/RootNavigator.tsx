import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSessionStore } from '../../store/session';
import { AddAccountScreen, AddImapAccountScreen } from '../screens/addAccount/AddAccountScreen';
import { AiChatScreen } from '../screens/aiChat/AiChatScreen';
import { ChatHistoryScreen } from '../screens/aiChat/ChatHistoryScreen';
import { ComposeScreen } from '../screens/compose/ComposeScreen';
import { ConsentScreen } from '../screens/consent/ConsentScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { MessageScreen } from '../screens/message/MessageScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { TodoEditScreen } from '../screens/todoEdit/TodoEditScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackParamList } from './routes';
import { renderScreenLayer } from './ScreenLayer';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // In the browser, `card` sets `display: none` on the covered screen. ScreenLayer hides it instead.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

export function RootNavigator() {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.session?.user.id);
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({ ...screenOptions, title: t(`screenTitles.${route.name}`) })}
      screenLayout={renderScreenLayer}
    >
      {userId ? (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddAccount" component={AddAccountScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Message" component={MessageScreen} />
          <Stack.Screen name="AddImapAccount" component={AddImapAccountScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen
            name="Compose"
            component={ComposeScreen}
            getId={({ params }) => params?.draftId ?? params?.mailto}
          />
          <Stack.Screen name="Outbox" component={OutboxScreen} />
          <Stack.Screen
            name="TodoEdit"
            component={TodoEditScreen}
            getId={({ params }) => params?.todoId}
          />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="AiChat" component={AiChatScreen} />
          <Stack.Screen name="ChatHistory" component={ChatHistoryScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen
        name="Consent"
        component={ConsentScreen}
        navigationKey={userId ?? 'signedOut'}
      />
    </Stack.Navigator>
  );
}
