import { randomUUID } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';

/**
 * Builds RFC 5322 source from nodemailer's message fields: from, to, cc, subject, text, html,
 * date, messageId, inReplyTo, references, headers, attachments.
 */
export function buildMessage(fields = {}): Promise<Buffer> {
  const defaults = {
    from: 'Sam Sender <sam@sender.example>',
    to: 'reader@mail.example',
    subject: 'Test message',
    messageId: `<${randomUUID()}@sender.example>`,
    ...('html' in fields ? {} : { text: 'Test body' }),
  };
  const rootNode = new MailComposer({ newline: 'windows', ...defaults, ...fields }).compile();
  rootNode.keepBcc = true;
  return rootNode.build();
}
