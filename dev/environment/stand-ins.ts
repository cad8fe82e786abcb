import { startMailCatcher } from '../stand-ins/mail-catcher';
import { startMailProviders, type MailProviders } from '../stand-ins/mail-providers';
import { startModelServer, type ModelServer } from '../stand-ins/model/model-server';
import { startStoreServer, type StoreServer } from '../stand-ins/store-server';
import type { ServiceGroup } from '../support/service-group';
import type { DevOptions } from './options';
import { printSignInMail } from './output';

/** Slow enough that an answer can be seen to stream. */
const MODEL_CHUNK_DELAY_MS = 30;

export interface StandIns {
  providers: MailProviders;
  model: ModelServer;
  store: StoreServer;
  /** The server settings that point at the stand-ins. */
  settings: Record<string, string>;
}

export async function startStandIns(
  { listenHost, ports, urls }: DevOptions,
  services: ServiceGroup,
): Promise<StandIns> {
  const mailCatcher = services.add(await startMailCatcher(printSignInMail));
  const providers = await startMailProviders(services, {
    imapPort: ports.imap,
    smtpPort: ports.smtp,
    publicUrl: urls.api,
  });
  const model = services.add(await startModelServer({ chunkDelayMs: MODEL_CHUNK_DELAY_MS }));
  const store = services.add(
    await startStoreServer({ getApiUrl: () => urls.api, port: ports.store, host: listenHost }),
  );
  return {
    providers,
    model,
    store,
    settings: {
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Letterdone <sign-in@letterdone.example>',
      MAIL_HOST_ALLOWLIST: `127.0.0.1,${process.env.MAIL_HOST_ALLOWLIST ?? ''}`,
      ...providers.google.settings,
      ...providers.microsoft.settings,
      ...store.settings,
      ...(!process.env.AI_BASE_URL && model.settings),
    },
  };
}
