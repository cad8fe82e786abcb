import { expect, type Page } from '@playwright/test';
import { simpleParser } from 'mailparser';

export function getComposeField(page: Page, name: 'To' | 'Cc' | 'Bcc' | 'Subject' | 'Message') {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens Compose from the Inbox and fills it in. */
export async function writeMessage(
  page: Page,
  { to = 'ada@a.example', subject = 'Signed form', text = 'Here it is.' } = {},
) {
  await page.getByRole('button', { name: 'Compose' }).click();
  await getComposeField(page, 'To').fill(to);
  await getComposeField(page, 'Subject').fill(subject);
  await getComposeField(page, 'Message').fill(text);
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function attachFile(page: Page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach files' }).click();
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('button', { name: /^Remove / }).last()).toBeVisible();
}

export function pressSend(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Waits until SMTP has accepted exactly one message from `mailbox`, and parses it. */
export async function waitForDelivery(mailServer, mailbox) {
  const listDeliveries = () => mailServer.deliveries.filter(({ from }) => from === mailbox.address);
  await expect.poll(() => listDeliveries().length, { intervals: [100], timeout: 60_000 }).toBe(1);
  const [{ to, source }] = listDeliveries();
  return { envelopeRecipients: to, source, mail: await simpleParser(source) };
}
