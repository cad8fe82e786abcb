import { ApiError, createTodoLink } from '@letterdone/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createMemoryServer, renderApp, restartApp, setAirplaneMode } from '../support/app';

let server;

beforeEach(() => {
  server = createMemoryServer();
  server.addAccount();
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openTodosTab() {
  fireEvent.press(await screen.findByLabelText('To-Dos'));
}

async function makeTodoFromMessage() {
  fireEvent.press(await screen.findByTestId('message-row'));
  await pressButton('Make to-do');
}

async function openMakeTodoSheet() {
  const row = await screen.findByTestId('message-row');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'makeTodo' } });
}

function waitForServerTodos(expectedTodos) {
  return waitFor(() => expect(server.listTodos()).toMatchObject(expectedTodos));
}

describe('the To-Dos tab', () => {
  test('says "No to-dos yet"', async () => {
    await renderApp(server);
    await openTodosTab();
    expect(await screen.findByText('No to-dos yet')).toBeOnTheScreen();
  });

  test('does not claim to be empty before its first sync', async () => {
    server.isReachable = false;
    await renderApp(server);
    await openTodosTab();
    expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
    expect(screen.queryByText('No to-dos yet')).toBeNull();
  });

  test('completes a to-do with its checkbox', async () => {
    server.addTodo({ title: 'Buy stamps' });
    await renderApp(server);
    await openTodosTab();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy stamps' }));
    await waitForServerTodos([{ done: true, doneAt: expect.any(String) }]);
  });

  test('opens an archived mail from its link', async () => {
    const message = server.addMessage({ folder: 'archive', text: 'Please sign the form.' });
    server.addTodo({ link: createTodoLink(message) });
    await renderApp(server);
    await openTodosTab();
    fireEvent.press(await screen.findByRole('link', { name: /^Open email/ }));
    expect(await screen.findByText('Please sign the form.')).toBeOnTheScreen();
  });

  test('says when the linked mail is gone', async () => {
    server.addTodo({ link: { ...createTodoLink(server.addMessage()), available: false } });
    await renderApp(server);
    await openTodosTab();
    expect(await screen.findByText('Email no longer available')).toBeOnTheScreen();
  });
});

describe('Make to-do', () => {
  let message;

  beforeEach(() => {
    message = server.addMessage({ subject: 'Lease renewal', fromName: 'Dana' });
  });

  test('links a to-do with the subject as title', async () => {
    await renderApp(server);
    await makeTodoFromMessage();
    await waitForServerTodos([
      { title: 'Lease renewal', source: 'fromEmail', link: { messageId: message.id } },
    ]);
  });

  test('names the sender when the subject is empty', async () => {
    server.updateMessage(message.id, { subject: '' });
    await renderApp(server);
    await makeTodoFromMessage();
    await waitForServerTodos([{ title: 'Email from Dana' }]);
  });

  test('can be undone', async () => {
    await renderApp(server);
    await makeTodoFromMessage();
    await waitForServerTodos([{ title: 'Lease renewal' }]);
    await pressButton('Undo');
    await waitForServerTodos([]);
  });

  test('survives an offline restart and syncs on reconnect', async () => {
    await renderApp(server);
    await openMakeTodoSheet();
    await setAirplaneMode(true);
    await pressButton('Add to-do');
    await restartApp(server);
    expect(server.listTodos()).toEqual([]);
    await setAirplaneMode(false);
    await waitForServerTodos([{ title: 'Lease renewal' }]);
  });

  test("marks the mail's row", async () => {
    await renderApp(server);
    await openMakeTodoSheet();
    await pressButton('Add to-do');
    expect(await within(screen.getByTestId('message-row')).findByText('To-do')).toBeOnTheScreen();
  });

  test('requires a title', async () => {
    await renderApp(server);
    await openMakeTodoSheet();
    fireEvent.changeText(await screen.findByLabelText('Title'), ' ');
    await pressButton('Add to-do');
    expect(await screen.findByText('Give the to-do a title.')).toBeOnTheScreen();
  });

  test('keeps and marks a to-do that the server refuses', async () => {
    server.failNextCall('saveTodo', new ApiError('limit_reached', 'Too many to-dos'));
    await renderApp(server);
    await openMakeTodoSheet();
    await pressButton('Add to-do');
    await openTodosTab();
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });
});
