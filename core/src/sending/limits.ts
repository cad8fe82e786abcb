export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 100;
export const MAX_RECIPIENT_COUNT = 500;
export const MAX_OUTGOING_SUBJECT_LENGTH = 2000;
export const MAX_OUTGOING_BODY_LENGTH = 1_000_000;
/** Applies where the provider states no limit, or a higher one. */
export const MAX_MESSAGE_BYTES = 150 * 1024 * 1024;

/** A base64 line has 76 characters and a line break, and encodes 57 bytes. */
const BASE64_EXPANSION = 78 / 57;
const PART_HEADER_BYTES = 300;

export function getMessageSizeLimit(providerMaxBytes: number | null): number {
  return Math.min(providerMaxBytes ?? Infinity, MAX_MESSAGE_BYTES);
}

/** The approximate size after encoding, which is what `getMessageSizeLimit` bounds. */
export function estimateMessageBytes(body: string, attachmentSizes: number[]): number {
  const partSizes = attachmentSizes.map((size) => Math.ceil(size * BASE64_EXPANSION));
  return [body.length, ...partSizes].reduce((total, size) => total + size + PART_HEADER_BYTES, 0);
}
