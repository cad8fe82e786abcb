// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Services } from '../hooks/useServices';
import { defineBackgroundTask } from '../services/backgroundTask';

export function setUpPlatform({ backend }: Services): void {
  defineBackgroundTask(backend);
}
