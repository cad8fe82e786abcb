import AsyncStorage from '@react-native-async-storage/async-storage';
import { setNetworkConnected } from './device';
import { clearAppMemory } from './app-memory';
import { resetNotificationCentre } from './notification-centre';

beforeEach(async () => {
  resetNotificationCentre();
  setNetworkConnected(true);
  await clearAppMemory();
  await AsyncStorage.clear();
  const { Paths } = require('expo-file-system');
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

// The library's own clean-up yields first, which lets the app's timers render outside act().
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());

// The query client's garbage-collection timers would keep the process alive.
afterAll(() => clearAppMemory());
