import { registerRootComponent } from 'expo';
import { createApp } from '../../app/createApp';
import { getServerUrl } from '../../app/serverUrl';
import { createHttpBackend } from '../../services/httpBackend';

// Metro serves the app on a port of its own, so the browser also needs the server's address.
const serverUrl = process.env.EXPO_PUBLIC_API_URL || getServerUrl();

registerRootComponent(createApp({ backend: createHttpBackend(serverUrl) }));
