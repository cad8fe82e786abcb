import type { IconName } from '../ui';

const ICONS_BY_CONTENT_TYPE: [RegExp, IconName][] = [
  [/^image\//, 'image-outline'],
  [/^video\//, 'videocam-outline'],
  [/^audio\//, 'musical-notes-outline'],
  [/^message\//, 'mail-outline'],
  [/calendar/, 'calendar-outline'],
  [/csv|spreadsheet|excel/, 'grid-outline'],
];

export function getFileIcon(contentType: string): IconName {
  const match = ICONS_BY_CONTENT_TYPE.find(([pattern]) => pattern.test(contentType));
  return match?.[1] ?? 'document-text-outline';
}
