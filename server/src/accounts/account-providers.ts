import type { ServerParts } from '../context';
import type { AccountProviders } from '../providers/account-providers';

export function createAccountProviders(_parts: ServerParts): AccountProviders {
  const rejectNotImplemented = () =>
    Promise.reject(new Error('AccountProviders is not implemented'));
  return {
    withProvider: rejectNotImplemented,
    createProvider: rejectNotImplemented,
    close: () => Promise.resolve(),
  };
}
