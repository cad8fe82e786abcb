import { truncateText } from '@letterdone/core';
import { i18n } from '../locales';

/** File systems allow 255 bytes, and a UTF-16 code unit takes up to 3. */
const MAX_BASE_NAME_LENGTH = 70;
const FALLBACK_BASE_NAME = 'attachment';
/** Separators, reserved and control characters, and overrides that can disguise an extension. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Converts a name that a sender chose into one path segment, keeping its extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').trim();
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length).replace(/^[.\s]+/, '');
  return (truncateText(baseName, MAX_BASE_NAME_LENGTH) || FALLBACK_BASE_NAME) + extension;
}

/** "184 KB" or "2.5 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  if (kilobytes < 1000) return i18n.t('mail:size.kilobytes', { size: kilobytes });
  return i18n.t('mail:size.megabytes', { size: Math.round(kilobytes / 102.4) / 10 });
}
