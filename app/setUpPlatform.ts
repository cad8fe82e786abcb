// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Services } from '../hooks/useServices';
import { defineMailCheckTask } from '../services/mailCheckTask';

export function setUpPlatform({ backend }: Services): void {
  defineMailCheckTask(backend);
}
