export const WEB_PROTOCOLS = ['http:', 'https:'];

/**
 * Returns the normalized URL, or null where its protocol is not in `protocols`. A relative URL
 * gives null too, because it would resolve against the app's own origin.
 */
export function parseAbsoluteUrl(value: string, protocols: string[]): string | null {
  const url = URL.parse(value.trim().replace(/^(?:\/\/|(?=www\.))/i, 'https://'));
  return url && protocols.includes(url.protocol) ? url.href : null;
}
