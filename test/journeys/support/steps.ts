import { expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { MailCatcher } from '../../../dev/stand-ins/mail-catcher';
import { buildTodoInput } from '../../../dev/support/todo-input';

/** Signs in from Welcome. The server allows one client 60 sign-in mails an hour. */
export async function signInWithCode(page: Page, mailCatcher: MailCatcher, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  const findCode = () => mailCatcher.mails.findLast((mail) => mail.to === email)?.code;
  await expect.poll(findCode).toBeDefined();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(findCode());
}

/** Fills in Add Account for a test mail server, which has no TLS. */
export async function submitImapForm(page: Page, accountInput) {
  await page.getByLabel('Email address').fill(accountInput.address);
  await page.getByLabel('Password or app password').fill(accountInput.password);
  await page.getByRole('switch', { name: 'Use TLS' }).click();
  await page.getByLabel('IMAP host').fill(accountInput.imapHost);
  await page.getByLabel('IMAP port').fill(String(accountInput.imapPort));
  await page.getByLabel('SMTP host').fill(accountInput.smtpHost);
  await page.getByLabel('SMTP port').fill(String(accountInput.smtpPort));
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

export function openTab(page: Page, name: 'Inbox' | 'To-Dos' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function getMessageRow(page: Page, subject: string) {
  return page.getByTestId('message-row').filter({ hasText: subject, visible: true });
}

/** The rows' texts from top to bottom. The list recycles rows, so their DOM order is arbitrary. */
export function getMessageRowTexts(page: Page): Promise<string[]> {
  return page
    .getByTestId('message-row')
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
}

export function getTodoLink(page: Page, subject: string) {
  return page.getByRole('link', { name: 'Open email from' }).filter({ hasText: subject });
}

export async function swipeRow(page: Page, subject: string, distance: number) {
  const { x, y, width, height } = await getMessageRow(page, subject).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

export function addTodo(user, fields) {
  return user.put(`/todos/${randomUUID()}`, buildTodoInput(fields));
}

/** The headless shell reports `Notification.permission` as 'denied' even after a grant. */
export async function grantNotificationPermission(context: BrowserContext) {
  await context.grantPermissions(['notifications']);
  await context.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
  });
}
