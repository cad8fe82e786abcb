import type { IMAPServerOptions } from 'imapkit';
import {
  DEFAULT_EXTENSIONS,
  DEFAULT_FOLDERS,
  startImapServer,
} from '../../../dev/stand-ins/imap-server';
import type { Delivery } from '../../../dev/stand-ins/submission-server';
import {
  createAddress,
  createTestMailbox,
  DEFAULT_PASSWORD,
  type MailServerOptions,
} from './test-mailbox';

interface ImapkitOptions extends MailServerOptions {
  /** One of imapkit's provider profiles, which brings its own extensions and folders. */
  profile?: string;
  imapkitOptions?: IMAPServerOptions;
}

function getLayoutOptions({ profile, hiddenExtensions = [], omittedFolders = [] }: ImapkitOptions) {
  if (profile) return { profile, quirkOptions: { notifyDelay: 0 } };
  const folders = Object.entries(DEFAULT_FOLDERS).filter(
    ([name]) => !omittedFolders.includes(name),
  );
  return {
    plugins: DEFAULT_EXTENSIONS.filter((name) => !hiddenExtensions.includes(name)),
    storage: { INBOX: {}, '': { separator: '/', folders: Object.fromEntries(folders) } },
  };
}

export async function startImapkit(options: ImapkitOptions = {}) {
  const deliveries: Delivery[] = [];
  const server = await startImapServer({
    imapkitOptions: { ...getLayoutOptions(options), ...options.imapkitOptions },
    smtpOptions: options.smtpOptions,
    onDelivery: (delivery) => deliveries.push(delivery),
  });
  const { control } = server.imapkit;

  return {
    /** Every message that SMTP accepted. */
    deliveries,
    /** For scripted faults, events and the journal. */
    imapkit: server.imapkit,
    async createMailbox({ address = createAddress(), password = DEFAULT_PASSWORD } = {}) {
      async function disconnectClients() {
        const sessions = control.sessions().filter(({ user }) => user === address);
        for (const { session } of sessions) control.disconnect(session);
      }
      return createTestMailbox(server.addMailbox(address, password), {
        disconnectClients,
        async resetUidValidity(path = 'INBOX') {
          control.account(address).resetUidValidity(path, { uids: 'shuffle', seed: 1 });
          await disconnectClients();
        },
        async changePassword(newPassword) {
          control.updateUser(address, { password: newPassword });
          await disconnectClients();
        },
      });
    },
    stop: () => server.stop(),
  };
}
