import { expect, test } from './support/fixtures';
import { addTodo, getMessageRow, openTab } from './support/steps';

const UNDO_SEND_DURATION_MS = 5000;

async function saveTitle(page, buttonName: string, title: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
}

async function getSortedRowTexts(page) {
  return (await page.getByTestId('todo-row').getByRole('button').allTextContents()).sort();
}

test('two browsers edit offline and then agree', async ({
  page,
  secondPage,
  user,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  for (const title of ['Call Dana', 'Buy stamps']) await addTodo(user, { title });
  const devices = [page, secondPage];
  for (const device of devices) {
    await device.goto('todos');
    await expect(device.getByTestId('todo-row')).toHaveCount(2);
    await device.context().setOffline(true);
  }

  await saveTitle(page, 'Call Dana', 'Earlier edit');
  await saveTitle(secondPage, 'Call Dana', 'Later edit');
  await saveTitle(page, 'New to-do', 'Pay rent');
  await secondPage.getByRole('button', { name: 'Buy stamps' }).click();
  await secondPage.getByRole('button', { name: 'Delete' }).click();

  await secondPage.context().setOffline(false);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.get('/todos')).body.todos.map(({ title }) => title))
    .toEqual(['Later edit', 'Pay rent']);
  for (const device of devices) {
    // Returning to the tab syncs without waiting for the next interval.
    await openTab(device, 'Settings');
    await openTab(device, 'To-Dos');
    await expect.poll(() => getSortedRowTexts(device)).toEqual(['Later edit', 'Pay rent']);
  }
});

test('a to-do shows a new reply and opens it', async ({ page, linkMailbox }) => {
  const messageId = '<lease@harbour.example>';
  const mailbox = await linkMailbox({ messages: [{ subject: 'Lease renewal', messageId }] });
  await page.goto('inbox');
  await getMessageRow(page, 'Lease renewal').click();
  await page.getByRole('button', { name: 'Make to-do' }).click();
  await mailbox.append('INBOX', {
    subject: 'Re: Lease renewal',
    inReplyTo: messageId,
    text: 'The form is ready.',
  });

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'To-Dos');
  await expect(page.getByTestId('todo-row')).toContainText('New reply');
  await page.getByRole('link', { name: 'Open reply' }).click();
  await expect(page.getByRole('heading', { name: 'Lease renewal' })).toBeVisible();
  await expect(page.getByText('The form is ready.').last()).toBeVisible();
});

test('"Remind me if no reply" adds a waiting to-do that opens the sent mail', async ({
  page,
  linkMailbox,
}) => {
  await linkMailbox();
  await page.clock.install();
  await page.goto(
    `compose?mailto=${encodeURIComponent('mailto:dana@harbour.example?subject=Venue&body=Hello')}`,
  );
  await page.getByRole('switch', { name: 'Remind me if no reply' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await openTab(page, 'To-Dos');
  await page.clock.fastForward(UNDO_SEND_DURATION_MS);

  await expect(page.getByTestId('todo-row')).toContainText('Waiting for reply');
  await page.getByRole('link', { name: 'Open email from Me' }).click();
  await expect(page.getByRole('heading', { name: 'Venue' })).toBeVisible();
});

test('an open tab shows a reminder at the due time', async ({ page, user }) => {
  // Headless Chromium has no notification centre.
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class {
      static permission = 'granted';
      constructor() {
        window.shownNotifications.push(this);
      }
      close() {}
    };
  });
  await addTodo(user, {
    title: 'Pay rent',
    dueAt: new Date(Date.now() + 5 * 60_000).toISOString(),
  });
  await page.clock.install();
  await page.goto('todos');
  await expect(page.getByTestId('todo-row')).toBeVisible();

  await page.clock.fastForward('06:00');
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Pay rent');
});

test('retyping the due date keeps its time', async ({ page, user }) => {
  await addTodo(user, { title: 'Pay rent', dueAt: '2099-01-15T12:00:00Z' });
  await page.goto('todos');
  await page.getByRole('button', { name: 'Pay rent' }).click();
  await page.getByLabel('Time', { exact: true }).fill('17:00');
  await page.getByLabel('Due date', { exact: true }).pressSequentially('03052098');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('todo-row')).toContainText('Mar 5, 2098, 5:00');
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });

  test('a date without a time keeps its day', async ({ page, user }) => {
    await addTodo(user, { title: 'Pay rent', dueAt: '2099-03-01' });
    await page.goto('todos');
    await expect(page.getByTestId('todo-row')).toContainText('Mar 1, 2099');
    await page.getByRole('button', { name: 'Pay rent' }).click();
    await expect(page.getByLabel('Due date', { exact: true })).toHaveValue('2099-03-01');
  });
});
