import { registerRootComponent } from 'expo';
import { createApp } from './app/createApp';
import { getServerUrl } from './app/serverUrl';
import { createHttpBackend } from './services/httpBackend';

registerRootComponent(createApp({ backend: createHttpBackend(getServerUrl()) }));
