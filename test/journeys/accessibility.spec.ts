import { expect, test } from './support/ai-fixtures';
import { expectNoAxeViolations } from './support/axe';
import { writeMessage } from './support/compose-steps';
import {
  addTodo,
  getMessageRow,
  grantNotificationPermission,
  openTab,
  swipeRow,
} from './support/steps';

/** Waits for `readyText`, then checks the whole page. */
async function auditScreen(page, readyText: string) {
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  await expectNoAxeViolations(page, `the screen with "${readyText}"`);
}

function pressControl(page, name: string | RegExp, role = 'button') {
  return page.getByRole(role, { name }).last().click();
}

async function auditDialog(page, name: string | RegExp, role = 'button') {
  await pressControl(page, name, role);
  await auditOpenDialog(page, name);
}

/** Checks the sheet or dialog that `name` has opened, and closes it with Escape. */
async function auditOpenDialog(page, name: string | RegExp) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoAxeViolations(page, `the dialog of ${name}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('axe finds no serious violation', () => {
  test('in Add Account, Welcome and a failed consent', async ({ page }) => {
    await page.goto('');
    await pressControl(page, 'Connect');
    await auditScreen(page, 'Enter a full address');
    await openTab(page, 'Settings');
    await pressControl(page, 'Sign out');
    await pressControl(page, /^Sign out$/);
    await auditScreen(page, 'Email me a sign-in link');
    await page.getByLabel('Email address').fill('axe@mail.example');
    await pressControl(page, 'Email me a sign-in link');
    await auditScreen(page, 'Check your email');
    await page.goto('consent?state=unknown');
    await auditScreen(page, 'Start again');
  });

  test('in Settings and Credits & Plan', async ({ page, linkMailbox }) => {
    await linkMailbox();
    await grantNotificationPermission(page.context());
    await page.goto('settings');
    await auditScreen(page, 'Credits & Plan');
    for (const name of ['Translate into', 'App language', 'Sign out', 'Delete my account']) {
      await auditDialog(page, name);
    }
    await pressControl(page, /^Work/);
    await auditScreen(page, 'Last checked');
    for (const name of ['Update sign-in', 'Remove account']) await auditDialog(page, name);
    await pressControl(page, 'Back');
    await pressControl(page, 'Notifications');
    await auditScreen(page, 'Reminders');
    await pressControl(page, 'Back');
    await pressControl(page, 'AI chats');
    await auditScreen(page, 'No chats yet');
    await pressControl(page, 'Back');
    await pressControl(page, 'Credits & Plan');
    await auditScreen(page, 'Never expires');
    await auditDialog(page, 'Subscribe');
  });

  test('in Inbox and Search', async ({ page, linkMailbox }) => {
    await linkMailbox({ messages: [{ subject: 'Lease renewal' }] });
    await linkMailbox({ displayName: 'Home' });
    await page.goto('inbox');
    await auditScreen(page, 'Lease renewal');
    await auditDialog(page, 'switch folder');
    await auditDialog(page, 'Filter');
    await pressControl(page, 'Search');
    await page.getByRole('searchbox').fill('lease');
    await auditScreen(page, 'Lease renewal');
    for (const name of [/^Account/, /^From/, /^Date/]) await auditDialog(page, name, 'checkbox');
  });

  test('in Message, its AI tools and To-Dos', async ({ page, linkMailbox, grantCredits }) => {
    await grantCredits(50);
    const html = '<p>We need:</p><ul><li>Sign the form</li><li>Send the insurance</li></ul>';
    const attachments = [{ filename: 'form.txt', content: 'Form' }];
    await linkMailbox({
      messages: [{ subject: 'Lease renewal', text: undefined, html, attachments }],
    });
    await page.goto('inbox');
    await getMessageRow(page, 'Lease renewal').click();
    await auditScreen(page, 'form.txt');
    for (const name of ['More actions', 'Translate']) await auditDialog(page, name);
    for (const name of ['Move to', 'Snooze']) {
      await pressControl(page, 'More actions');
      await auditDialog(page, name);
    }
    await pressControl(page, 'Extract actions');
    await auditScreen(page, 'Add selected');
    await pressControl(page, 'Add selected');
    await pressControl(page, 'Ask AI');
    await pressControl(page, 'Are there any deadlines?');
    await pressControl(page, 'Send question');
    await auditScreen(page, 'used ');

    await page.goto('todos');
    await auditScreen(page, 'Sign the form');
    await pressControl(page, 'Sign the form');
    await auditScreen(page, 'Source email');
  });

  test('in Compose and Outbox', async ({ page, linkMailbox, grantCredits }) => {
    await grantCredits(50);
    await linkMailbox();
    await page.goto('inbox');
    await writeMessage(page);
    await auditScreen(page, 'Remind me if no reply');
    for (const name of ['ada@a.example', 'Improve writing', 'Discard draft', 'Send later']) {
      await auditDialog(page, name);
    }
    await pressControl(page, 'Send later');
    await pressControl(page, 'Tomorrow');
    await auditScreen(page, 'Inbox zero');
    await page.goto('outbox');
    await auditScreen(page, 'Signed form');
  });

  test('on a wide screen, with its keys and a selection', async ({ page, linkMailbox }) => {
    await linkMailbox({ messages: [{ subject: 'Lease renewal' }] });
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto('inbox');
    await getMessageRow(page, 'Lease renewal').click();
    await auditScreen(page, 'Ask AI');
    await page.keyboard.press('?');
    await auditOpenDialog(page, '?');
    await page.keyboard.press('x');
    await auditScreen(page, 'selected');
  });

  test('offline, with the to-do sheets', async ({
    page,
    context,
    user,
    linkMailbox,
    browserErrors,
  }) => {
    browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
    await linkMailbox({ messages: [{ subject: 'Lease renewal' }] });
    await addTodo(user, { title: 'Pay rent', dueAt: '2026-01-01' });
    await page.goto('todos');
    await expect(page.getByText('Pay rent')).toBeVisible();
    await openTab(page, 'Inbox');
    await swipeRow(page, 'Lease renewal', -150);
    await auditOpenDialog(page, 'a left swipe');

    await context.setOffline(true);
    await auditScreen(page, 'Offline');
    await openTab(page, 'To-Dos');
    await auditScreen(page, 'Pay rent');
    await auditDialog(page, 'Reschedule');
  });
});

test('Space toggles a switch', async ({ page }) => {
  await page.goto('');
  const tlsSwitch = page.getByRole('switch', { name: 'Use TLS' });
  await tlsSwitch.press('Space');
  await expect(tlsSwitch).not.toBeChecked();
});

test('the focus enters a sheet and returns to its control', async ({ page }) => {
  await page.goto('settings');
  const languageRow = page.getByRole('button', { name: 'App language' });
  await languageRow.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');
  await expect(languageRow).toBeFocused();
});
