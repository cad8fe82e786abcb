import nodemailer, { type NodemailerError } from 'nodemailer';
import type { Settings } from '../runtime/settings';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface SystemMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

/** Sends Letterdone's own mail, as opposed to the mail of a linked account. */
export interface Mailer {
  /** Also resolves for an unknown recipient, so that callers cannot probe for addresses. */
  sendMail(mail: SystemMail): Promise<void>;
}

/** A sign-in code is a password, and by default nodemailer falls back to plaintext. */
function isTlsRequired({ hostname, searchParams }: URL): boolean {
  return !LOOPBACK_HOSTS.includes(hostname) && searchParams.get('requireTLS') !== 'false';
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    requireTLS: isTlsRequired(new URL(settings.SMTP_URL)),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async sendMail(mail) {
      await transport
        .sendMail({ ...mail, from: settings.MAIL_FROM })
        .catch(({ code, command, responseCode = 0 }: NodemailerError) => {
          if (command === 'RCPT TO' && responseCode === 550) return;
          // The server's reply text is left out, because it names the recipient.
          throw new Error(`SMTP ${command} failed with ${code}, reply code ${responseCode}`);
        });
    },
  };
}
