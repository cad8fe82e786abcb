import { SPARE_ADDRESSES } from '../demo/mail/people';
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
  Controls   ${urls.control}  (new mail, plan events, a failing model, revoked tokens)
  API        ${urls.api}
  Database   ${database.name}  (${database.isSeeded ? 'kept; `npm run dev -- --reset` replaces it' : 'new'})

Any other address can sign in too. Its code is printed here.

For Add Account, the Google and Microsoft pages each list a spare mailbox. For IMAP:
  ${SPARE_ADDRESSES.imap}, password ${MAILBOX_PASSWORD}
  IMAP 127.0.0.1 port ${ports.imap}, SMTP 127.0.0.1 port ${ports.smtp}, TLS off
`);
}
