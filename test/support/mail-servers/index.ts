export { buildMessage } from './build-message';
export { isDovecotAvailable, startDovecot } from './dovecot';
export { startImapkit } from './imapkit';
export type { MailServerOptions, TestMailbox } from './test-mailbox';
