import { randomUUID } from 'node:crypto';
import { findFreePort } from '../../dev/support/ports';
import { expect, test } from './support/fixtures';

async function submitEmail(page, email: string) {
  await page.goto('');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
}

test.describe('Welcome', () => {
  test.use({ isSignedIn: false });

  async function requestSignInMail(page, server) {
    const email = `ada+${randomUUID()}@mail.example`;
    await submitEmail(page, email);
    const findMail = () => server.mailCatcher.mails.find((mail) => mail.to === email);
    await expect.poll(findMail).toBeDefined();
    return findMail();
  }

  test('the mailed code starts a session that survives a reload', async ({ page, server }) => {
    const mail = await requestSignInMail(page, server);
    await page.getByLabel('Six-digit code').fill(mail.code);
    await expect(page.getByRole('heading', { name: 'Add Account' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Add Account' })).toBeVisible();
  });

  test('the mailed link signs in and leaves no code in the address', async ({
    page,
    context,
    server,
  }) => {
    const mail = await requestSignInMail(page, server);
    const linkPage = await context.newPage();
    await linkPage.goto(mail.link);
    await expect(linkPage.getByText(`Signed in as ${mail.to}`)).toBeVisible();
    await expect(linkPage).toHaveURL('inbox');
  });

  test('a silent server shows a spinner, then "Server unreachable"', async ({ page }) => {
    await page.clock.install();
    await page.route('**/auth/email-link', () => {});
    await submitEmail(page, 'ada@mail.example');
    await expect(page.getByLabel('Loading')).toBeVisible();
    await page.clock.fastForward(15_000);
    await expect(page.getByText('Server unreachable')).toBeVisible();
  });
});

test('a 401 returns to Welcome', async ({ page, user, browserErrors }) => {
  browserErrors.allow(/401/);
  await user.post('/auth/signout', {});
  await page.goto('settings');
  await expect(page.getByRole('button', { name: 'Email me a sign-in link' })).toBeVisible();
  await expect(page.getByText("You've been signed out")).toBeVisible();
});

test.describe('Add Account', () => {
  async function submitAccount(page, input) {
    await page.goto('');
    await page.getByLabel('Email address').fill(input.address);
    await page.getByLabel('Password or app password').fill(input.password);
    await page.getByRole('switch', { name: 'Use TLS' }).setChecked(input.tls);
    await page.getByLabel('IMAP host').fill(input.imapHost);
    await page.getByLabel('IMAP port').fill(String(input.imapPort));
    await page.getByLabel('SMTP host').fill(input.smtpHost);
    await page.getByLabel('SMTP port').fill(String(input.smtpPort));
    await page.getByRole('button', { name: 'Connect' }).click();
  }

  test.beforeEach(({ browserErrors }) => browserErrors.allow(/422/));

  test('a wrong password can be corrected without retyping the rest', async ({
    page,
    mailServer,
  }) => {
    const mailbox = await mailServer.createMailbox();
    await mailbox.append('INBOX', { subject: 'First message', text: 'Hello' });
    await submitAccount(page, { ...mailbox.accountInput, password: 'wrong' });
    await expect(page.getByText("Couldn't sign in")).toBeInViewport();

    await page.getByLabel('Password or app password').fill(mailbox.accountInput.password);
    await page.getByRole('button', { name: 'Connect' }).click();
    await expect(page.getByText('First message')).toBeVisible();
  });

  test('a closed SMTP port is reported as the outgoing server', async ({ page, mailServer }) => {
    const mailbox = await mailServer.createMailbox();
    await submitAccount(page, { ...mailbox.accountInput, smtpPort: await findFreePort() });
    await expect(page.getByRole('alert')).toContainText(/Server unreachable.*outgoing server/);
  });
});
