/** Calls `listener` with the page's URL, now and when its fragment changes. */
export function subscribeToIncomingLinks(listener: (url: string) => void): () => void {
  function consumeUrl(url: string) {
    // The fragment carries a secret, which must not stay in the address bar.
    history.replaceState(history.state, '', location.pathname + location.search);
    listener(url);
  }
  const handleHashChange = (event: HashChangeEvent) => consumeUrl(event.newURL);

  consumeUrl(location.href);
  window.addEventListener('hashchange', handleHashChange);
  return () => window.removeEventListener('hashchange', handleHashChange);
}
