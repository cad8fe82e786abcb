import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readFlagRules } from '../../server/src/flags/flag-rules';
import { computeFlags } from '../../server/src/flags/flags';
import { createSecrets } from '../../server/src/runtime/secrets';
import { parseSettings } from '../../server/src/runtime/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/letterdone',
  SECRET_KEY: randomBytes(32).toString('base64'),
  PUBLIC_URL: 'https://mail.example/',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'sign-in@mail.example',
};
const MODEL_VARIABLES = { AI_BASE_URL: 'http://127.0.0.1:8080/v1', AI_MODEL: 'local' };

describe('parseSettings', () => {
  test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
      `${name}: is required`,
    );
  });

  test.each([
    ['SECRET_KEY', randomBytes(16).toString('base64')],
    ['PUBLIC_URL', 'mail.example'],
    ['ROLE', 'both'],
    ['BILLING_WEBHOOK_SECRET', 'secret'],
    ['AI_MODEL', 'without-a-base-url'],
  ])('names %s when it is invalid', (name, value) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });

  test('defaults to loopback, no trusted proxy and no private mail host', () => {
    expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
      HOST: '127.0.0.1',
      TRUSTED_PROXIES: [],
      MAIL_HOST_ALLOWLIST: [],
    });
  });
});

describe('createSecrets', () => {
  const secrets = createSecrets(randomBytes(32));

  test('decrypts what it encrypted', () => {
    fc.assert(
      fc.property(fc.uint8Array(), fc.string(), (bytes, rowId) => {
        expect(secrets.decrypt(secrets.encrypt(Buffer.from(bytes), rowId), rowId)).toEqual(
          Buffer.from(bytes),
        );
      }),
      { seed: 1 },
    );
  });

  test('refuses the ciphertext of another row', () => {
    expect(() => secrets.decrypt(secrets.encrypt('password', 'row 1'), 'row 2')).toThrow(
      'authenticate',
    );
  });
});

describe('flags', () => {
  function writeFlagsFile(content) {
    const directory = mkdtempSync(path.join(tmpdir(), 'letterdone-flags-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    writeFileSync(path.join(directory, 'flags.json'), content);
    return path.join(directory, 'flags.json');
  }

  const getFlags = (flagRules, region) =>
    computeFlags(
      { settings: parseSettings({ ...REQUIRED_VARIABLES, ...MODEL_VARIABLES }), flagRules },
      region,
    );

  test('a feature whose part is not configured is off', () => {
    expect(
      computeFlags({ settings: parseSettings(REQUIRED_VARIABLES), flagRules: [] }, 'US'),
    ).toMatchObject({
      ai: false,
      subscription: false,
      providers: { google: false, microsoft: false, imap: true },
    });
  });

  test('a rule with regions applies only there', () => {
    const rules = [{ regions: ['IT'], disable: ['ai'] }];
    expect([getFlags(rules, 'IT').ai, getFlags(rules, 'FR').ai]).toEqual([false, true]);
  });

  test('a rule with account kinds applies only to those', () => {
    expect(getFlags([{ accountKinds: ['microsoft'], disable: ['ai'] }], 'US')).toMatchObject({
      ai: true,
      accountFeatures: { microsoft: { ai: false }, imap: { ai: true } },
    });
  });

  test('labels exist only on Google', () => {
    expect(getFlags([], 'US').accountFeatures).toMatchObject({
      google: { labels: true },
      microsoft: { labels: false },
      imap: { labels: false },
    });
  });

  test('FLAGS_FILE is read as Notepad saves it', () => {
    const filePath = writeFlagsFile(
      '\uFEFF{\r\n"rules": [{ "regions": ["it"], "disable": ["ai"] }]\r\n}\r\n',
    );
    expect(readFlagRules(filePath)).toEqual([{ regions: ['IT'], disable: ['ai'] }]);
  });

  test('a misspelled key in FLAGS_FILE is named', () => {
    expect(() =>
      readFlagRules(writeFlagsFile('{ "rules": [{ "region": ["IT"], "disable": ["ai"] }] }')),
    ).toThrow('"region"');
  });
});
