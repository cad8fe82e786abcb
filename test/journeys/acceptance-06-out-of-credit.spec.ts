import { expect, test } from './support/ai-fixtures';

test('Acceptance 6, Out of credit: AI is locked, while reading, sending and archiving work', async ({
  page,
  openMessage,
}) => {
  const mailbox = await openMessage('Please sign the form.');

  await page.getByRole('button', { name: /^Translate.*Locked/ }).click();
  await expect(page.getByText('Out of AI credit')).toBeVisible();

  await expect(page.getByText('Please sign the form.').last()).toBeVisible();
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Signed.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await expect.poll(() => mailbox.list('Archive')).toHaveLength(1);
  await expect.poll(() => mailbox.list('Sent')).toHaveLength(1);
});
