import nodemailer from 'nodemailer';
import type { Settings } from '../runtime/settings';

export interface SystemMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
}

/** Sends Letterdone's own mail, as opposed to the mail of a linked account. */
export interface Mailer {
  sendMail(mail: SystemMail): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport(settings.SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({
        ...mail,
        from: settings.MAIL_FROM,
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
}
