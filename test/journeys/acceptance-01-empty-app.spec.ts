import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { openTab, signInWithCode } from './support/steps';

test.use({ isSignedIn: false });

test('Acceptance 1, Empty app: a new user sees Add Account and no to-dos', async ({
  page,
  server,
}) => {
  await page.goto('');
  await signInWithCode(page, server.mailCatcher, `${randomUUID()}@mail.example`);
  await expect(page.getByRole('heading', { name: 'Add Account' })).toBeVisible();

  await openTab(page, 'To-Dos');
  await expect(page.getByText('No to-dos yet')).toBeVisible();
});
