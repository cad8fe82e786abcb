import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEFAULT_EXTENSIONS } from '../../dev/stand-ins/imap-server';
import { findFreePort } from '../../dev/support/ports';
import { createImapAdapter } from '../../server/src/providers/imap/imap-adapter';
import {
  createHostResolver,
  isAddressAllowed,
  parseAllowlist,
} from '../../server/src/providers/imap/mail-hosts';
import {
  listSecurityCandidates,
  testConnection,
} from '../../server/src/providers/imap/test-connection';
import { startImapkit } from '../support/mail-servers';
import { createCertificate } from '../support/mail-servers/certificate';
import { LOGIN_COMMANDS } from './imap-fixture';

const certificate = createCertificate();
const hostAllowlist = ['127.0.0.1'];
const adapter = createImapAdapter({ hostAllowlist, certificateAuthorities: [certificate.cert] });

const TLS_INPUT = { tls: true, imapHost: 'localhost', smtpHost: 'localhost' };
const TLS_SERVER_OPTIONS = {
  implicitTls: {
    imapkitOptions: { secureConnection: true, credentials: certificate },
    smtpOptions: { secure: true, ...certificate },
  },
  startTls: {
    imapkitOptions: { plugins: [...DEFAULT_EXTENSIONS, 'STARTTLS'], credentials: certificate },
    smtpOptions: { disabledCommands: [], ...certificate },
  },
};

async function startMailbox(serverOptions = {}, mailboxOptions = {}) {
  const server = await startImapkit(serverOptions);
  onTestFinished(() => server.stop());
  const commands = [];
  server.imapkit.on('command', ({ command }) => commands.push(command));
  const { accountInput } = await server.createMailbox(mailboxOptions);
  return { input: accountInput, imapkit: server.imapkit, commands };
}

function expectFailure(result: Promise<unknown>, code: string, protocol: string) {
  return expect(result).rejects.toMatchObject({ code, details: { protocol } });
}

