import { startImapServer, type ImapServer } from '../stand-ins/imap-server';
import { startMailCatcher } from '../stand-ins/mail-catcher';
import type { DevOptions } from './options';
import { printSignInMail } from './output';
import type { ServiceGroup } from '../support/service-group';

export interface StandIns {
  imapServer: ImapServer;
  /** The server settings that point at the stand-ins. */
  settings: Record<string, string>;
}

export async function startStandIns(
  { ports }: DevOptions,
  services: ServiceGroup,
): Promise<StandIns> {
  const mailCatcher = services.add(await startMailCatcher(printSignInMail));
  const imapServer = services.add(
    await startImapServer({ imapPort: ports.imap, smtpPort: ports.smtp }),
  );
  return {
    imapServer,
    settings: {
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Letterdone <sign-in@letterdone.example>',
      MAIL_HOST_ALLOWLIST: `127.0.0.1,${process.env.MAIL_HOST_ALLOWLIST ?? ''}`,
    },
  };
}
