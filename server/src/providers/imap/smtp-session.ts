import type { Readable } from 'node:stream';
import SMTPConnection, {
  type Envelope,
  type SentMessageInfo,
  type SMTPError,
} from 'nodemailer/lib/smtp-connection';
import { ProviderError } from '../provider-error';
import type { Credentials, MailServerAddress } from './imap-login';
import { CertificateError, isCertificateFailure, type ResolvedHost } from './mail-hosts';

const CONNECT_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 120_000;

export interface SmtpSession {
  /** The server's SIZE limit (RFC 1870), where it states one. */
  maxMessageBytes: number | null;
  /** Rejects with nodemailer's error, which the caller has to classify. */
  send(envelope: Envelope, content: Readable): Promise<SentMessageInfo>;
  close(): void;
}

/** Keeps only the codes, because the server's text can quote addresses. */
export function toSmtpProviderError(error: SMTPError): ProviderError {
  const { code, responseCode } = error;
  if (!responseCode && isCertificateFailure(error)) return new CertificateError();
  const isLoginRefused = code === 'EAUTH' && responseCode !== undefined && responseCode >= 500;
  if (isLoginRefused) {
    return new ProviderError('needsSignIn', `The SMTP login failed (${responseCode})`);
  }
  return new ProviderError(
    'unavailable',
    `The SMTP request failed (${responseCode ?? code ?? 'closed'})`,
  );
}

/** nodemailer reports a failure to the callback, as an 'error' event, or only by an 'end' event. */
function runStep<Result>(
  connection: SMTPConnection,
  startStep: (callback: (error?: SMTPError | null, result?: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    connection.on('error', reject);
    connection.on('end', () => reject(new Error('The SMTP connection ended')));
    startStep((error, result) => (error ? reject(error) : resolve(result as Result)));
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
  if (signal.aborted) throw new ProviderError('unavailable', 'The SMTP request was aborted');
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
    return {
      maxMessageBytes,
      send: (envelope, content) =>
        runStep(connection, (callback) => connection.send(envelope, content, callback)),
      close: () => connection.quit(),
    };
  } catch (error) {
    connection.close();
    throw toSmtpProviderError(error as SMTPError);
  }
}
