import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the last match, because a dialog's button follows the screen's button of that name. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function openTab(label: string) {
  const tab = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(tab));
}

/** Returns a function that delivers a URL to the running app, as the operating system does. */
export function mockIncomingUrls() {
  const urlListeners = new Set();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  return (url: string) => act(async () => urlListeners.forEach((listener) => listener({ url })));
}
