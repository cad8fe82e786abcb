import { expect, test } from './support/fixtures';
import { getMessageRow, getTodoLink, openTab } from './support/steps';

test('Acceptance 3, To-do from email: it has the subject as title and opens the email', async ({
  page,
  user,
  linkMailbox,
}) => {
  const subject = 'Lease renewal';
  await linkMailbox({
    messages: [{ subject, html: '<p>Please sign the form.</p>' }, { subject: 'Stock count' }],
  });
  await page.goto('inbox');

  await getMessageRow(page, subject).click();
  await page.getByRole('button', { name: 'Make to-do' }).click();
  await expect
    .poll(async () => (await user.get('/todos')).body.todos)
    .toMatchObject([{ title: subject, source: 'fromEmail' }]);

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'To-Dos');
  await expect(page.getByRole('checkbox', { name: subject })).toBeVisible();

  await getTodoLink(page, subject).click();
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('Please sign the form.')).toBeVisible();
});
