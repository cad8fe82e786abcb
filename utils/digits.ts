/** Keeps only the digits of `text`, converting the full-width ones of a Japanese keyboard. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
