/** Processes `items` in order. A failure does not hold up later items, and is thrown at the end. */
export async function processEach<Item>(
  items: Item[],
  signal: AbortSignal,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    if (signal.aborted) return;
    await processItem(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
