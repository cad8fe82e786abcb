import { expect, test } from './support/fixtures';
import { getMessageRow, openTab } from './support/steps';

test('Acceptance 11, Account removal: to-dos remain and say that the email is gone', async ({
  page,
  linkMailbox,
}) => {
  const subject = 'Lease renewal';
  const { account } = await linkMailbox({ messages: [{ subject }] });
  await page.goto('inbox');
  await getMessageRow(page, subject).click();
  await page.getByRole('button', { name: 'Make to-do' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: account.address }).click();
  await page.getByRole('button', { name: 'Remove account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await openTab(page, 'To-Dos');
  await expect(page.getByTestId('todo-row').filter({ hasText: subject })).toContainText(
    'Email no longer available',
  );
});
