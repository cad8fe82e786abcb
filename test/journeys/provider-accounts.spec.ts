import { randomUUID } from 'node:crypto';
import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { startMicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { buildMessage } from '../support/mail-servers';
import { expectNoAxeViolations } from './support/axe';
import { test as base, expect } from './support/fixtures';
import { getMessageRowTexts, openTab, submitImapForm } from './support/steps';

const test = base.extend({
  vendors: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const [google, microsoft] = await Promise.all([startGoogleServer(), startMicrosoftServer()]);
      await provide({ google, microsoft });
      await Promise.all([google.stop(), microsoft.stop()]);
    },
    { scope: 'worker' },
  ],
  serverOptions: [
    ({ vendors: { google, microsoft } }, provide) =>
      provide({
        environment: { ...google.settings, ...microsoft.settings },
        partOptions: { vendors: { google: google.endpoints, microsoft: microsoft.endpoints } },
      }),
    { scope: 'worker' },
  ],
});

function getPastDate(hourCount: number) {
  return new Date(Date.now() - hourCount * 3_600_000);
}

async function createVendorMailbox(vendor, domain: string, subject: string, date: Date) {
  const address = `${randomUUID().slice(0, 8)}@${domain}`;
  vendor.addMailbox(address);
  vendor.appendMessage(address, 'INBOX', await buildMessage({ subject, date }), { date });
  return address;
}

async function grantConsent(page, address: string) {
  await page.getByRole('radio', { name: address }).check();
  await page.getByRole('button', { name: 'Allow' }).click();
}

async function selectAccountKind(page, name: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Add account' }).click();
  await page.getByRole('button', { name }).click();
}

function expectInboxSubjects(page, subjects: string[]) {
  return expect
    .poll(() => getMessageRowTexts(page).catch(() => []))
    .toEqual(subjects.map((subject) => expect.stringContaining(subject)));
}

test.describe('from Welcome', () => {
  test.use({ isSignedIn: false });

  test('a provider sign-in, three kinds of account in one inbox, and recovery from a revoked token', async ({
    page,
    vendors: { google, microsoft },
    mailServer,
  }) => {
    const googleAddress = await createVendorMailbox(
      google,
      'home.example',
      'Via Google',
      getPastDate(2),
    );
    const microsoftAddress = await createVendorMailbox(
      microsoft,
      'work.example',
      'Via Microsoft',
      getPastDate(3),
    );
    const imapMailbox = await mailServer.createMailbox();
    await imapMailbox.append('INBOX', { subject: 'Via IMAP' }, { date: getPastDate(1) });

    await test.step('sign in with Google', async () => {
      await page.goto('');
      await page.getByRole('button', { name: 'Continue with Google' }).click();
      await grantConsent(page, googleAddress);
      await expect(page.getByText(`Signed in as ${googleAddress}`)).toBeVisible();
    });

    await test.step('link one account of each kind', async () => {
      await page.getByRole('button', { name: 'Google mail' }).click();
      await grantConsent(page, googleAddress);
      await expectInboxSubjects(page, ['Via Google']);
      await selectAccountKind(page, 'Microsoft mail');
      await grantConsent(page, microsoftAddress);
      await expectInboxSubjects(page, ['Via Google', 'Via Microsoft']);
      await selectAccountKind(page, 'IMAP');
      await submitImapForm(page, imapMailbox.accountInput);
      await expectInboxSubjects(page, ['Via IMAP', 'Via Google', 'Via Microsoft']);
    });

    await test.step('a revoked token hides the mail of its account', async () => {
      google.revokeTokens(googleAddress);
      await page.getByRole('button', { name: 'Refresh' }).click();
      await expect(page.getByText('Home needs you to sign in again')).toBeVisible();
      await expectInboxSubjects(page, ['Via IMAP', 'Via Microsoft']);
    });

    await test.step('a new consent restores it', async () => {
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await grantConsent(page, googleAddress);
      await expectInboxSubjects(page, ['Via IMAP', 'Via Google', 'Via Microsoft']);
      await expect(page.getByText('Home needs you to sign in again')).toBeHidden();
    });
  });
});

test('a denied consent returns to Add Account', async ({ page }) => {
  await page.goto('');
  await page.getByRole('button', { name: 'Microsoft mail' }).click();
  await page.getByRole('button', { name: 'Deny' }).click();
  await expect(page.getByText('Sign-in cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Microsoft mail' })).toBeVisible();
});

test('axe finds no serious violation in the choice of providers', async ({ page }) => {
  await page.goto('');
  await expect(page.getByRole('button', { name: 'Google mail' })).toBeVisible();
  await expectNoAxeViolations(page);
});
