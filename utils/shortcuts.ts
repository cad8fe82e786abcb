/** The `KeyboardEvent.key` of each command, in the order of the help sheet. */
export const SHORTCUT_KEYS = {
  next: 'j',
  previous: 'k',
  open: 'Enter',
  close: 'Escape',
  select: 'x',
  archive: 'e',
  makeTodo: 't',
  reply: 'r',
  compose: 'c',
  search: '/',
  undo: 'z',
  help: '?',
} as const;

export type ShortcutCommand = keyof typeof SHORTCUT_KEYS;

export const SHORTCUT_COMMANDS = Object.keys(SHORTCUT_KEYS) as ShortcutCommand[];
