import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createGraphAdapter } from '../../../server/src/providers/microsoft/graph-adapter';
import { buildOutgoingMessage } from '../contract/sending';
import { startScriptedServer } from '../scripted-server';

const SUMMARY = {
  id: 'message',
  parentFolderId: 'inbox',
  receivedDateTime: '2026-03-01T09:00:00Z',
  subject: 'Ferry',
  internetMessageHeaders: [{ name: 'From', value: 'kit@work.example' }],
};
const WELL_KNOWN_FOLDER_COUNT = 7;
const REMOVAL = { id: 'message', '@removed': { reason: 'deleted' } };

const getAccessToken = async () => 'token';
const createDeltaPage = (value) => ({ value, '@odata.deltaLink': '/next' });

async function connectAdapter(...bodies) {
  const server = await startScriptedServer(...bodies.map((json) => ({ json })));
  const adapter = createGraphAdapter({ apiOrigin: server.origin });
  const provider = adapter.createProvider({ address: 'me@work.example', getAccessToken });
  return { ...server, adapter, provider };
}

function buildLargeMessage() {
  return buildOutgoingMessage({ attachments: [{ content: randomBytes(3_200_000) }] });
}

/** Responses that the stand-in never gives. */
export function describeGraphResponses(): void {
  describe('scripted responses', () => {
    it('takes the address of a personal account from userPrincipalName', async () => {
      const { adapter } = await connectAdapter({
        mail: null,
        userPrincipalName: 'Kit@Home.example',
      });
      expect(await adapter.testConnection(getAccessToken)).toMatchObject({
        address: 'kit@home.example',
      });
    });

    it('takes the sender from the headers where Graph gives a directory name', async () => {
      const from = { emailAddress: { address: '/O=EXCHANGELABS/CN=RECIPIENTS/CN=KIT' } };
      const { provider } = await connectAdapter({ ...SUMMARY, from });
      const [{ headers }] = await provider.fetchHeaders(['message']);
      expect(headers.from.address).toBe('kit@work.example');
    });

    it.each([
      ['inbox', [SUMMARY, REMOVAL], 'added'],
      ['archive', [REMOVAL, SUMMARY], 'removed'],
    ])(
      'settles reordered events by the current folder, %s',
      async (parentFolderId, entries, type) => {
        const { provider } = await connectAdapter(createDeltaPage(entries), {
          ...SUMMARY,
          parentFolderId,
        });
        expect((await provider.listChanges('inbox', '/delta')).changes.at(-1).type).toBe(type);
      },
    );

    it('offers an attached message as a file, and no cloud link', async () => {
      const attachments = [
        { '@odata.type': '#microsoft.graph.itemAttachment', id: 'a', name: 'Ferry', size: 900_000 },
        { '@odata.type': '#microsoft.graph.referenceAttachment', id: 'b', name: 'Plan', size: 400 },
      ];
      const { provider } = await connectAdapter({ attachments }, SUMMARY);
      expect((await provider.fetchMessage('message')).detachedAttachments).toEqual([
        { id: 'a', name: 'Ferry.eml', contentType: 'message/rfc822', size: 900_000 },
      ]);
    });

    it('reports a search as truncated where the limit of 1,000 results hides hits', async () => {
      const { provider, replies } = await connectAdapter();
      replies.push(...Array(WELL_KNOWN_FOLDER_COUNT).fill({ status: 404 }));
      replies.push({ json: { value: Array(1000).fill(SUMMARY) } });
      const query = { text: 'ferry', before: new Date(SUMMARY.receivedDateTime) };
      expect(await provider.search(query, 10)).toMatchObject({ providerIds: [], truncated: true });
    });

    it('uploads nothing to an unexpected origin', async () => {
      const otherServer = await startScriptedServer();
      const { provider } = await connectAdapter({ id: 'draft' }, { uploadUrl: otherServer.origin });
      await expect(provider.send(await buildLargeMessage())).rejects.toThrow('unexpected origin');
      expect(otherServer.requests).toEqual([]);
    });

    it('does not ask for sign-in when the token of an upload session expires', async () => {
      const { provider, origin, replies } = await connectAdapter({ id: 'draft' });
      replies.push({ json: { uploadUrl: origin } }, { status: 401 });
      await expect(provider.send(await buildLargeMessage())).rejects.toMatchObject({
        kind: 'unavailable',
      });
    });

    it('reports the Message-ID that Exchange gave the message', async () => {
      const { provider } = await connectAdapter({
        id: 'draft',
        internetMessageId: '<new@work.example>',
      });
      expect(await provider.send(await buildOutgoingMessage())).toMatchObject({
        internetMessageId: '<new@work.example>',
      });
    });
  });
}
