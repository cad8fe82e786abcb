import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SignInMail {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  link: string | undefined;
  source: Buffer;
}

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  mails: SignInMail[];
  stop(): Promise<void>;
}

async function parseSignInMail(to: string, source: Buffer): Promise<SignInMail> {
  const { subject = '', text = '' } = await simpleParser(source);
  return {
    to,
    subject,
    text,
    source,
    code: /^\d{6}$/m.exec(text)?.[0],
    link: /https?:\/\/\S+/.exec(text)?.[0],
  };
}

/** An SMTP server on loopback that keeps the sign-in mails in memory. */
export async function startMailCatcher(onMail?: (mail: SignInMail) => void): Promise<MailCatcher> {
  const mails: SignInMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then((source) => parseSignInMail(session.envelope.rcptTo[0]?.address ?? '', source))
        .then((mail) => {
          mails.push(mail);
          onMail?.(mail);
          callback();
        }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
