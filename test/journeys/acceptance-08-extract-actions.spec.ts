import { expect, test } from './support/ai-fixtures';

test('Acceptance 8, Extract actions: the two checked items become linked to-dos', async ({
  page,
  user,
  grantCredits,
  openMessage,
}) => {
  await grantCredits(20);
  await openMessage(
    'We need three things:\n- Sign the renewal form\n- Send proof of insurance\n- Pick an inspection date',
  );

  await page.getByRole('button', { name: 'Extract actions' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'proof of insurance' }).click();
  await page.getByRole('button', { name: 'Add selected' }).click();

  const linkedTodo = {
    title: expect.not.stringContaining('insurance'),
    source: 'aiExtract',
    link: { subject: 'Lease renewal', available: true },
  };
  await expect
    .poll(async () => (await user.get('/todos')).body.todos)
    .toMatchObject([linkedTodo, linkedTodo]);
});
