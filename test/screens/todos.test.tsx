import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryServer, renderApp } from '../support/app';

test('a user without to-dos sees "No to-dos yet"', async () => {
  const server = createMemoryServer();
  await renderApp(server);
  fireEvent.press(await screen.findByLabelText('To-Dos'));
  expect(await screen.findByText('No to-dos yet')).toBeOnTheScreen();
});
test('ticking a to-do completes it on the server', async () => {
  const server = createMemoryServer();
  server.addTodo({ title: 'Buy stamps' });
  await renderApp(server);
  fireEvent.press(await screen.findByLabelText('To-Dos'));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Buy stamps' }));
  await waitFor(() => expect(server.listTodos()).toMatchObject([{ done: true }]));
});
