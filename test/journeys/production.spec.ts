import { expect, test } from '@playwright/test';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { startProductionServer } from '../../dev/support/production-server';
import { createServiceGroup } from '../../dev/support/service-group';
import { isDovecotAvailable, startDovecot } from '../support/mail-servers';
import { createTestDatabase } from '../support/test-server';
import { createBrowserErrorLog } from './support/browser-errors';
import {
  getMessageRow,
  getTodoLink,
  openTab,
  signInWithCode,
  submitImapForm,
} from './support/steps';

const services = createServiceGroup();

test.skip(!isDovecotAvailable(), 'Dovecot is not installed');
test.afterAll(() => services.stop());

async function startServices() {
  const database = await createTestDatabase();
  services.add({ stop: database.drop });
  const dovecot = services.add(await startDovecot());
  const mailCatcher = services.add(await startMailCatcher());
  const server = services.add(await startProductionServer(database.url, mailCatcher.url));
  return { dovecot, mailCatcher, server };
}

test('the production build opens an archived email from its to-do', async ({ page, context }) => {
  const { dovecot, mailCatcher, server } = await startServices();
  const subject = 'Lease renewal';
  const workMailbox = await dovecot.createMailbox();
  const homeMailbox = await dovecot.createMailbox();
  await workMailbox.append('INBOX', { subject, html: '<p>Please sign the form.</p>' });
  await homeMailbox.append('INBOX', { subject: 'Train tickets' });
  const messageBody = page.frameLocator('iframe').getByText('Please sign the form.');
  const browserErrors = createBrowserErrorLog();
  browserErrors.watchContext(context);

  await test.step('sign in', async () => {
    await page.goto(server.url);
    await signInWithCode(page, mailCatcher, 'reader@mail.example');
    await expect(page.getByRole('heading', { name: 'Add Account' })).toBeVisible();
  });

  await test.step('link both mailboxes', async () => {
    await submitImapForm(page, workMailbox.accountInput);
    await expect(getMessageRow(page, subject)).toBeVisible();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Add account' }).click();
    await submitImapForm(page, homeMailbox.accountInput);
    await expect(getMessageRow(page, 'Train tickets')).toBeVisible();
  });

  await test.step('read an email and make a to-do', async () => {
    await getMessageRow(page, subject).click();
    await expect(messageBody).toBeVisible();
    await page.getByRole('button', { name: 'Make to-do' }).click();
  });

  await test.step('archive the email', async () => {
    await page.getByRole('button', { name: 'Archive' }).click();
    await expect(getMessageRow(page, subject)).toBeHidden();
    await expect.poll(() => workMailbox.list('Archive')).toMatchObject([{ subject }]);
  });

  await test.step('open the email from the to-do', async () => {
    await openTab(page, 'To-Dos');
    await page.reload();
    await getTodoLink(page, subject).click();
    await expect(messageBody).toBeVisible();
    await expect(page.getByRole('button', { name: 'Move to Inbox' })).toBeVisible();
  });

  expect(browserErrors.listUnexpected()).toEqual([]);
});
