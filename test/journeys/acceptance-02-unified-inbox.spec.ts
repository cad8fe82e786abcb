import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getMessageRow, getMessageRowTexts } from './support/steps';

function getChipColour(page: Page, subject: string, accountName: string) {
  return getMessageRow(page, subject)
    .getByText(accountName, { exact: true })
    .evaluate((chip) => getComputedStyle(chip).color);
}

test('Acceptance 2, Unified inbox: two accounts are sorted by date, with distinct chips', async ({
  page,
  linkMailbox,
}) => {
  await linkMailbox({
    displayName: 'Work',
    messages: [
      { subject: 'Lease renewal', date: new Date('2026-03-04T09:00Z') },
      { subject: 'Stock count', date: new Date('2026-03-02T09:00Z') },
    ],
  });
  await linkMailbox({
    displayName: 'Home',
    messages: [
      { subject: 'Train tickets', date: new Date('2026-03-01T09:00Z') },
      { subject: 'Dental check-up', date: new Date('2026-03-03T09:00Z') },
    ],
  });

  await page.goto('inbox');

  await expect
    .poll(() => getMessageRowTexts(page))
    .toEqual([
      expect.stringMatching(/Lease renewal.*Work/),
      expect.stringMatching(/Dental check-up.*Home/),
      expect.stringMatching(/Stock count.*Work/),
      expect.stringMatching(/Train tickets.*Home/),
    ]);
  const workColour = await getChipColour(page, 'Lease renewal', 'Work');
  expect(await getChipColour(page, 'Stock count', 'Work')).toBe(workColour);
  expect(await getChipColour(page, 'Train tickets', 'Home')).not.toBe(workColour);
});
