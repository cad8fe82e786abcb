import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { bundleServer } from '../../server/bundle-server';
import { startImapThreads } from '../../server/src/providers/imap/threads/imap-threads';
import { ProviderError } from '../../server/src/providers/provider-error';
import { startImapkit } from '../support/mail-servers';
import { createImapFixture, getImapLogin } from './imap-fixture';

const bundleDirectory = path.resolve('.cache', `server-${randomUUID()}`);
const workerUrl = pathToFileURL(path.join(bundleDirectory, 'imap-worker.mjs'));

let mailServer;
let threads;

beforeAll(async () => {
  await bundleServer(bundleDirectory);
  mailServer = await startImapkit();
  threads = await startImapThreads(workerUrl, 1, { hostAllowlist: ['127.0.0.1'] });
});
afterAll(async () => {
  await threads.stop();
  await mailServer.stop();
  await rm(bundleDirectory, { recursive: true });
});

async function openMailbox(imapThreads = threads) {
  const mailbox = await mailServer.createMailbox();
  const provider = imapThreads.createProvider(getImapLogin(mailbox));
  onTestFinished(() => provider.close());
  return { mailbox, provider };
}

test('a page equals that of a provider on this thread', async () => {
  const { mailbox, provider } = await openMailbox();
  await mailbox.append('INBOX', { subject: 'Grüße' });
  const localProvider = createImapFixture(mailbox).provider;
  onTestFinished(() => localProvider.close());
  const page = await provider.listMessages('INBOX', null);
  expect(page.messages).toHaveLength(1);
  expect(page).toEqual(await localProvider.listMessages('INBOX', null));
});

test('a failure arrives as a ProviderError of its kind', async () => {
  const { mailbox, provider } = await openMailbox();
  await mailbox.changePassword('changed');
  const error = await provider.listFolders().catch((failure) => failure);
  expect(error).toBeInstanceOf(ProviderError);
  expect(error.kind).toBe('needsSignIn');
});

test('new mail calls the inbox watcher', async () => {
  const { mailbox, provider } = await openMailbox();
  const onChange = vi.fn();
  expect(await provider.watchInbox(onChange)).toBe(true);
  await mailbox.append('INBOX');
  await expect.poll(() => onChange).toHaveBeenCalled();
});

test('close rejects a call in flight, and a later one', async () => {
  const { provider } = await openMailbox();
  const pendingResult = provider.listMessages('INBOX', null).catch((failure) => failure);
  await provider.close();
  expect(await pendingResult).toMatchObject({ kind: 'unavailable' });
  await expect(provider.listFolders()).rejects.toMatchObject({ kind: 'unavailable' });
});

test('closing one provider leaves another on its thread open', async () => {
  const [first, second] = [await openMailbox(), await openMailbox()];
  await first.provider.close();
  expect(await second.provider.listFolders()).toContainEqual(
    expect.objectContaining({ role: 'inbox' }),
  );
});

test('a thread refuses a private host that is not in hostAllowlist', async () => {
  const strictThreads = await startImapThreads(workerUrl, 1, { hostAllowlist: [] });
  onTestFinished(() => strictThreads.stop());
  const { provider } = await openMailbox(strictThreads);
  await expect(provider.listFolders()).rejects.toThrow('MAIL_HOST_ALLOWLIST');
});
