import { expect, test } from './support/ai-fixtures';

test('Acceptance 10, Plan expiry: the allowance becomes 0 and prepaid credit stays', async ({
  page,
  server,
  user,
  grantCredits,
}) => {
  await server.store.sendEvent(user.user.id, 'purchase');
  await grantCredits(20);
  await page.goto('credits');
  await expect(page.getByTestId('allowance')).toContainText('Active');

  await server.store.sendEvent(user.user.id, 'expiry');

  await expect(page.getByTestId('allowance').getByText('0', { exact: true })).toBeVisible();
  await expect(page.getByTestId('prepaid').getByText('20', { exact: true })).toBeVisible();
});
