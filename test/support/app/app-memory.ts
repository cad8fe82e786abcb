/** Discards what the end of the app's process would, and leaves the device's storage. */
export async function clearAppMemory() {
  // Required here and not imported, so that a test file's own jest.mock() calls apply to them.
  const { clearQueries } = require('../../../services/api/queryPersistence');
  const { useConnectionStore } = require('../../../store/connection');
  const { retryUnsavedWrites } = require('../../../store/deviceStorage');
  const { useSessionStore } = require('../../../store/session');
  const { resetUserStores } = require('../../../store/userStores');

  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  resetUserStores();
  clearQueries();
  await retryUnsavedWrites();
}
