export { createMemoryServer } from './backend';
export { pickDateTime } from './date-picker';
export { notificationCentre, pressNotification } from './notification-centre';
export { renderApp, restartApp, setAirplaneMode } from './render-app';
