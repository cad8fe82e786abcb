import type { Settings } from '../runtime/settings';

export type LanguageModel = Record<never, never>;

/** Null where no model is configured. */
export function createLanguageModel(_settings: Settings): LanguageModel | null {
  return null;
}
