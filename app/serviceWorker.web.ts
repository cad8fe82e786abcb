import { expo as appConfig } from '../app.json';

function updateRegistration(): void {
  // A failed registration is repeated at the next start.
  navigator.serviceWorker
    .register(`${appConfig.experiments.baseUrl}/service-worker.js`)
    // The browser's own check for a new build can come much later.
    .then((registration) => registration.update())
    .catch(() => undefined);
}

/** Lets the app start without a network. The build generates the worker from workbox.config.js. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on loopback.
  if (!('serviceWorker' in navigator)) return;
  // Waiting keeps the worker's downloads from competing with the first start.
  if (document.readyState === 'complete') updateRegistration();
  else window.addEventListener('load', updateRegistration);
}
