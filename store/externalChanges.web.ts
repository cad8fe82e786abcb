/** Calls `onChange` with each key that another tab writes or removes. */
export function subscribeToExternalChanges(onChange: (key: string) => void): () => void {
  function handleStorageEvent({ key }: StorageEvent) {
    if (key !== null) onChange(key);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
