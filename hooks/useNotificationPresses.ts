import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToNotificationPresses } from '../services/device/notifications';

/** Opens the to-do or the mail of a pressed notification. Mount it once while signed in. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      subscribeToNotificationPresses((target) => {
        if ('todoId' in target) navigation.navigate('TodoEdit', target);
        else navigation.navigate('Message', target);
      }),
    [navigation],
  );
}
