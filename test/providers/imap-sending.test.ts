import { Readable } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startImapkit } from '../support/mail-servers';
import { buildOutgoingMessage } from './contract/sending';
import { createImapFixture } from './imap-fixture';

const createReply = (responseCode: number) => Object.assign(new Error('No'), { responseCode });

async function startMailbox(serverOptions = {}) {
  const server = await startImapkit(serverOptions);
  const mailbox = await server.createMailbox();
  const { provider } = createImapFixture(mailbox);
  onTestFinished(() => provider.close().then(server.stop));
  return { ...server, mailbox, provider };
}

describe('sending over SMTP', () => {
  it('puts Bcc recipients in the envelope and not in the message', async () => {
    const { provider, deliveries, mailbox } = await startMailbox();
    await provider.send(await buildOutgoingMessage({ bcc: 'hidden@other.example' }));
    const to = ['ann@other.example', 'hidden@other.example'];
    expect(deliveries).toMatchObject([{ from: mailbox.address, to }]);
    expect(String(deliveries[0].source)).not.toContain('hidden');
  });

  it('reports a refused recipient and delivers to the others', async () => {
    const onRcptTo = ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? createReply(550) : null);
    const { provider } = await startMailbox({ smtpOptions: { onRcptTo } });
    const result = await provider.send(
      await buildOutgoingMessage({ bcc: 'unknown@other.example' }),
    );
    expect(result).toMatchObject({ status: 'sent', rejected: ['unknown@other.example'] });
  });

  const refuse = (code) => (_input, _session, callback) => callback(createReply(code));
  const refuseData = (code) => (stream, _session, callback) =>
    stream.resume().on('end', () => callback(createReply(code)));

  it.each([
    ['recipients', { onRcptTo: refuse(550) }],
    ['sender', { onMailFrom: refuse(553) }],
    ['content', { onData: refuseData(554) }],
    ['tooLarge', { size: 100 }],
  ])('reports a permanent refusal of kind %s', async (reason, smtpOptions) => {
    const { provider } = await startMailbox({ smtpOptions });
    const result = await provider.send(await buildOutgoingMessage());
    expect(result).toMatchObject({ status: 'refused', reason });
  });

  it.each([
    ['a deferred recipient', 'unavailable', { onRcptTo: refuse(450) }],
    ['deferred data', 'unavailable', { onData: refuseData(451) }],
    ['a refused login', 'needsSignIn', { onAuth: refuse(535) }],
  ])('rejects %s as %s', async (_name, kind, smtpOptions) => {
    const { provider } = await startMailbox({ smtpOptions });
    await expect(provider.send(await buildOutgoingMessage())).rejects.toMatchObject({ kind });
  });

  it('reports an unknown outcome when the connection ends after the data', async () => {
    const onData = (stream) => stream.resume().on('end', () => provider.close());
    const { provider } = await startMailbox({ smtpOptions: { onData } });
    expect(await provider.send(await buildOutgoingMessage())).toEqual({ status: 'unknown' });
  });

  it('rejects when the connection ends before the data', async () => {
    const { provider } = await startMailbox({
      smtpOptions: { onRcptTo: () => void provider.close() },
    });
    const result = provider.send(await buildOutgoingMessage());
    await expect(result).rejects.toMatchObject({ kind: 'unavailable' });
  });

  it('delivers nothing when the source fails midway', async () => {
    const { provider, deliveries } = await startMailbox();
    async function* generateSource() {
      yield Buffer.from('Subject: cut\r\n\r\nThe first half\r\n');
      throw new Error('The upload is gone');
    }
    const openSource = () => Readable.from(generateSource());
    const result = provider.send({ ...(await buildOutgoingMessage()), openSource });
    await expect(result).rejects.toMatchObject({ kind: 'unavailable' });
    expect(deliveries).toEqual([]);
  });

  it('adds no Sent copy where the host saves its own a moment later', async () => {
    const { provider, mailbox, imapkit } = await startMailbox();
    const message = await buildOutgoingMessage();
    const account = imapkit.control.account(mailbox.address);
    imapkit.on('command', function saveHostCopy({ command }) {
      if (command !== 'UID SEARCH') return;
      imapkit.off('command', saveHostCopy);
      account.addMessage('Sent', { raw: `Message-ID: ${message.internetMessageId}\r\n\r\n` });
    });
    await provider.listFolders();
    await provider.ensureSentCopy(message, new Date());
    expect(await mailbox.list('Sent')).toHaveLength(1);
  });
});

describe('saving a draft', () => {
  it('appends once when the answer to APPEND is lost', async () => {
    const { provider, mailbox, imapkit } = await startMailbox();
    await provider.saveDraft(await buildOutgoingMessage());
    imapkit.script.add({
      on: 'response',
      command: 'APPEND',
      untagged: false,
      times: 1,
      truncate: 1,
    });
    await provider.saveDraft(await buildOutgoingMessage());
    expect(await mailbox.list('Drafts')).toHaveLength(2);
  });
});

describe('deleting a draft', () => {
  it.each([[[]], [['UIDPLUS']]])(
    "keeps another client's \\Deleted draft when %j is hidden",
    async (hiddenExtensions) => {
      const { provider, mailbox } = await startMailbox({ hiddenExtensions });
      await mailbox.append('Drafts', { subject: 'flagged' }, { flags: ['\\Deleted'] });
      await provider.deleteDraft(await provider.saveDraft(await buildOutgoingMessage()));
      expect((await mailbox.list('Drafts'))[0].subject).toBe('flagged');
    },
  );
});
