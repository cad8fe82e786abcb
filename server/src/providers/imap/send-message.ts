import { Headers } from '@zone-eu/mailsplit';
import { Readable } from 'node:stream';
import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import type { OutgoingMessage, SendRefusalReason, SendResult } from '../outgoing-mail';
import { toSmtpProviderError, type SmtpSession } from './smtp-session';

const HEADER_TERMINATOR = '\r\n\r\n';
const STORAGE_EXCEEDED_CODE = 552;

/** Over SMTP, Bcc recipients belong only in the envelope. */
async function* readSourceWithoutBcc(message: OutgoingMessage): AsyncGenerator<Buffer> {
  let pendingBytes: Buffer | null = Buffer.alloc(0);
  for await (const chunk of message.openSource() as AsyncIterable<Buffer>) {
    if (pendingBytes === null) {
      yield chunk;
      continue;
    }
    pendingBytes = Buffer.concat([pendingBytes, chunk]);
    const terminatorIndex = pendingBytes.indexOf(HEADER_TERMINATOR);
    if (terminatorIndex === -1) continue;

    const bodyIndex = terminatorIndex + HEADER_TERMINATOR.length;
    const headers = new Headers(pendingBytes.subarray(0, bodyIndex));
    headers.remove('Bcc');
    yield Buffer.concat([headers.build(), pendingBytes.subarray(bodyIndex)]);
    pendingBytes = null;
  }
  if (pendingBytes !== null) throw new Error('The source has no CRLF CRLF after its header');
}

function getRefusalReason({ command, responseCode }: SMTPError): SendRefusalReason {
  if (command === 'RCPT TO') return 'recipients';
  if (responseCode === STORAGE_EXCEEDED_CODE) return 'tooLarge';
  return command === 'MAIL FROM' ? 'sender' : 'content';
}

function toFailedResult(error: SMTPError, isSourceSent: boolean): SendResult {
  const { responseCode = 0, response = '', rejected = [] } = error;
  if (responseCode >= 500) {
    return { status: 'refused', reason: getRefusalReason(error), rejected, serverText: response };
  }
  // A server delivers nothing before the line that ends the data (RFC 5321, section 4.1.1.4).
  if (isSourceSent && responseCode < 400) return { status: 'unknown' };
  throw toSmtpProviderError(error);
}

export async function sendMessage(
  session: SmtpSession,
  senderAddress: string,
  message: OutgoingMessage,
): Promise<SendResult> {
  const { internetMessageId, recipients, sourceBytes } = message;
  if (sourceBytes > (session.maxMessageBytes ?? Infinity)) {
    return { status: 'refused', reason: 'tooLarge', rejected: [], serverText: '' };
  }
  const content = Readable.from(readSourceWithoutBcc(message), { objectMode: false });
  try {
    const envelope = { from: senderAddress, to: recipients, size: sourceBytes };
    const { rejected } = await session.send(envelope, content);
    return { status: 'sent', internetMessageId, rejected };
  } catch (error) {
    return toFailedResult(error as SMTPError, content.readableEnded);
  } finally {
    content.destroy();
  }
}
