import { describe } from 'vitest';
import { startImapkit } from '../support/mail-servers';
import { describeContractOn } from './imap-fixture';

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

describe('imapkit', () => {
  describeContractOn(() => startImapkit());
});

describe.each(PROVIDER_PROFILES)('imapkit with the %s profile', (profile) => {
  describeContractOn(() => startImapkit({ profile }), LIMITATIONS_BY_PROFILE[profile]);
});
