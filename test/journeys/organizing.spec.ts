import { expect, test } from './support/fixtures';
import { getMessageRow, getMessageRowTexts } from './support/steps';

async function pressButtons(page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test("a conversation is one row, and shows the user's own reply", async ({
  page,
  user,
  linkMailbox,
}) => {
  const reply = { subject: 'Re: Quote', references: '<first@print.example>' };
  const mailbox = await linkMailbox({
    messages: [
      { subject: 'Quote', messageId: '<first@print.example>', date: new Date('2026-01-01') },
      { ...reply, date: new Date('2026-01-03') },
    ],
  });
  await mailbox.append(
    'Sent',
    { ...reply, text: 'We accept.' },
    { date: new Date('2026-01-02'), flags: ['\\Seen'] },
  );
  await user.post('/sync');
  await page.goto('inbox');
  await getMessageRow(page, 'Quote').getByLabel('3 messages').click();
  await expect(page.getByRole('button', { name: 'We accept.', expanded: false })).toBeVisible();
});

test('a selection moved to a new folder while offline arrives after a reload', async ({
  page,
  server,
  linkMailbox,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const mailbox = await linkMailbox({
    messages: [{ subject: 'Gas bill' }, { subject: 'Water bill' }, { subject: 'Lunch' }],
  });
  await page.goto('inbox');
  await getMessageRow(page, 'Gas bill').hover();
  await page.route(
    (url) => !url.href.startsWith(`${server.url}/app/`),
    (route) => route.abort('internetdisconnected'),
  );
  await page.mouse.down();
  await expect(getMessageRow(page, 'Gas bill')).toHaveAttribute('aria-pressed', 'true');
  await page.mouse.up();
  await getMessageRow(page, 'Water bill').click();
  await pressButtons(page, 'More actions', 'Move to', 'New folder');
  await page.getByRole('textbox', { name: 'New folder' }).fill('Bills');
  await pressButtons(page, 'Create');

  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('message-row')).toHaveText([/Lunch/]);
  await page.unrouteAll();
  await expect.poll(() => mailbox.list('INBOX')).toHaveLength(1);
  expect(await mailbox.list('Bills')).toHaveLength(2);
});

test('a body is prefetched without marking it read, and opens offline', async ({
  page,
  context,
  linkMailbox,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const mailbox = await linkMailbox({
    messages: [{ subject: 'Directions', html: '<p>Turn left</p>' }],
  });
  const bodyLoaded = page.waitForEvent('requestfinished', (request) =>
    /messages\/[\w-]{36}$/.test(request.url()),
  );
  await page.goto('inbox');
  await bodyLoaded;
  await context.setOffline(true);
  await getMessageRow(page, 'Directions').click();
  await expect(
    page.getByTitle('Email content').contentFrame().getByText('Turn left'),
  ).toBeVisible();
  expect((await mailbox.list('INBOX'))[0].flags).not.toContain('\\Seen');
});

test('snoozed mail leaves the inbox for Snoozed', async ({ page, linkMailbox }) => {
  await linkMailbox({ messages: [{ subject: 'Renewal' }] });
  await page.goto('inbox');
  await getMessageRow(page, 'Renewal').click();
  await pressButtons(page, 'More actions', 'Snooze', /^Tomorrow/);
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await pressButtons(page, 'Inbox, switch folder');
  await page.getByRole('radio', { name: 'Snoozed' }).click();
  await expect(getMessageRow(page, 'Renewal')).toContainText('Tomorrow');
});

test("another client's changes appear after a refresh", async ({ page, linkMailbox }) => {
  const mailbox = await linkMailbox({
    messages: [{ subject: 'Moved away' }, { subject: 'Seen elsewhere' }],
  });
  await page.goto('inbox');
  await expect(page.getByText('2 unread')).toBeVisible();
  const [moved, seen] = await mailbox.list('INBOX');
  await mailbox.move('INBOX', moved.uid, 'Archive');
  await mailbox.addFlags('INBOX', seen.uid, ['\\Seen']);
  await pressButtons(page, 'Refresh');
  await expect(page.getByText('All read')).toBeVisible();
  await expect(page.getByTestId('message-row')).toHaveText([/Seen elsewhere/]);
});

test.describe('in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a search finds subject and body matches from the chosen local day on', async ({
    page,
    linkMailbox,
  }) => {
    await linkMailbox({
      messages: [
        { subject: 'Kiln too early', date: new Date('2026-03-08T14:30Z') },
        { subject: 'Kiln delivery', date: new Date('2026-03-08T15:30Z') },
        {
          subject: 'Studio news',
          text: `${'Filler. '.repeat(80)} The kiln arrived.`,
          date: new Date('2026-03-10'),
        },
        { subject: 'Unrelated', date: new Date('2026-03-11') },
      ],
    });
    await page.goto('inbox');
    await pressButtons(page, 'Search');
    await page.getByRole('searchbox').fill('kiln');
    await page.getByRole('checkbox', { name: 'Date' }).click();
    await page.getByLabel('From date').fill('2026-03-09');
    await pressButtons(page, 'Apply');
    await expect
      .poll(() => getMessageRowTexts(page))
      .toEqual([expect.stringContaining('Studio news'), expect.stringContaining('Kiln delivery')]);
  });
});
