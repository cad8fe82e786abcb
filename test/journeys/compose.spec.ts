import { MAX_ATTACHMENT_BYTES } from '@letterdone/core';
import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import {
  attachFile,
  getComposeField,
  pressSend,
  waitForDelivery,
  writeMessage,
} from './support/compose-steps';
import { expect, test } from './support/fixtures';
import { getMessageRow } from './support/steps';

test.beforeEach(async ({ page, browserErrors }) => {
  // Playwright also injects its clock into the frame of a mail, which runs no scripts.
  browserErrors.allow(/Blocked script execution in .* frame is sandboxed/);
  await page.clock.install();
});

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const skipUndoDelay = (page: Page) => page.clock.fastForward(5000);

async function sendNow(page: Page) {
  await pressSend(page);
  await skipUndoDelay(page);
}

async function openFolder(page: Page, name: string) {
  await page.getByRole('button', { name: 'switch folder' }).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

test('reply-all answers the thread, quotes it and hides Bcc', async ({
  page,
  linkMailbox,
  mailServer,
}) => {
  const original = {
    subject: 'Lease',
    text: 'Will you renew?',
    messageId: '<lease@a.example>',
    replyTo: 'office@a.example',
    cc: 'bo@b.example',
  };
  const mailbox = await linkMailbox({ messages: [original] });
  await page.goto('inbox');
  await getMessageRow(page, 'Lease').click();
  await pressButton(page, 'Reply all');
  await getComposeField(page, 'Message').fill('Yes.');
  await getComposeField(page, 'Bcc').fill('"Lund, Cy" <cy@c.example>');
  await sendNow(page);

  const { mail, source, envelopeRecipients } = await waitForDelivery(mailServer, mailbox);
  expect(envelopeRecipients).toEqual(['office@a.example', 'bo@b.example', 'cy@c.example']);
  expect(mail).toMatchObject({
    subject: 'Re: Lease',
    inReplyTo: original.messageId,
    references: original.messageId,
  });
  expect(mail.text).toMatch(/^Yes\.\n\nOn .+ wrote:\n> Will you renew\?/);
  expect(source.toString()).not.toContain('cy@c.example');
});

test('a forward keeps the HTML and the attachments that were not removed', async ({
  page,
  linkMailbox,
  mailServer,
}) => {
  const attachments = [
    { filename: 'Form.pdf', content: 'form' },
    { filename: 'Private.pdf', content: 'private' },
  ];
  const mailbox = await linkMailbox({
    messages: [{ subject: 'Lease', html: '<b>Sign here</b>', attachments }],
  });
  await page.goto('inbox');
  await getMessageRow(page, 'Lease').click();
  await pressButton(page, 'Forward');
  await getComposeField(page, 'To').fill('ada@a.example');
  await pressButton(page, 'Remove Private.pdf');
  await sendNow(page);

  const { mail } = await waitForDelivery(mailServer, mailbox);
  expect(mail.html).toContain('<b>Sign here</b>');
  expect(mail.attachments.map(({ filename }) => filename)).toEqual(['Form.pdf']);
});

test('a 25 MB attachment survives a reload and arrives byte for byte', async ({
  page,
  context,
  browserErrors,
  linkMailbox,
  mailServer,
}, testInfo) => {
  browserErrors.allow(/ERR_FAILED.*\/uploads/);
  const mailbox = await linkMailbox();
  const content = randomBytes(MAX_ATTACHMENT_BYTES);
  const filePath = testInfo.outputPath('Scan.bin');
  await writeFile(filePath, content);
  await context.route('**/uploads?*', (route) => route.abort());
  await page.goto('inbox');
  await writeMessage(page);
  await attachFile(page, filePath);
  await expect(page.getByText('Draft saved')).toBeVisible();

  await rm(filePath);
  await page.reload();
  await context.unrouteAll();
  await sendNow(page);

  const { mail } = await waitForDelivery(mailServer, mailbox);
  expect(mail.attachments[0].content.equals(content)).toBe(true);
});

test('a send whose answer is lost has one delivery and one Sent copy', async ({
  page,
  browserErrors,
  linkMailbox,
  mailServer,
}) => {
  browserErrors.allow(/ERR_FAILED.*\/send/);
  const mailbox = await linkMailbox();
  await page.route('**/send', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('inbox');
  await writeMessage(page);
  await sendNow(page);
  await openFolder(page, 'Outbox');

  await expect(page.getByTestId('outbox-card').getByText('Sent', { exact: true })).toBeVisible();
  await waitForDelivery(mailServer, mailbox);
  await expect.poll(() => mailbox.list('Sent')).toHaveLength(1);
});

test('Undo reopens the message, and only the corrected one is sent', async ({
  page,
  linkMailbox,
  mailServer,
}) => {
  const mailbox = await linkMailbox();
  await page.goto('inbox');
  await writeMessage(page, { text: 'See you on Monday.' });
  await pressSend(page);
  await pressButton(page, 'Undo');
  await expect(getComposeField(page, 'Message')).toHaveValue('See you on Monday.');
  await getComposeField(page, 'Message').fill('See you on Tuesday.');
  await sendNow(page);

  const { mail } = await waitForDelivery(mailServer, mailbox);
  expect(mail.text.trim()).toBe('See you on Tuesday.');
});

test("a closed draft is in the account's Drafts folder until it is discarded", async ({
  page,
  linkMailbox,
}) => {
  const mailbox = await linkMailbox();
  await page.goto('inbox');
  await writeMessage(page, { subject: 'Ideas' });
  await pressButton(page, 'Close');
  await expect.poll(() => mailbox.list('Drafts')).toMatchObject([{ subject: 'Ideas' }]);

  await openFolder(page, 'Drafts');
  await getMessageRow(page, 'Ideas').click();
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await expect.poll(() => mailbox.list('Drafts')).toEqual([]);
});

test("another client's draft can be edited, and sending removes it", async ({
  page,
  user,
  linkMailbox,
  mailServer,
}) => {
  const mailbox = await linkMailbox();
  const attachments = [{ filename: 'Plan.pdf', content: 'plan' }];
  await mailbox.append(
    'Drafts',
    { from: mailbox.address, to: 'ada@a.example', subject: 'Ideas', text: 'One', attachments },
    { flags: ['\\Draft'] },
  );
  await user.post('/sync');
  await page.goto('inbox');
  await openFolder(page, 'Drafts');
  await getMessageRow(page, 'Ideas').click();
  await expect(getComposeField(page, 'Message')).toHaveValue('One');
  await getComposeField(page, 'Message').fill('One and two');
  await sendNow(page);

  const { mail } = await waitForDelivery(mailServer, mailbox);
  expect(mail).toMatchObject({
    text: expect.stringContaining('One and two'),
    attachments: [{ filename: 'Plan.pdf' }],
  });
  await expect.poll(() => mailbox.list('Drafts')).toEqual([]);
});

test('the server holds a scheduled message until it is taken back', async ({
  page,
  user,
  linkMailbox,
}) => {
  const listScheduledSends = async () => (await user.get('/scheduled-sends')).body.sends;
  await linkMailbox();
  await page.goto('inbox');
  await writeMessage(page, { text: 'Good morning.' });
  await pressButton(page, 'Send later');
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await skipUndoDelay(page);
  await expect.poll(listScheduledSends).toMatchObject([{ state: 'scheduled' }]);

  await openFolder(page, 'Outbox');
  await expect(page.getByTestId('outbox-card').getByText('Scheduled')).toBeVisible();
  await pressButton(page, 'Edit');
  await expect(getComposeField(page, 'Message')).toHaveValue('Good morning.');
  expect(await listScheduledSends()).toEqual([]);
});
