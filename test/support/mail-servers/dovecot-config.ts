import { execFileSync } from 'node:child_process';
import { userInfo } from 'node:os';
import { DEFAULT_FOLDERS } from '../../../dev/stand-ins/imap-server';
import type { MailServerOptions } from './test-mailbox';

export interface DovecotOptions extends MailServerOptions {
  /** Puts every folder below `INBOX.`, as Courier and older Cyrus servers do. */
  hasInboxPrefix?: boolean;
  /** Lines appended to dovecot.conf. */
  extraConfig?: string;
}

const NOBODY_ID = 65534;

const EXTENSIONS = [
  ...['IMAP4rev1', 'SASL-IR', 'LITERAL+', 'ID', 'ENABLE', 'IDLE', 'NAMESPACE', 'UNSELECT'],
  ...['CHILDREN', 'LIST-EXTENDED', 'SPECIAL-USE', 'ESEARCH', 'UIDPLUS', 'MOVE'],
  ...['CONDSTORE', 'QRESYNC'],
];

const isRoot = () => userInfo().uid === 0;

/** Dovecot refuses mail that root owns. */
export function getMailOwner(): { uid: number; gid: number } {
  return isRoot() ? { uid: NOBODY_ID, gid: NOBODY_ID } : userInfo();
}

function buildProcessUserConfig(): string {
  if (isRoot()) return '';
  const groupName = execFileSync('id', ['-gn'], { encoding: 'utf8' }).trim();
  return `
default_internal_user = ${userInfo().username}
default_login_user = ${userInfo().username}
default_internal_group = ${groupName}`;
}

function buildFolderConfig(omittedFolders: string[]): string {
  return Object.entries(DEFAULT_FOLDERS)
    .filter(([name]) => !omittedFolders.includes(name))
    .map(
      ([name, folder]) => `
  mailbox ${name} {
    auto = subscribe
    special_use = ${folder['special-use']}
  }`,
    )
    .join('');
}

export function buildDovecotConfig(directory: string, port: number, options: DovecotOptions) {
  const { hiddenExtensions = [], omittedFolders = [], hasInboxPrefix, extraConfig = '' } = options;
  const extensions = EXTENSIONS.filter((name) => !hiddenExtensions.includes(name));
  const { uid, gid } = getMailOwner();
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
protocols = imap
listen = 127.0.0.1
ssl = no
disable_plaintext_auth = no
auth_failure_delay = 0
first_valid_uid = 1
mail_location = maildir:~/Maildir
mail_fsync = never
mail_max_userip_connections = 100
${hiddenExtensions.length > 0 ? `imap_capability = ${extensions.join(' ')}` : ''}
${buildProcessUserConfig()}

# One file for each user, because Dovecot rereads a changed file at most once a second.
passdb {
  driver = passwd-file
  args = ${directory}/users/%u
}
userdb {
  driver = static
  args = uid=${uid} gid=${gid} home=${directory}/home/%u
}
namespace inbox {
  inbox = yes
  prefix = ${hasInboxPrefix ? 'INBOX.' : ''}
  separator = ${hasInboxPrefix ? '.' : '/'}
  ${buildFolderConfig(omittedFolders)}
}
service imap-login {
  chroot =
  service_count = 0
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
service anvil {
  chroot =
  # Turns off the growing delay after failed logins from one address.
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
${extraConfig}
`;
}
