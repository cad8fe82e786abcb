export { createMemoryServer } from './backend';
export { renderApp, restartApp, setAirplaneMode } from './render-app';
