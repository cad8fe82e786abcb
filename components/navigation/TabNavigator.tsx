import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { usePlanEvents } from '../../hooks/useCredits';
import { useNotificationPresses } from '../../hooks/useNotificationPresses';
import { AppShortcuts } from '../keyboard/AppShortcuts';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodosScreen } from '../screens/todos/TodosScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { InboxTab } from './InboxTab';
import type { TabParamList } from './routes';
import { renderScreenLayer } from './ScreenLayer';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  useNotificationPresses();
  usePlanEvents();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayer}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tab.Screen name="Inbox" component={InboxTab} options={{ title: t('tabs.inbox') }} />
        <Tab.Screen name="Todos" component={TodosScreen} options={{ title: t('tabs.todos') }} />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t('tabs.settings') }}
        />
      </Tab.Navigator>
      <AppShortcuts />
    </>
  );
}
