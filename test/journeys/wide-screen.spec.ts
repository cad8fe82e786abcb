import { expect, test } from './support/fixtures';
import { getMessageRow } from './support/steps';

test.use({ viewport: { width: 1280, height: 800 } });

const MESSAGES = ['Third', 'Second', 'First'].map((subject, index) => ({
  subject,
  date: new Date(2026, 0, index + 1),
}));

function getSubjectHeading(page, subject: string) {
  return page.getByRole('heading', { name: subject, exact: true });
}

test('keys open and archive mail beside the list, and undo it', async ({ page, linkMailbox }) => {
  await linkMailbox({ messages: MESSAGES });
  await page.goto('inbox');
  await expect(getMessageRow(page, 'First')).toBeVisible();
  for (const key of ['j', 'j', 'j', 'k', 'Enter']) await page.keyboard.press(key);
  await expect(getSubjectHeading(page, 'Second')).toBeVisible();

  await page.keyboard.press('e');
  await expect(getMessageRow(page, 'Second')).toBeHidden();
  await page.keyboard.press('z');
  await expect(getMessageRow(page, 'Second')).toBeVisible();
  await expect(getSubjectHeading(page, 'Third')).toBeVisible();
});

test('a search and its open result survive a reload, and a narrower window', async ({
  page,
  linkMailbox,
}) => {
  await linkMailbox({ messages: MESSAGES });
  await page.goto('inbox?folder=archive');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await page.keyboard.press('/');
  // The word contains the keys of Archive and Compose.
  await page.getByRole('searchbox').pressSequentially('second');
  await getMessageRow(page, 'Second').click();
  await expect(page).toHaveURL(
    (url) => url.searchParams.get('q') === 'second' && url.searchParams.has('message'),
  );

  await page.reload();
  await expect(getSubjectHeading(page, 'Second')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page).toHaveURL(/messages/);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('second');
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Archive, switch folder' })).toBeVisible();
});
