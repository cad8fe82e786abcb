import { registerRootComponent } from 'expo';
import { createApp } from '../../app/createApp';
import { getServerUrl } from '../../app/serverUrl';
import { createHttpBackend } from '../../services/api/httpBackend';
import { createLocalBilling } from './localBilling';

// Metro serves the app on a port of its own, so the browser also needs the server's address.
const serverUrl = process.env.EXPO_PUBLIC_API_URL || getServerUrl();
// Journeys set no address, and route this path to their own store.
const storeUrl = process.env.EXPO_PUBLIC_STORE_URL || `${serverUrl}/store`;

registerRootComponent(
  createApp({ backend: createHttpBackend(serverUrl), billing: createLocalBilling(storeUrl) }),
);
