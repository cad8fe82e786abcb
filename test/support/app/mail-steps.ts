import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from './render-app';

export function addConversation(server) {
  const threadId = randomUUID();
  return [
    { snippet: 'Question', text: 'The whole question' },
    { snippet: 'My answer', folder: 'sent' },
    { snippet: 'Thanks' },
  ].map((fields) => server.addMessage({ threadId, ...fields }));
}

export async function renderInbox(server, fields = {}) {
  const message = server.addMessage(fields);
  await renderApp(server);
  await screen.findByTestId('message-row');
  return message;
}

export async function pressTexts(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

export async function pressLabels(...labels) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
}

export function waitForServerMessage(server, { id }, expectedFields) {
  return waitFor(() => expect(server.getMessage(id)).toMatchObject(expectedFields));
}
