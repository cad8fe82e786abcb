import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { startMicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { startModelServer } from '../../dev/stand-ins/model/model-server';
import { startStoreServer } from '../../dev/stand-ins/store-server';
import { startImapkit } from './mail-servers';
import { startTestServer } from './test-server';

/** A test server with every feature on, each against a stand-in on loopback. */
export async function startFullEnvironment() {
  /** What Google and Microsoft accepted for delivery. */
  const vendorDeliveries = [];
  const onDelivery = (delivery) => vendorDeliveries.push(delivery);
  const standIns = await Promise.all([
    startImapkit(),
    startGoogleServer({ onDelivery }),
    startMicrosoftServer({ onDelivery }),
    startModelServer(),
    startStoreServer({ getApiUrl: () => server.url }),
  ]);
  const [mailServer, google, microsoft, model, store] = standIns;
  const server = await startTestServer({
    environment: Object.assign(
      { GMAIL_QUOTA_PER_MINUTE: '1000000' },
      ...standIns.map((standIn) => standIn.settings),
    ),
    partOptions: { vendors: { google: google.endpoints, microsoft: microsoft.endpoints } },
  });
  return {
    server,
    mailServer,
    google,
    microsoft,
    model,
    store,
    vendorDeliveries,
    async stop() {
      await server.stop();
      await Promise.all(standIns.map((standIn) => standIn.stop()));
    },
  };
}
