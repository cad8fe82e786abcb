import { ApiError, createTodoLink } from '@letterdone/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  createMemoryServer,
  notificationCentre,
  pickDateTime,
  pressNotification,
  renderApp,
  restartApp,
  setAirplaneMode,
} from '../support/app';

const FUTURE_DATE = '2099-03-01';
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

  test('says "All done" once the last to-do is completed', async () => {
    server.addTodo({ title: 'Buy stamps' });
    await renderApp(server);
    await openTodosTab();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy stamps' }));
    expect(await screen.findByText('All done')).toBeOnTheScreen();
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

  test('does not report being offline as a missing mail', async () => {
    server.addTodo({ link: createTodoLink(server.addMessage()) });
    await renderApp(server);
    await screen.findByText('To-do');
    await setAirplaneMode(true);
    await restartApp(server);
    await openTodosTab();
    expect(await screen.findByRole('link', { name: /^Open email/ })).toBeOnTheScreen();
  });

  test('offers Reply after completing a linked to-do', async () => {
    server.addTodo({ title: 'Sign', link: createTodoLink(server.addMessage()) });
    await renderApp(server);
    await openTodosTab();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Sign' }));
    expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen();
  });

  test('offers a follow-up only for a due to-do without an answer', async () => {
    const link = createTodoLink(server.addMessage({ folder: 'sent' }));
    const reply = {
      messageId: link.messageId,
      kind: 'person',
      from: '',
      fromName: 'Dana',
      receivedAt: link.date,
      unread: true,
    };
    server.addTodo({ waiting: true, dueAt: '2020-01-01', link });
    server.addTodo({ waiting: true, dueAt: '2020-01-01', link: { ...link, reply } });
    server.addTodo({ waiting: true, dueAt: FUTURE_DATE, link });
    await renderApp(server);
    await openTodosTab();
    expect(await screen.findAllByRole('button', { name: 'Follow up' })).toHaveLength(1);
  });

  test('reschedules an overdue to-do with one choice', async () => {
    server.addTodo({ dueAt: '2020-01-01' });
    await renderApp(server);
    await openTodosTab();
    await pressButton('Reschedule');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Next week' }));
    expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  });

  test('searches titles, notes and source mail, whatever the accents', async () => {
    server.addTodo({ title: 'Book the café' });
    server.addTodo({ notes: 'At the CAFE', done: true });
    server.addTodo({ link: createTodoLink(server.addMessage({ fromName: 'Café Nord' })) });
    server.addTodo({ title: 'Unrelated' });
    await renderApp(server);
    await openTodosTab();
    await pressButton('Search to-dos');
    fireEvent.changeText(screen.getByPlaceholderText('Search to-dos'), 'cafe');
    await waitFor(() => expect(screen.queryByText('Unrelated')).toBeNull());
    expect(screen.getAllByTestId('todo-row')).toHaveLength(3);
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

  test('archives the mail too, and one Undo reverts both', async () => {
    await renderApp(server);
    await openMakeTodoSheet();
    fireEvent.press(await screen.findByRole('switch', { name: 'Archive the email' }));
    await pressButton('Add to-do');
    await waitFor(() => expect(server.getMessage(message.id).folder).toBe('archive'));
    await pressButton('Undo');
    await waitFor(() => expect(server.getMessage(message.id).folder).toBe('inbox'));
    await waitForServerTodos([]);
  });

  test('shows the to-do that a mail already has', async () => {
    server.addTodo({ title: 'Sign the form', link: createTodoLink(message) });
    await renderApp(server);
    await openMakeTodoSheet();
    expect(await screen.findByText('Sign the form')).toBeOnTheScreen();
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

describe('To-Do Edit', () => {
  async function openEditor(buttonName) {
    await renderApp(server);
    await openTodosTab();
    await pressButton(buttonName);
  }

  test('saves a date and a time from the pickers', async () => {
    const dueTime = new Date(`${FUTURE_DATE}T17:30`);
    await openEditor('New to-do');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Pay rent');
    await pickDateTime('Due date', dueTime);
    await pickDateTime('Time', dueTime);
    await pressButton('Save');
    await waitForServerTodos([
      { title: 'Pay rent', source: 'manual', dueAt: dueTime.toISOString() },
    ]);
  });

  test('moves a date in words from the title to the due date', async () => {
    await openEditor('New to-do');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Pay rent 1 March 2099');
    await pressButton(/^Set due/);
    await pressButton('Save');
    await waitForServerTodos([{ title: 'Pay rent', dueAt: FUTURE_DATE }]);
  });

  test('asks before discarding typed text', async () => {
    await openEditor('New to-do');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Size C5');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('restores a deleted to-do with Undo', async () => {
    server.addTodo({ title: 'Buy stamps' });
    await openEditor('Buy stamps');
    await pressButton('Delete');
    await waitForServerTodos([]);
    await pressButton('Undo');
    await waitForServerTodos([{ title: 'Buy stamps' }]);
  });

  test('asks for notification permission with the first reminder', async () => {
    server.addTodo({ title: 'Buy stamps' });
    await openEditor('Buy stamps');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Next week' }));
    expect(notificationCentre.permissionRequestCount).toBe(0);
    await pressButton('Save');
    await waitFor(() => expect(notificationCentre.scheduled.size).toBe(1));
  });
});

describe('a reminder', () => {
  const listReminders = () => [...notificationCentre.scheduled.values()];
  let todo;

  beforeEach(async () => {
    notificationCentre.permission = 'granted';
    todo = server.addTodo({ title: 'Pay rent', dueAt: FUTURE_DATE });
    await renderApp(server);
    await waitFor(() => expect(listReminders()).toHaveLength(1));
  });

  async function editOnOtherDevice(changes) {
    server.addTodo({ ...todo, ...changes, updatedAt: new Date().toISOString() });
    await openTodosTab();
  }

  test('moves with an edit on another device', async () => {
    const dueAt = '2099-04-01T10:00:00Z';
    await editOnOtherDevice({ dueAt });
    await waitFor(() =>
      expect(listReminders()).toMatchObject([{ trigger: { date: Date.parse(dueAt) } }]),
    );
  });

  test('is cancelled when another device completes the to-do', async () => {
    await editOnOtherDevice({ done: true });
    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test('is cancelled when the session ends', async () => {
    server.revokeSessions();
    await openTodosTab();
    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test('opens its to-do', async () => {
    act(() => pressNotification(listReminders()[0]));
    expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
  });
});
