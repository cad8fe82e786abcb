import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface Delivery {
  /** The envelope sender. */
  from: string;
  /** The envelope recipients, Bcc included. */
  to: string[];
  source: Buffer;
}

export interface SubmissionServerOptions {
  port?: number;
  isValidLogin: (username: string, password: string) => boolean;
  onDelivery: (delivery: Delivery) => void | Promise<void>;
  /** Overrides for smtp-server: TLS, a size limit, refused recipients. */
  smtpOptions?: SMTPServerOptions;
}

export interface SubmissionServer {
  port: number;
  stop(): Promise<void>;
}

/** The SMTP server of a mail provider, on loopback. */
export async function startSubmissionServer({
  port = 0,
  isValidLogin,
  onDelivery,
  smtpOptions,
}: SubmissionServerOptions): Promise<SubmissionServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      if (isValidLogin(username ?? '', password ?? '')) callback(null, { user: username });
      else callback(new Error('Invalid username or password'));
    },
    onData(stream, { envelope }, callback) {
      const from = envelope.mailFrom ? envelope.mailFrom.address : '';
      const to = envelope.rcptTo.map((recipient) => recipient.address);
      buffer(stream)
        .then((source) => onDelivery({ from, to, source }))
        .then(() => callback(), callback);
    },
    ...smtpOptions,
  });
  // A client that resets its connection or fails the TLS handshake must not end the process.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
