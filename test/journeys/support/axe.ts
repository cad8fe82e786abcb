import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Describes each element of the page that has a serious or critical axe violation. */
async function listAxeViolations(page: Page): Promise<string[]> {
  // The page's CSP would refuse a script element.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // A frame holds the sender's HTML and runs no scripts.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, preload: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ class="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
}

/** Polls, because text has too little contrast while it fades in or out. */
export function expectNoAxeViolations(page: Page, message?: string): Promise<void> {
  return expect.poll(() => listAxeViolations(page), { message }).toEqual([]);
}
