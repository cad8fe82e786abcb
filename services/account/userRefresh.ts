import { shallow } from 'zustand/shallow';
import { useSessionStore } from '../../store/session';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { updateSessionUser } from './session';

const getSessionUser = () => useSessionStore.getState().session?.user;

/** Fetches the settings that the user changed on another device. */
export const userRefreshLoop = createBackgroundLoop(async ({ backend, signal }) => {
  const previousUser = getSessionUser();
  const user = await backend.getUser({ signal });
  // A local change during the request is newer than `user`.
  if (getSessionUser() === previousUser && !shallow(user, previousUser))
    await updateSessionUser(user);
});
