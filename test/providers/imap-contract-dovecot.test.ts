import { describe } from 'vitest';
import { isDovecotAvailable, startDovecot } from '../support/mail-servers';
import { describeContractOn } from './imap-fixture';

describe.runIf(isDovecotAvailable())('Dovecot', () => {
  describe('with its default extensions', () => {
    describeContractOn(() => startDovecot());
  });

  describe('with an INBOX. prefix, no Archive folder and few extensions', () => {
    describeContractOn(() =>
      startDovecot({
        hasInboxPrefix: true,
        omittedFolders: ['Archive'],
        hiddenExtensions: ['MOVE', 'UIDPLUS', 'CONDSTORE', 'QRESYNC', 'ESEARCH', 'SPECIAL-USE'],
      }),
    );
  });
});
