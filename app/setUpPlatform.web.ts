import { z } from 'zod';
import { i18n } from '../locales';

const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** React Native for Web handles Space only on buttons. */
function activateControlOnSpace(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!SPACE_ACTIVATED_ROLES.includes(target.getAttribute('role') ?? '')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

export function setUpPlatform(): void {
  // Zod compiles schemas with `new Function`, which the page's CSP forbids.
  z.config({ jitless: true });
  document.addEventListener('keydown', activateControlOnSpace);
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}
