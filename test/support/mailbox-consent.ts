import { requestMailboxGrant as requestGrant } from '../../dev/support/mailbox-consent';

/** Runs the consent flow as the user of `client`, which is a test API client. */
export function requestMailboxGrant(client, vendorServer, consent) {
  const callApi = async ({ path }, { body }) => (await client.post(path, body)).body;
  return requestGrant(callApi, vendorServer.imapkit, consent);
}
