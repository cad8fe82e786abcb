import { afterAll, beforeAll, describe } from 'vitest';
import { isDovecotAvailable, startDovecot, startImapkit } from '../support/mail-servers';
import { describeProviderContract } from './contract';
import { createImapFixture } from './imap-fixture';

const PROVIDER_PROFILES = [
  'yahoo',
  'icloud',
  'zoho',
  'yandex',
  'coremail',
  'exmail',
  'proton',
  'gmail',
];

const LIMITATIONS_BY_PROFILE = {
  coremail: { lacksTextSearch: true },
  exmail: { lacksTextSearch: true, discardsSentCopies: true },
};

function describeContractOn(startServer, limitations = {}) {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  describeProviderContract(async () => ({
    ...createImapFixture(await server.createMailbox()),
    ...limitations,
  }));
}

describe('imapkit', () => {
  describeContractOn(() => startImapkit());
});

describe.each(PROVIDER_PROFILES)('imapkit with the %s profile', (profile) => {
  describeContractOn(() => startImapkit({ profile }), LIMITATIONS_BY_PROFILE[profile]);
});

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
