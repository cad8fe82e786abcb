import { recipientAddressSchema, truncateText, type Contact } from '@letterdone/core';

/** `address` is what the user entered, so it may be invalid. `name` may be empty. */
export type Recipient = Contact;

const MAX_NAME_LENGTH = 200;
const QUOTED_NAME = /["“„](?:\\.|[^"“”\\])*["“”]/g;
const SEPARATOR = /[,;\n，；、]/;
/** A quoted name, an address in angle brackets, a separator or a word. */
const TOKEN = new RegExp(
  `${QUOTED_NAME.source}|<[^<>]*>|${SEPARATOR.source}|[^\\s<,;，；、]+`,
  'g',
);
/** Direction marks and zero-width spaces, which contact apps copy along with an address. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export function isValidRecipient({ address }: Recipient): boolean {
  return recipientAddressSchema.safeParse(address).success;
}

function createRecipient(address: string, nameWords: string[] = []): Recipient {
  const name = nameWords
    .join(' ')
    .replace(/^["“„'](.*)["“”']$/, '$1')
    .replace(/\\(.)/g, '$1');
  return {
    address: address
      .normalize('NFKC')
      .trim()
      .replace(/^mailto:/i, ''),
    name: truncateText(name, MAX_NAME_LENGTH),
  };
}

/**
 * Parses a typed or pasted list. A space also separates addresses, because a single-line field
 * turns pasted line breaks into spaces. Text that is no address becomes an invalid recipient.
 */
export function parseRecipients(text: string): Recipient[] {
  const tokens = text.replace(INVISIBLE_CHARACTERS, '').match(TOKEN) ?? [];
  const recipients: Recipient[] = [];
  const words: string[] = [];
  const flushWords = () => recipients.push(createRecipient(words.splice(0).join(' ')));

  for (const token of tokens) {
    const isBareAddress = token.replace(QUOTED_NAME, '').includes('@');
    if (token.startsWith('<')) {
      recipients.push(createRecipient(token.slice(1, -1), words.splice(0)));
    } else if (isBareAddress) {
      flushWords();
      recipients.push(createRecipient(token));
    } else if (SEPARATOR.test(token.charAt(0))) {
      flushWords();
    } else {
      words.push(token);
    }
  }
  flushWords();
  return removeDuplicateRecipients(recipients.filter(({ address }) => address !== ''));
}

/** Whether `text` has a finished entry, so that the field turns it into chips. */
export function hasFinishedRecipient(text: string): boolean {
  const unquotedText = text.replace(QUOTED_NAME, '');
  if (/["“„]/.test(unquotedText)) return false;
  return SEPARATOR.test(unquotedText) || />|@[^\s@]+\s/.test(unquotedText);
}

/** Keeps the first of each address, and none of `excludedAddresses`. Case is ignored. */
export function removeDuplicateRecipients(
  recipients: Recipient[],
  excludedAddresses: string[] = [],
): Recipient[] {
  const seenAddresses = new Set(excludedAddresses.map((address) => address.toLowerCase()));
  return recipients.filter(({ address }) => {
    const isFirst = !seenAddresses.has(address.toLowerCase());
    seenAddresses.add(address.toLowerCase());
    return isFirst;
  });
}

/** The form that `parseRecipients` reads back. */
export function formatRecipient({ address, name }: Recipient): string {
  if (!name) return address;
  const needsQuotes = /[^\p{L}\p{M}\p{N} .-]/u.test(name);
  return needsQuotes
    ? `"${name.replace(/["“”\\]/g, '\\$&')}" <${address}>`
    : `${name} <${address}>`;
}

export function createRecipients(addresses: string[], names: Record<string, string>): Recipient[] {
  return addresses.map((address) => ({
    address,
    name: truncateText(names[address] ?? '', MAX_NAME_LENGTH),
  }));
}

export function listAddresses(recipients: { address: string }[]): string[] {
  return recipients.map(({ address }) => address);
}

export function getRecipientLabel({ address, name }: Recipient): string {
  return name || address;
}
