import SMTPConnection, { type SMTPError } from 'nodemailer/lib/smtp-connection';
import { ProviderError } from '../provider-error';
import type { Credentials, MailServerAddress } from './imap-login';
import { CertificateError, isCertificateFailure, type ResolvedHost } from './mail-hosts';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 120_000;

export interface SmtpSession {
  /** The server's SIZE limit (RFC 1870), where it states one. */
  maxMessageBytes: number | null;
  close(): void;
}

/** Keeps only the codes, because the server's text can quote addresses. */
function toProviderError(error: SMTPError): ProviderError {
  const { code, responseCode } = error;
  if (!responseCode && isCertificateFailure(error)) return new CertificateError();
  const isLoginRefused = code === 'EAUTH' && responseCode !== undefined && responseCode >= 500;
  if (isLoginRefused) {
    return new ProviderError('needsSignIn', `The SMTP login failed (${responseCode})`);
  }
  return new ProviderError('unavailable', `The SMTP request failed (${responseCode ?? code})`);
}

/** nodemailer reports a failure to the callback, as an 'error' event, or only by an 'end' event. */
function runStep(
  connection: SMTPConnection,
  startStep: (callback: (error?: SMTPError | null) => void) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    connection.on('error', (error: SMTPError) => reject(toProviderError(error)));
    connection.on('end', () =>
      reject(new ProviderError('unavailable', 'The SMTP connection ended')),
    );
    startStep((error) => (error ? reject(toProviderError(error)) : resolve()));
  });
}

function parseSizeLimit(ehloResponse: string): number | null {
  const sizeLimit = Number(/^250[ -]SIZE (\d+)/im.exec(ehloResponse)?.[1]);
  return sizeLimit > 0 ? sizeLimit : null;
}

/** Connects, and logs in where the server offers AUTH. The connection closes when `signal` aborts. */
export async function openSmtpSession(
  resolvedHost: ResolvedHost,
  { port, security }: MailServerAddress,
  { username, password }: Credentials,
  signal: AbortSignal,
): Promise<SmtpSession> {
  signal.throwIfAborted();
  const connection = new SMTPConnection({
    ...resolvedHost,
    port,
    secure: security === 'implicitTls',
    requireTLS: security === 'startTls',
    ignoreTLS: security === 'none',
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  const closeConnection = () => connection.close();
  signal.addEventListener('abort', closeConnection);
  connection.once('end', () => signal.removeEventListener('abort', closeConnection));

  try {
    await runStep(connection, (callback) => connection.connect(callback));
    const maxMessageBytes = parseSizeLimit(connection.lastServerResponse || '');
    if (connection.allowsAuth) {
      const auth = { user: username, pass: password };
      await runStep(connection, (callback) => connection.login(auth, callback));
    }
    return { maxMessageBytes, close: () => connection.quit() };
  } catch (error) {
    connection.close();
    throw error;
  }
}
