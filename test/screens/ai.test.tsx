import { ApiError } from '@letterdone/core';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { UnreachableError } from '../../services/api/backend';
import { createMemoryServer, renderApp, restartApp, setAirplaneMode } from '../support/app';

const LONG_TEXT = 'a'.repeat(1501);
let server;

beforeEach(() => {
  server = createMemoryServer();
  server.addAccount();
  server.getWallet().prepaidBalance = 20;
});

async function pressLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

async function openMessage(text = LONG_TEXT) {
  server.addMessage({ text });
  await renderApp(server);
  await fireEventAsync.press(await screen.findByTestId('message-row'));
}

describe('the AI bar', () => {
  test('has no Summarize for 1,500 characters', async () => {
    await openMessage('a'.repeat(1500));
    await screen.findByLabelText('Translate, 3 credits estimated');
    expect(screen.queryByText('Summarize')).toBeNull();
  });

  test('shows the cost of a summary, and that its input was cut', async () => {
    server.model.truncated = true;
    await openMessage();
    await pressText('Summarize');
    expect(await screen.findByText('used 2 credits · summarized partial email')).toBeOnTheScreen();
  });

  test('shows a result again after an offline restart', async () => {
    await openMessage();
    await pressText('Summarize');
    await screen.findByText('used 2 credits');
    await setAirplaneMode(true);
    await restartApp(server);
    await fireEventAsync.press(await screen.findByTestId('message-row'));
    expect(await screen.findByText('The answer.')).toBeOnTheScreen();
  });

  test('repeats an unanswered call under the same id', async () => {
    server.failNextCall('summarizeMessage', new UnreachableError());
    await openMessage();
    await pressText('Summarize');
    await screen.findByText('Server unreachable');
    await waitFor(() => expect(screen.getByLabelText(/^Summarize/)).toBeEnabled());
    await pressText('Summarize');
    await screen.findByText('used 2 credits');
    const [firstCall, secondCall] = server.getCalls('summarizeMessage');
    expect(secondCall.body.id).toBe(firstCall.body.id);
  });

  test("offers the user's language first for a translation", async () => {
    server.user.aiLanguage = 'ja';
    await openMessage();
    await pressText('Translate');
    await fireEventAsync.press((await screen.findAllByText(/^(English|日本語)$/))[0]);
    expect(await screen.findByText('Translation · 日本語')).toBeOnTheScreen();
  });

  test('locks after a 402 and leads to Credits & Plan', async () => {
    await openMessage();
    await screen.findByLabelText('Summarize, 3 credits estimated');
    server.getWallet().prepaidBalance = 2;
    await pressText('Summarize');
    await pressLabel(/^Translate.*Locked/);
    await pressLabel('Credits & Plan');
    expect(await screen.findByText('Prepaid credit')).toBeOnTheScreen();
  });

  test('adds an extracted action with its edited title and its due date', async () => {
    server.model.items = [{ title: 'Sign', dueAt: '2099-03-01', quote: 'Sign by 1 March.' }];
    await openMessage();
    await pressText('Extract actions');
    fireEvent.changeText(await screen.findByDisplayValue('Sign'), 'Sign the lease');
    await pressText('Add selected');
    await waitFor(() =>
      expect(server.listTodos()).toMatchObject([
        { title: 'Sign the lease', dueAt: '2099-03-01', source: 'aiExtract' },
      ]),
    );
  });

  test('is removed by the switch in Settings', async () => {
    server.addMessage({ text: LONG_TEXT });
    await renderApp(server);
    await pressLabel('Settings');
    await pressLabel('AI features');
    await waitFor(() => expect(server.user.aiEnabled).toBe(false));
    await pressLabel('Inbox');
    await fireEventAsync.press(await screen.findByTestId('message-row'));
    await screen.findByText(LONG_TEXT);
    expect(screen.queryByText('Ask AI')).toBeNull();
  });
});

describe('Compose', () => {
  async function improveReply(text) {
    await openMessage();
    await pressLabel('Reply');
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await pressText('Improve writing');
    await pressText('Formal');
    await screen.findByDisplayValue('The answer.');
  }

  test("sends only the user's own text for improvement", async () => {
    server.listAccounts()[0].signature = 'Unit 4';
    await improveReply('ok tues');
    expect(server.getCalls('improveWriting')).toMatchObject([
      { body: { text: 'ok tues', tone: 'formal' } },
    ]);
  });

  test("restores the user's text with one tap", async () => {
    await improveReply('ok tues');
    await pressText('Restore my text');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('ok tues');
  });
});

describe('AI Chat', () => {
  async function askQuestion(question) {
    await openMessage();
    await pressText('Ask AI');
    fireEvent.changeText(await screen.findByLabelText('Ask a question'), question);
    await pressLabel('Send question');
  }

  test('returns a failed question to the field', async () => {
    server.failNextCall('askQuestion', new ApiError('model_failed', 'The model timed out'));
    await askQuestion('When is it due?');
    expect(await screen.findByDisplayValue('When is it due?')).toBeOnTheScreen();
  });

  test('asks before Back discards a question', async () => {
    server.failNextCall('askQuestion', new ApiError('model_failed', 'The model timed out'));
    await askQuestion('When is it due?');
    await screen.findByDisplayValue('When is it due?');
    await pressLabel('Back');
    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });

  test('resumes a stored thread', async () => {
    await askQuestion('When is it due?');
    await screen.findByText('used 2 credits');
    await restartApp(server);
    await pressLabel('Settings');
    await pressText('AI chats');
    await pressText('When is it due?');
    expect(await screen.findByText('The answer.')).toBeOnTheScreen();
  });

  test('deletes a thread', async () => {
    await askQuestion('When is it due?');
    await pressLabel('Delete chat');
    await pressText('Delete');
    await waitFor(() => expect(server.getCalls('deleteChatThread')).toHaveLength(1));
  });
});

describe('Credits & Plan', () => {
  async function openCredits(billing) {
    await renderApp(server, { services: { billing } });
    await pressLabel('Settings');
    await pressText('Credits & Plan');
    await screen.findByText('Prepaid credit');
  }

  test('has no store buttons without a Billing', async () => {
    await openCredits(undefined);
    expect(screen.queryByText(/Subscribe|Restore purchases/)).toBeNull();
  });

  test('follows a renewal', async () => {
    await openCredits(server.billing);
    act(() => server.applyPlanEvent('renewal'));
    expect(await screen.findByText('of 500 left')).toBeOnTheScreen();
  });

  test('shows the plan that Restore purchases delivers', async () => {
    async function restore() {
      server.applyPlanEvent('purchase');
      return true;
    }
    await openCredits({ ...server.billing, restore });
    await pressText('Restore purchases');
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test.each([
    ["Purchase cancelled. You weren't charged.", () => Promise.resolve('cancelled')],
    ["The purchase didn't go through", () => Promise.reject(new Error('Declined'))],
    ['Waiting for the store', () => Promise.resolve('purchased')],
  ])('says "%s" after a purchase that starts no plan', async (expectedText, purchase) => {
    await openCredits({ ...server.billing, purchase });
    await pressText('Subscribe');
    await pressText('Subscribe for $4.99');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
