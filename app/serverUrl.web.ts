/** The server that serves the browser build also serves its API. */
export function getServerUrl(): string {
  return window.location.origin;
}
