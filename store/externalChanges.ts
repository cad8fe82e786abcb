/** On a phone one process owns the storage, so no external change occurs. */
export function subscribeToExternalChanges(_onChange: (key: string) => void): () => void {
  return () => undefined;
}
