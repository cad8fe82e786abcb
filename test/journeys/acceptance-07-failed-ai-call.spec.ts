import { expect, test } from './support/ai-fixtures';

test('Acceptance 7, Failed AI call: a toast appears and the balance is unchanged', async ({
  page,
  server,
  user,
  grantCredits,
  openMessage,
  browserErrors,
}) => {
  browserErrors.allow(/502.*\/ai\/draft/);
  await grantCredits(20);
  server.model.setScript({ failure: 'error' });
  await openMessage('Can you come on Tuesday?');

  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('button', { name: 'Draft reply' }).click();
  await page.getByRole('button', { name: 'Write draft' }).click();

  await expect(page.getByRole('alert')).toContainText("The AI couldn't answer");
  expect((await user.get('/wallet')).body).toMatchObject({ prepaidBalance: 20 });
});
