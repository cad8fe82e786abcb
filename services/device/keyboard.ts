export const HAS_KEYBOARD_SHORTCUTS: boolean = false;

/** React Native delivers no key events outside a text field. */
export function subscribeToShortcutKeys(_onKey: (key: string) => boolean): () => void {
  return () => undefined;
}
