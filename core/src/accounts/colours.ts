/** One colour for each of the MAX_ACCOUNT_COUNT accounts, in the order of assignment. */
export const ACCOUNT_COLOURS = [
  '#38bdf8',
  '#fbbf24',
  '#34d399',
  '#f9a8d4',
  '#a3e635',
  '#fb923c',
  '#c4b5fd',
  '#5eead4',
  '#fca5a5',
  '#e2e8f0',
] as const;

export function pickUnusedColour(usedColours: readonly string[]): string {
  return ACCOUNT_COLOURS.find((colour) => !usedColours.includes(colour)) ?? ACCOUNT_COLOURS[0];
}
