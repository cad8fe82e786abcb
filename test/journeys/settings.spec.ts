import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { grantNotificationPermission } from './support/steps';

test('an open tab announces new mail, and a click opens it', async ({
  page,
  context,
  linkMailbox,
}) => {
  const mailbox = await linkMailbox({ messages: [{ subject: 'Already here' }] });
  await grantNotificationPermission(context);
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shownNotifications.push(this);
      }
    };
  });
  await page.goto('notifications');
  await page.getByRole('switch', { name: 'Work' }).click();
  await expect(page.getByRole('switch', { name: 'Work' })).toBeChecked();

  // IMAP states arrival times in whole seconds.
  await mailbox.append(
    'INBOX',
    { subject: 'Just arrived', text: 'Good morning' },
    { date: new Date(Date.now() + 2000) },
  );
  await expect
    .poll(() => page.evaluate(() => window.shownNotifications.map(({ body }) => body)))
    .toEqual(['Just arrived']);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Just arrived' })).toBeVisible();
});

test('Export my data downloads a JSON file', async ({ page, user }) => {
  await page.goto('settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).user.id).toBe(user.user.id);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('a chosen language replaces German, also after a reload', async ({ page }) => {
    await page.goto('settings');
    await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
    await page.getByRole('button', { name: 'App-Sprache' }).click();
    await page.getByRole('radio', { name: '日本語' }).click();
    await expect(page.getByRole('heading', { name: '設定', exact: true })).toBeVisible();
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  });
});
