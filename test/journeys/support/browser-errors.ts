import type { BrowserContext } from '@playwright/test';

/** Collects the console errors and uncaught exceptions of browser contexts. */
export function createBrowserErrorLog() {
  const errors: string[] = [];
  const allowedPatterns: RegExp[] = [];
  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (webError) =>
        errors.push(webError.error().stack || String(webError.error())),
      );
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
    },
    /** For failures that the test causes: Chromium logs every failed request as an error. */
    allow(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },
    listUnexpected: () =>
      errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
  };
}
