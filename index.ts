import { registerRootComponent } from 'expo';
import { createApp } from './app/createApp';
import { getServerUrl } from './app/serverUrl';
import { registerServiceWorker } from './app/serviceWorker';
import { createHttpBackend } from './services/api/httpBackend';

registerRootComponent(createApp({ backend: createHttpBackend(getServerUrl()) }));
registerServiceWorker();
