/** IMAP's modified UTF-7 (RFC 3501, section 5.1.3), in which imapkit stores mailbox names. */
export function encodeMailboxName(name: string): string {
  return name.replaceAll('&', '&-').replace(/[^ -~]+/g, (text) => {
    const base64 = Buffer.from(text, 'utf16le').swap16().toString('base64');
    return `&${base64.replaceAll('/', ',').replaceAll('=', '')}-`;
  });
}

export function decodeMailboxName(name: string): string {
  return name.replace(/&([^-]*)-/g, (_match, base64: string) => {
    return Buffer.from(base64.replaceAll(',', '/'), 'base64').swap16().toString('utf16le') || '&';
  });
}
