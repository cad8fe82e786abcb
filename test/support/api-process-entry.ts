import { createServerParts } from '../../server/src/create-parts';
import { createServer } from '../../server/src/create-server';

process.once('disconnect', () => process.exit());
process.once('message', async (settings) => {
  const parts = createServerParts(settings, {
    mimeWorkerUrl: new URL('../../dev/support/mime-worker.mjs', import.meta.url),
    webApp: { url: `${settings.PUBLIC_URL}/app/`, directory: null },
  });
  await createServer(parts).start();
  process.send('started');
});
