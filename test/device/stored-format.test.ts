import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { retryOutboxItem } from '../../services/compose/outbox';
import { useMailPreferences } from '../../store/mailPreferences';
import { outboxItems } from '../../store/outbox';
import sample from '../fixtures/stored-formats/device-v1.json';
import { createMemoryServer, renderApp } from '../support/app';
import { openTab } from '../support/app/interactions';

const { user } = sample.values['v1/session'];
const [account] = sample.values[`v1/cache/${user.id}/queries/["accounts"]`].data;

let server;

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(sample.values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  for (const [path, text] of Object.entries(sample.documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(text);
  }

  server = createMemoryServer();
  Object.assign(server.user, user);
  server.authenticateToken = () => server.user;
  server.addAccount(account);
});

test('starts offline on the stored session, mail, to-dos and preferences', async () => {
  server.isReachable = false;
  await renderApp(server, { session: null });
  expect(await screen.findByText('Cached mail')).toBeVisible();
  expect(screen.queryByText('Mail archived offline')).toBeNull();
  await openTab('To-Dos');
  expect(await screen.findByText('Synced to-do')).toBeVisible();
  expect(screen.getByText('Unsent to-do')).toBeVisible();
  expect(useMailPreferences.getState().usesShortcuts).toBe(false);
});

test('sends all of the stored unsent work', async () => {
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function uploadFile() {
    const metadata = { name: 'Form.pdf', size: this.size, contentType: 'application/pdf' };
    const upload = server.addUpload({ ...metadata, text: await this.text() });
    return { status: 201, body: JSON.stringify(upload) };
  });
  const getFirstBody = (callName) => server.getCalls(callName)[0]?.body;
  await renderApp(server, { session: null });
  // The sample's due time may lie ahead of this machine's clock.
  await act(async () => outboxItems.listRecords().forEach(({ id }) => retryOutboxItem(id)));
  await waitFor(() => {
    expect(getFirstBody('saveTodo')).toMatchObject({ title: 'Unsent to-do' });
    expect(getFirstBody('applyMessageAction')).toMatchObject({ action: 'archive' });
    expect([...server.drafts.values()]).toMatchObject([{ subject: 'Unsent draft' }]);
    expect(server.deliveries).toMatchObject([
      { subject: 'Queued mail', to: ['ada@a.example'], body: 'Here it is.' },
    ]);
  });
  expect(server.uploads.get(server.deliveries[0].attachmentIds[0]).text).toBe('%PDF');
});
