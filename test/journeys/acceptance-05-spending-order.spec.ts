import { expect, test } from './support/ai-fixtures';

test('Acceptance 5, Spending order: the allowance is spent before prepaid credit', async ({
  page,
  server,
  user,
  grantCredits,
  openMessage,
}) => {
  await server.store.sendEvent(user.user.id, 'purchase');
  await grantCredits(10);
  let resumeAnswer;
  server.model.setScript({
    text: 'The lease renews on 1 March.',
    usage: { tokensIn: 3000, tokensOut: 500 },
    pauseUntil: new Promise((resolve) => (resumeAnswer = resolve)),
  });
  await openMessage('The lease for Unit 4 renews on 1 March. '.repeat(50));

  await page.getByRole('button', { name: /^Summarize, \d+ credits/ }).click();
  await expect(page.getByText('The lease renews', { exact: true })).toBeVisible();
  resumeAnswer();

  await expect(page.getByText('used 5 credits')).toBeVisible();
  expect((await user.get('/wallet')).body).toMatchObject({
    allowanceTotal: 2,
    allowanceUsed: 2,
    prepaidBalance: 7,
  });
  await page.goto('credits');
  await expect(page.getByText('2 from allowance, 3 from prepaid')).toBeVisible();
});
