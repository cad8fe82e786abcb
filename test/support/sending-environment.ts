import { simpleParser } from 'mailparser';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { findFreePort } from '../../dev/support/ports';
import { createServer } from '../../server/src/create-server';
import { ProviderError } from '../../server/src/providers/provider-error';
import { linkMailbox, listMessages, syncMail } from './mail-account';
import { startImapkit } from './mail-servers';
import { createSendRequest, postSend, uploadFile } from './sending';
import { startTestServer } from './test-server';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const UNKNOWN_ADDRESS = 'unknown@friend.example';

export let server, secondServer, secondServerUrl, mailServer;
export let client, mailbox, account;
/** Replaces methods of the current account's provider. Each receives the real provider first. */
export let overrides;

function refuseUnknownRecipient({ address }, _session, callback) {
  const error = Object.assign(new Error('No such user'), { responseCode: 550 });
  callback(address === UNKNOWN_ADDRESS ? error : undefined);
}

/** Starts the servers for a test file, and links a new mailbox before each test. */
export function setUpSendingEnvironment() {
  beforeAll(async () => {
    [server, mailServer] = await Promise.all([
      startTestServer(),
      startImapkit({ smtpOptions: { onRcptTo: refuseUnknownRecipient } }),
    ]);
    const { imap } = server.context.providers;
    const { createProvider } = imap;
    imap.createProvider = (login) => {
      const accountOverrides = login.address === mailbox.address ? overrides : {};
      return new Proxy(createProvider(login), {
        get: (target, name) => accountOverrides[name]?.bind(null, target) ?? target[name],
      });
    };

    const settings = { ...server.context.settings, ROLE: 'api', PORT: await findFreePort() };
    secondServer = createServer({ ...server.context, settings });
    secondServerUrl = `http://127.0.0.1:${settings.PORT}`;
    await secondServer.start();
  });

  afterAll(async () => {
    await secondServer.stop();
    await server.stop();
    await mailServer.stop();
  });

  beforeEach(async () => {
    overrides = {};
    [client, mailbox] = await Promise.all([server.signIn(), mailServer.createMailbox()]);
    account = await linkMailbox(client, mailbox);
  });
}

export const createRequest = (fields = {}) => createSendRequest(account.id, fields);
export const sendMail = (fields = {}) => postSend(client, createRequest(fields));
export const listDeliveries = () =>
  mailServer.deliveries.filter(({ from }) => from === mailbox.address);
export const parseDelivery = () => simpleParser(listDeliveries()[0].source, { keepCidLinks: true });
export const listRows = (table) =>
  server.db.selectFrom(table).selectAll().where('user_id', '=', client.user.id).execute();
export const uploadPlan = async () => (await uploadFile(client, 'plan.pdf', 'plan')).body;
export const rejectAsUnavailable = () =>
  Promise.reject(new ProviderError('unavailable', 'Scripted failure'));

export async function appendMessage(fields, path = 'INBOX') {
  const uid = await mailbox.append(path, fields);
  await syncMail(client);
  const [{ id }] = await listMessages(client, { folder: path.toLowerCase() });
  return { id, uid };
}

/** Pauses the next call of a provider method until `resume`, before or after the real call. */
export function pauseProviderCall(methodName, position) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const paused = new Promise((onPause) => {
    overrides[methodName] = async (provider, ...parameters) => {
      delete overrides[methodName];
      const result = position === 'after' ? await provider[methodName](...parameters) : undefined;
      onPause();
      await resumed;
      return result ?? provider[methodName](...parameters);
    };
  });
  return { paused, resume };
}
