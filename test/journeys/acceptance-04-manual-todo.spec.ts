import { expect, test } from './support/fixtures';

test('Acceptance 4, Manual to-do lifecycle: create, edit and complete use no credit', async ({
  page,
  user,
}) => {
  expect((await user.get('/wallet')).body).toMatchObject({ allowanceTotal: 0, prepaidBalance: 0 });
  await page.goto('todos');

  await page.getByRole('button', { name: 'New to-do' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy stamps');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Buy stamps' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy envelopes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Size C5');
  await page.getByLabel('Due date').fill('2099-03-01');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('checkbox', { name: 'Buy envelopes' }).click();
  await expect
    .poll(async () => (await user.get('/todos')).body.todos)
    .toMatchObject([
      {
        title: 'Buy envelopes',
        notes: 'Size C5',
        dueAt: '2099-03-01',
        priority: 'high',
        source: 'manual',
        done: true,
      },
    ]);
  expect((await user.get('/usage')).body.entries).toEqual([]);
});
