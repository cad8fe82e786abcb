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
  sendMail(mail: SystemMail): Promise<'accepted' | 'recipientRefused'>;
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
      try {
        await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
        return 'accepted';
      } catch (error) {
        const { code, command, responseCode = 0 } = error as NodemailerError;
        if (command === 'RCPT TO' && responseCode >= 500) return 'recipientRefused';
        // The server's reply text is left out, because it names the recipient.
        throw new Error(`SMTP ${command} failed with ${code}, reply code ${responseCode}`);
      }
    },
  };
}
