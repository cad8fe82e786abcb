import { randomUUID } from 'node:crypto';
import type { MicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { createGraphAdapter } from '../../server/src/providers/microsoft/graph-adapter';

/** Runs the authorization code flow without a browser. */
async function requestAccessToken({ endpoints, settings, imapkit }: MicrosoftServer, address) {
  const client = {
    client_id: settings.MICROSOFT_CLIENT_ID,
    redirect_uri: 'http://127.0.0.1/oauth/callback',
  };
  imapkit.control.queueOAuthDecision({ decision: 'approve', user: address });
  const scope = 'User.Read Mail.ReadWrite Mail.Send';
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    login_hint: address,
    scope,
  });
  const consent = await fetch(`${endpoints.authorizationUrl}?${query}`, { redirect: 'manual' });
  const body = new URLSearchParams({
    ...client,
    client_secret: settings.MICROSOFT_CLIENT_SECRET,
    grant_type: 'authorization_code',
    code: new URL(consent.headers.get('Location')).searchParams.get('code'),
  });
  return (await (await fetch(endpoints.tokenUrl, { method: 'POST', body })).json()).access_token;
}

/** A ProviderFixture, with the stand-in's mailbox as `standIn`. */
export async function createGraphFixture(server: MicrosoftServer) {
  const address = `${randomUUID()}@work.example`;
  const standIn = server.addMailbox(address);
  const { control } = standIn;
  const accessToken = await requestAccessToken(server, address);
  const getAccessToken = async () => accessToken;
  const adapter = createGraphAdapter(server.endpoints);

  return {
    address,
    standIn,
    provider: adapter.createProvider({ address, getAccessToken }),
    testConnection: () => adapter.testConnection(getAccessToken),
    deliver: async (raw, { receivedAt, isRead } = {}) =>
      control.addMessage('INBOX', {
        raw,
        internaldate: receivedAt,
        flags: isRead ? ['\\Seen'] : [],
      }).uid,
    setRead: async (uid, isRead) => control.setFlags('INBOX', [uid], isRead ? ['\\Seen'] : []),
    moveToTrash: async (uid) => control.moveMessages('INBOX', [uid], 'Trash'),
    deletePermanently: async (uid) => control.expungeMessages('INBOX', [uid]),
    expireCursors: async () => standIn.expireDeltaTokens(),
  };
}
