export type ConnectionSecurity = 'implicitTls' | 'startTls' | 'none';

export interface MailServerAddress {
  host: string;
  port: number;
  security: ConnectionSecurity;
}

export interface Credentials {
  username: string;
  password: string;
}

/** All that a connection needs. The accounts feature stores it encrypted. */
export interface ImapLogin extends Credentials {
  address: string;
  imap: MailServerAddress;
  smtp: MailServerAddress;
}
