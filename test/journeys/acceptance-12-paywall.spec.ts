import { expect, test } from './support/ai-fixtures';

test("Acceptance 12, Paywall: the store's price and terms come before the purchase button", async ({
  page,
}) => {
  await page.goto('credits');
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByRole('dialog')).toContainText(
    /\$4\.99 \/ month.*Renews monthly.*Subscribe for/,
  );
  await expect(page.getByText('Renews monthly')).toBeInViewport();

  await page.getByRole('button', { name: 'Subscribe for $4.99' }).click();
  await expect(page.getByTestId('allowance')).toContainText('Active');
});
