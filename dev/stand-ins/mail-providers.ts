import type { ServiceGroup } from '../support/service-group';
import { startGoogleServer, type GoogleServer } from './google/google-server';
import { startImapServer, type ImapServer } from './imap-server';
import { startMicrosoftServer, type MicrosoftServer } from './microsoft/microsoft-server';
import type { Delivery } from './submission-server';

/** By account kind. */
export type MailProviders = { imap: ImapServer; google: GoogleServer; microsoft: MicrosoftServer };

interface MailProviderOptions {
  imapPort?: number;
  smtpPort?: number;
  publicUrl?: string;
}

/** Starts one provider of each kind. Mail sent from one reaches the mailboxes of the others. */
export async function startMailProviders(
  services: ServiceGroup,
  { imapPort, smtpPort, publicUrl }: MailProviderOptions = {},
): Promise<MailProviders> {
  function createRelay(senderKind: keyof MailProviders) {
    return ({ to, source }: Delivery) => {
      for (const [kind, provider] of Object.entries(providers)) {
        if (kind === senderKind) continue;
        const addresses = to
          .map((address) => address.toLowerCase())
          .filter((address) => provider.imapkit.getUser(address));
        for (const address of addresses) provider.appendMessage(address, 'INBOX', source);
      }
    };
  }

  const providers: MailProviders = {
    imap: services.add(
      await startImapServer({ imapPort, smtpPort, onDelivery: createRelay('imap') }),
    ),
    google: services.add(await startGoogleServer({ publicUrl, onDelivery: createRelay('google') })),
    microsoft: services.add(
      await startMicrosoftServer({ publicUrl, onDelivery: createRelay('microsoft') }),
    ),
  };
  return providers;
}
