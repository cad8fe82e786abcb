/** Each language under its own name, by BCP 47 tag. Hermes has no Intl.DisplayNames. */
const LANGUAGE_NAMES = new Map([
  ['en', 'English'],
  ['es', 'Español'],
  ['fr', 'Français'],
  ['de', 'Deutsch'],
  ['it', 'Italiano'],
  ['pt', 'Português'],
  ['nl', 'Nederlands'],
  ['pl', 'Polski'],
  ['sv', 'Svenska'],
  ['tr', 'Türkçe'],
  ['id', 'Bahasa Indonesia'],
  ['vi', 'Tiếng Việt'],
  ['ru', 'Русский'],
  ['uk', 'Українська'],
  ['ar', 'العربية'],
  ['hi', 'हिन्दी'],
  ['ja', '日本語'],
  ['ko', '한국어'],
  ['zh-Hans', '简体中文'],
  ['zh-Hant', '繁體中文'],
]);

export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES.get(language) ?? language;
}

/** The translation targets, with `defaultLanguage` first. */
export function listLanguageOptions(defaultLanguage: string) {
  const languages = new Set([defaultLanguage, ...LANGUAGE_NAMES.keys()]);
  return [...languages].map((language) => ({ value: language, label: getLanguageName(language) }));
}
