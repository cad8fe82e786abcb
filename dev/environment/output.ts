import { STUDIO_ADDRESS } from '../demo/mail/people';
import { MAILBOX_PASSWORD } from '../demo/mailboxes';
import { DEMO_USER_EMAIL } from '../demo/user';
import type { SignInMail } from '../stand-ins/mail-catcher';
import type { DevDatabase } from './database';
import type { DevOptions } from './options';

export function printSignInMail({ to, code, link }: SignInMail): void {
  console.log(`\nSign-in code for ${to}: ${code}\n  ${link}\n`);
}

export function printInstructions({ ports, urls }: DevOptions, database: DevDatabase): void {
  console.log(`
Letterdone is running. Ctrl-C stops it.

  Sign in    ${urls.control}/sign-in  (as ${DEMO_USER_EMAIL})
  App        ${urls.app}
  API        ${urls.api}
  Database   ${database.name}  (${database.isSeeded ? 'kept; `npm run dev -- --reset` replaces it' : 'new'})

Any other address can sign in too. Its code is printed here.

A spare mailbox for Add Account:
  ${STUDIO_ADDRESS}, password ${MAILBOX_PASSWORD}
  IMAP 127.0.0.1 port ${ports.imap}, SMTP 127.0.0.1 port ${ports.smtp}, TLS off
`);
}
