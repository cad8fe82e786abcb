import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { getMessageRow, swipeRow } from './support/steps';

async function openMessage(page, linkMailbox, fields) {
  await linkMailbox({ messages: [{ subject: 'Spring issue', ...fields }] });
  await page.goto('inbox');
  await getMessageRow(page, 'Spring issue').click();
  return page.getByTitle('Email content').contentFrame();
}

function createNumberedMessages(messageCount: number) {
  return Array.from({ length: messageCount }, (_, index) => ({
    subject: `Report ${index}.`,
    date: new Date(Date.UTC(2026, 0, 1, 0, index)),
  }));
}

test('a swipe archives on the mail server, and Undo moves the mail back', async ({
  page,
  linkMailbox,
}) => {
  const mailbox = await linkMailbox({ messages: createNumberedMessages(3) });
  await page.goto('inbox');
  await swipeRow(page, 'Report 2.', 150);
  await expect(getMessageRow(page, 'Report 2.')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getMessageRow(page, 'Report 2.')).toBeInViewport({ ratio: 1 });

  await swipeRow(page, 'Report 1.', 150);
  await expect.poll(() => mailbox.list('Archive')).toMatchObject([{ subject: 'Report 1.' }]);
});

test('new mail appears at the top by itself', async ({ page, linkMailbox }) => {
  const mailbox = await linkMailbox({ messages: createNumberedMessages(20) });
  await page.goto('inbox');
  await expect(getMessageRow(page, 'Report 19.')).toBeVisible();
  await mailbox.append('INBOX', { subject: 'Just in' });
  await expect(getMessageRow(page, 'Just in')).toBeInViewport({ ratio: 1 });
});

test('a long list scrolls to its end and keeps few rows mounted under a message', async ({
  page,
  linkMailbox,
}) => {
  await linkMailbox({ messages: createNumberedMessages(130) });
  await page.goto('inbox');
  await getMessageRow(page, 'Report 129.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(getMessageRow(page, 'Report 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await getMessageRow(page, 'Report 0.').click();
  await expect(page.getByRole('heading', { name: 'Report 0.' })).toBeVisible();
  expect(await page.getByTestId('message-row').count()).toBeLessThan(40);
});

test('a remote image loads only after "Show"', async ({ page, linkMailbox }) => {
  const requestedUrls = [];
  await page.route('https://images.example/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
    });
  });
  const frame = await openMessage(page, linkMailbox, {
    html: '<img src="https://images.example/cover.png"><p>Hello</p>',
  });
  await expect(frame.getByText('Hello')).toBeVisible();
  expect(requestedUrls).toEqual([]);
  await page.getByRole('button', { name: 'Show', exact: true }).click();
  await expect.poll(() => requestedUrls).toEqual(['https://images.example/cover.png']);
});

test('mail that cannot reflow is scaled to the width', async ({ page, linkMailbox }) => {
  const frame = await openMessage(page, linkMailbox, {
    html: `<table width="600" height="500"><tr><td valign="bottom" style="white-space:nowrap">${'column '.repeat(12)}<b>Last</b></td></tr></table>`,
  });
  await expect(frame.getByText('Last', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a link opens in a new tab that cannot reach the app', async ({
  page,
  context,
  linkMailbox,
}) => {
  await context.route('https://shop.example/**', (route) => route.fulfill({ body: 'Shop' }));
  const frame = await openMessage(page, linkMailbox, {
    html: '<a href="https://shop.example/">Visit</a>',
  });
  const tabOpened = context.waitForEvent('page');
  await frame.getByRole('link', { name: 'Visit' }).click();
  const tab = await tabOpened;
  await expect(tab).toHaveURL('https://shop.example/');
  expect(await tab.evaluate('window.opener')).toBeNull();
});

test('an HTML attachment is saved instead of shown', async ({ page, linkMailbox }) => {
  const content = '<h1>Invoice</h1><script>document.title = "ran"</script>';
  await openMessage(page, linkMailbox, { attachments: [{ filename: 'invoice.html', content }] });
  const downloadStarted = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open invoice.html' }).click();
  const download = await downloadStarted;
  expect(download.suggestedFilename()).toBe('invoice.html');
  expect(await readFile(await download.path(), 'utf8')).toBe(content);
});
