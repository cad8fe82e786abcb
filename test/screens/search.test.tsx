import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryServer, setAirplaneMode } from '../support/app';
import { pressLabels, renderInbox } from '../support/app/mail-steps';

let server;

beforeEach(() => {
  server = createMemoryServer();
});

describe('Search', () => {
  async function searchFor(text) {
    await pressLabels('Search');
    fireEvent.changeText(screen.getByLabelText('Search mail'), text);
    fireEvent(screen.getByLabelText('Search mail'), 'submitEditing');
  }

  test("shows the index's matches before the providers answer", async () => {
    server.addMessage({ subject: 'Old invoice', folder: 'archive' });
    await renderInbox(server);
    const { searchMessages } = server.handlers;
    server.handlers.searchMessages = (request) =>
      request.query.scope === 'index' ? searchMessages(request) : new Promise(() => {});
    await searchFor('invoice');
    expect(await screen.findByText('Old invoice')).toBeOnTheScreen();
  });

  test.each([
    ['failedAccounts', "Couldn't search Work"],
    ['truncatedAccounts', 'Some results from Work are missing'],
  ])('names the %s', async (field, expectedText) => {
    server.searchProblems[field].push((await renderInbox(server)).accountId);
    await searchFor('lease');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offline finds cached headers and says so', async () => {
    await renderInbox(server, { subject: 'Café order' });
    await setAirplaneMode(true);
    await searchFor('cafe');
    expect(
      await screen.findByText('Searching only the mail saved on this device.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Café order')).toBeOnTheScreen();
  });
});
