import { attachFile, pressSend, waitForDelivery, writeMessage } from './support/compose-steps';
import { expect, test } from './support/fixtures';

test('Acceptance 9, Offline send: the mail stays queued across a reload, then is sent', async ({
  page,
  context,
  browserErrors,
  linkMailbox,
  mailServer,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const mailbox = await linkMailbox();
  const outboxCard = page.getByTestId('outbox-card');
  await page.goto('inbox');
  await expect(page.getByText('Inbox zero')).toBeVisible();

  // Only the production entry point registers the worker that serves the app's files offline.
  await page.evaluate("navigator.serviceWorker.register('/app/service-worker.js')");
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);

  await context.setOffline(true);
  await writeMessage(page);
  await attachFile(page, {
    name: 'Form.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await pressSend(page);
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(outboxCard.getByText('Queued')).toBeVisible();

  await page.reload();
  await expect(outboxCard.getByText('Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(outboxCard.getByText('Sent', { exact: true })).toBeVisible();
  const { mail } = await waitForDelivery(mailServer, mailbox);
  expect(mail.attachments).toMatchObject([{ filename: 'Form.pdf', content: Buffer.from('%PDF') }]);
});
