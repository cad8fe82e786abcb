import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, chown, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { startSubmissionServer, type Delivery } from '../../../dev/stand-ins/submission-server';
import { findFreePort } from '../../../dev/support/ports';
import { buildDovecotConfig, getMailOwner, type DovecotOptions } from './dovecot-config';
import {
  createAddress,
  createTestMailbox,
  DEFAULT_PASSWORD,
  type TestMailbox,
} from './test-mailbox';

const HOST = '127.0.0.1';
const DOVECOT_PATH = '/usr/sbin/dovecot';
const DOVEADM_NOT_FOUND_EXIT_CODE = 68;
const PASSWORD_FILE_CACHE_MS = 1000;

/** False, with a notice, where Dovecot is not installed. In CI that is an error. */
export function isDovecotAvailable(): boolean {
  if (existsSync(DOVECOT_PATH)) return true;
  if (process.env.CI) throw new Error(`CI requires Dovecot at ${DOVECOT_PATH}`);
  console.warn(`Skipping the Dovecot tests: ${DOVECOT_PATH} (dovecot-imapd 2.3) is not installed.`);
  return false;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'data');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function startProcess(configPath: string, port: number) {
  const child = spawn(DOVECOT_PATH, ['-F', '-c', configPath], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exited = once(child, 'exit');
  const killChild = () => child.kill();
  process.once('exit', killChild);

  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error(`Dovecot failed to start: ${errorOutput}`);
    await setTimeout(10);
  }
  return async function stopProcess() {
    process.off('exit', killChild);
    killChild();
    await exited;
    child.stderr.destroy();
  };
}

async function createMaildir(homeDirectory: string): Promise<string> {
  const { uid, gid } = getMailOwner();
  for (const subdirectory of ['', 'Maildir', 'Maildir/cur', 'Maildir/new', 'Maildir/tmp']) {
    await mkdir(join(homeDirectory, subdirectory), { recursive: true });
    await chown(join(homeDirectory, subdirectory), uid, gid);
  }
  return join(homeDirectory, 'Maildir');
}

/** Dovecot in a temporary directory, with an SMTP server that delivers to its mailboxes. */
export async function startDovecot(options: DovecotOptions = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'letterdone-dovecot-'));
  const configPath = join(directory, 'dovecot.conf');
  const imapPort = await findFreePort();
  await chmod(directory, 0o755);
  await mkdir(join(directory, 'users'));
  await writeFile(configPath, buildDovecotConfig(directory, imapPort, options));
  const stopProcess = await startProcess(configPath, imapPort);

  const passwords = new Map<string, string>();
  const mailboxes = new Map<string, TestMailbox>();
  const deliveries: Delivery[] = [];
  const submissionServer = await startSubmissionServer({
    smtpOptions: options.smtpOptions,
    isValidLogin: (username, password) => passwords.get(username) === password,
    async onDelivery(delivery) {
      for (const recipient of delivery.to) {
        await mailboxes.get(recipient.toLowerCase())?.append('INBOX', delivery.source);
      }
      deliveries.push(delivery);
    },
  });
  const hosts = { imapHost: HOST, imapPort, smtpHost: HOST, smtpPort: submissionServer.port };

  const runDoveadm = (...args: string[]) =>
    promisify(execFile)('doveadm', ['-c', configPath, ...args]);

  async function setPassword(address: string, password: string) {
    const encodedPassword = Buffer.from(password).toString('base64');
    const entry = `${address}:{PLAIN.BASE64}${encodedPassword}::::::nodelay=y\n`;
    await writeFile(join(directory, 'users', address), entry);
    passwords.set(address, password);
  }

  async function disconnectClients(address: string) {
    await runDoveadm('kick', '-f', address).catch((error) => {
      if (error.code !== DOVEADM_NOT_FOUND_EXIT_CODE) throw error;
    });
  }

  async function createMailbox({ address = createAddress(), password = DEFAULT_PASSWORD } = {}) {
    await setPassword(address, password);
    const maildirPath = await createMaildir(join(directory, 'home', address));
    const mailbox = createTestMailbox(
      { kind: 'imap', address, password, ...hosts, tls: false },
      {
        disconnectClients: () => disconnectClients(address),
        async resetUidValidity(path = 'INBOX') {
          const { uidValidity } = await mailbox.withClient((client) => client.mailboxOpen(path));
          const newValue = String(uidValidity + 1000n);
          await runDoveadm('mailbox', 'update', '-u', address, '--uid-validity', newValue, path);
          await disconnectClients(address);
        },
        async changePassword(newPassword) {
          // Dovecot compares the file's modification time in whole seconds.
          await setTimeout(PASSWORD_FILE_CACHE_MS);
          await setPassword(address, newPassword);
          await setTimeout(PASSWORD_FILE_CACHE_MS);
          await disconnectClients(address);
        },
      },
    );
    mailboxes.set(address, mailbox);
    /** World-readable files written to `maildirPath`/cur appear in INBOX. */
    return { ...mailbox, maildirPath };
  }

  return {
    /** Every message that SMTP accepted. */
    deliveries,
    createMailbox,
    async stop() {
      await Promise.all([stopProcess(), submissionServer.stop()]);
      await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
