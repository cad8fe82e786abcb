import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { createApp } from '../../../app/createApp';
import { writeValues } from '../../../store/deviceStorage';
import { useSessionStore } from '../../../store/session';
import { SESSION_KEY } from '../../../store/storageKeys';
import { clearAppMemory } from './app-memory';
import { setNetworkConnected } from './device';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

/** Mounts the whole app on `server`. With `session: null` it starts on what the device has stored. */
export async function renderApp(server, { session = server.createSession(), services = {} } = {}) {
  if (session) await writeValues([[SESSION_KEY, session]]);
  const App = createApp({ backend: server.backend, ...services });
  render(<App />);
  await waitFor(() => expect(useSessionStore.getState().isRestored).toBe(true));
}

/** Ends the app's process and starts it again on the same storage. */
export async function restartApp(server, { services = {} } = {}) {
  screen.unmount();
  await clearAppMemory();
  await renderApp(server, { session: null, services });
}

export async function setAirplaneMode(isEnabled: boolean) {
  await act(async () => setNetworkConnected(!isEnabled));
}