describe('the mail-host rule', () => {
  it.each([
    ...['0.0.0.0', '127.0.0.2', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1'],
    ...['100.64.0.1', '198.18.0.1', '224.0.0.1', '255.255.255.255'],
    ...['::', '::1', 'fe80::1', 'fd00::1', 'fec0::1', 'ff02::1', '::a00:1'],
    ...['64:ff9b::a00:1', '2002:a00:1::'],
  ])('refuses %s', (address) => {
    expect(isAddressAllowed(address, [])).toBe(false);
  });

  it('refuses every IPv4-mapped address', () => {
    const property = fc.property(fc.ipV4(), (ipv4) => !isAddressAllowed(`::ffff:${ipv4}`, []));
    fc.assert(property, { seed: 1 });
  });

  it.each(['93.184.216.34', '172.32.0.1', '2a00:1450::1'])('allows %s', (address) => {
    expect(isAddressAllowed(address, [])).toBe(true);
  });

  it.each([
    ['10.1.200.3', true],
    ['10.2.0.1', false],
    ['::1', true],
    ['127.0.0.1', false],
  ])('judges %s by the allowlist as %s', (address, expected) => {
    expect(isAddressAllowed(address, parseAllowlist(['10.1.0.0/16', '::1']))).toBe(expected);
  });

  it('names an invalid allowlist entry', () => {
    expect(() => parseAllowlist(['mail.example'])).toThrow('"mail.example"');
  });

  it.each(['127.0.0.1', 'localhost'])('does not connect to %s by default', async (host) => {
    const { input, commands } = await startMailbox();
    const strictAdapter = createImapAdapter({ hostAllowlist: [] });
    const result = strictAdapter.testConnection({ ...input, imapHost: host, smtpHost: host });
    await expect(result).rejects.toMatchObject({ code: 'host_not_allowed' });
    expect(commands).toEqual([]);
  });

  it('applies to an account that is already linked', async () => {
    const { login } = await adapter.testConnection((await startMailbox()).input);
    const provider = createImapAdapter({ hostAllowlist: [] }).createProvider(login);
    await expect(provider.listFolders()).rejects.toThrow('MAIL_HOST_ALLOWLIST');
  });
});

describe('the TLS rule', () => {
  it.each([
    [993, 'implicitTls'],
    [465, 'implicitTls'],
    [143, 'startTls'],
    [587, 'startTls'],
  ])('uses port %i with %s only', (port, security) => {
    expect(listSecurityCandidates(port, true)).toEqual([security]);
  });

  it.each(['implicitTls', 'startTls'])('finds %s on an unusual port', async (security) => {
    const { input } = await startMailbox(TLS_SERVER_OPTIONS[security]);
    const { login } = await adapter.testConnection({ ...input, ...TLS_INPUT });
    expect(login).toMatchObject({ imap: { security }, smtp: { security } });
  });

  it.each(['implicitTls', 'startTls'])('refuses an untrusted certificate in %s', async (mode) => {
    const { input } = await startMailbox(TLS_SERVER_OPTIONS[mode]);
    const result = createImapAdapter({ hostAllowlist }).testConnection({ ...input, ...TLS_INPUT });
    await expect(result).rejects.toMatchObject({
      code: 'server_unreachable',
      details: { reason: 'certificate' },
    });
  });

  it.each(['imap', 'smtp'])("refuses another name's certificate on %s", async (protocol) => {
    const { input } = await startMailbox(TLS_SERVER_OPTIONS.startTls);
    const hosts = { ...TLS_INPUT, [`${protocol}Host`]: '127.0.0.1' };
    const result = adapter.testConnection({ ...input, ...hosts });
    await expect(result).rejects.toMatchObject({ details: { protocol, reason: 'certificate' } });
  });

  it('sends no IMAP login where STARTTLS is not offered', async () => {
    const { input, commands } = await startMailbox();
    const result = adapter.testConnection({ ...input, ...TLS_INPUT });
    await expectFailure(result, 'server_unreachable', 'imap');
    expect(commands.filter((command) => LOGIN_COMMANDS.includes(command))).toEqual([]);
  });

  it('refuses an SMTP server that does not offer STARTTLS', async () => {
    const { input } = await startMailbox({ ...TLS_SERVER_OPTIONS.implicitTls, smtpOptions: {} });
    const result = adapter.testConnection({ ...input, ...TLS_INPUT });
    await expectFailure(result, 'server_unreachable', 'smtp');
  });

  it('ignores an offer of STARTTLS when TLS is off', async () => {
    const { input } = await startMailbox(TLS_SERVER_OPTIONS.startTls);
    const { login } = await createImapAdapter({ hostAllowlist }).testConnection(input);
    expect(login).toMatchObject({ imap: { security: 'none' }, smtp: { security: 'none' } });
  });
});

describe('testConnection', () => {
  it.each([
    ['abcd efgh ijkl mnop', 'abcdefghijklmnop'],
    ['abcd\u00a0efgh\u00a0ijkl\u00a0mnop\n', 'abcdefghijklmnop'],
    ['four word pass here', 'four word pass here'],
    [' correct horse ', 'correct horse'],
    [' pässword ', ' pässword '],
  ])('accepts %j for the password %j', async (typedPassword, password) => {
    const { input } = await startMailbox({}, { password });
    const { login } = await adapter.testConnection({ ...input, password: typedPassword });
    expect(login.password).toBe(password);
  });

  it('reports a wrong password after one attempt', async () => {
    const { input, commands } = await startMailbox();
    const result = adapter.testConnection({ ...input, password: 'wrong' });
    await expectFailure(result, 'sign_in_failed', 'imap');
    expect(commands.filter((command) => LOGIN_COMMANDS.includes(command))).toHaveLength(1);
  });

  it('reports a login that only SMTP refuses', async () => {
    const onAuth = (_auth, _session, callback) => callback(new Error('Refused'));
    const { input } = await startMailbox({ smtpOptions: { onAuth } });
    await expectFailure(adapter.testConnection(input), 'sign_in_failed', 'smtp');
  });

  it('reports a login that cannot open INBOX', async () => {
    const { input, imapkit } = await startMailbox();
    imapkit.script.add({ on: 'command', command: 'EXAMINE', send: '$TAG NO Unsafe Login\r\n' });
    await expectFailure(adapter.testConnection(input), 'sign_in_failed', 'imap');
  });

  it('accepts an SMTP server without AUTH, and reads its size limit', async () => {
    const smtpOptions = { disabledCommands: ['AUTH', 'STARTTLS'], size: 28_319_744 };
    const { input } = await startMailbox({ smtpOptions });
    expect(await adapter.testConnection(input)).toMatchObject({ maxMessageBytes: 28_319_744 });
  });

  it.each(['imap', 'smtp'])('reports a closed %s port', async (protocol) => {
    const { input } = await startMailbox();
    const result = adapter.testConnection({ ...input, [`${protocol}Port`]: await findFreePort() });
    await expectFailure(result, 'server_unreachable', protocol);
  });

  it('gives up at the timeout when IMAP does not answer the login', async () => {
    const timeout = new AbortController();
    const { input, imapkit } = await startMailbox();
    const rule = imapkit.script.add({ on: 'command', command: LOGIN_COMMANDS, drop: true });
    const result = testConnection(input, createHostResolver({ hostAllowlist }), timeout.signal);
    await expect.poll(() => rule.hits).toBe(1);
    timeout.abort();
    await expectFailure(result, 'server_unreachable', 'imap');
  });

  it('gives up at the timeout when SMTP does not answer the login', async () => {
    const timeout = new AbortController();
    const { input } = await startMailbox({ smtpOptions: { onAuth: () => timeout.abort() } });
    const result = testConnection(input, createHostResolver({ hostAllowlist }), timeout.signal);
    await expectFailure(result, 'server_unreachable', 'smtp');
  });
});
