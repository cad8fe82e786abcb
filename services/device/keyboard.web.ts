export const HAS_KEYBOARD_SHORTCUTS = true;

/** Holding any other key down must not repeat its action. */
const CURSOR_KEYS = ['j', 'k'];

function isShortcutEvent(event: KeyboardEvent): boolean {
  if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return false;
  if (event.repeat && !CURSOR_KEYS.includes(event.key)) return false;
  if (document.querySelector('[aria-modal="true"]')) return false;
  const controlSelector =
    event.key === 'Enter' ? 'input, textarea, button, a, [tabindex="0"]' : 'input, textarea';
  return !document.activeElement?.matches(controlSelector);
}

/** Reports the keys that no field or dialog needs. `onKey` returns whether it handled the key. */
export function subscribeToShortcutKeys(onKey: (key: string) => boolean): () => void {
  function handleKeyDown(event: KeyboardEvent) {
    if (!isShortcutEvent(event) || !onKey(event.key)) return;
    event.preventDefault();
    // Enter then opens the row at the cursor, instead of pressing the last clicked button.
    if (CURSOR_KEYS.includes(event.key) && document.activeElement instanceof HTMLElement) {
      document.activeElement.blur();
    }
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
