import { ApiError, MAX_ACCOUNT_COUNT, pickUnusedColour } from '@letterdone/core';
import { randomUUID } from 'node:crypto';

export function createAccountsPart(server) {
  const accounts = new Map();

  function listAccounts(user = server.user) {
    return [...accounts.values()].filter((account) => account.userId === user.id);
  }

  function getAccount(id, user = server.user) {
    const account = accounts.get(id);
    if (account?.userId !== user.id)
      throw new ApiError('not_found', `Account ${id} does not exist`);
    return account;
  }

  function addAccount(fields = {}, user = server.user) {
    const account = {
      id: randomUUID(),
      userId: user.id,
      kind: 'imap',
      address: 'me@work.example',
      displayName: 'Work',
      senderName: '',
      colour: pickUnusedColour(listAccounts(user).map(({ colour }) => colour)),
      signature: '',
      imapHost: 'imap.work.example',
      imapPort: 993,
      smtpHost: 'smtp.work.example',
      smtpPort: 465,
      tls: true,
      maxMessageBytes: null,
      status: 'active',
      lastSyncAt: new Date().toISOString(),
      syncing: false,
      ...fields,
    };
    accounts.set(account.id, account);
    return account;
  }

  return {
    listAccounts,
    getAccount,
    addAccount,
    handlers: {
      listAccounts: ({ user }) => ({ accounts: listAccounts(user) }),
      linkAccount({ user, body: { username, password, ...fields } }) {
        const linkedAccounts = listAccounts(user);
        if (linkedAccounts.some(({ address }) => address === fields.address)) {
          throw new ApiError('already_linked', 'The mailbox is already linked');
        }
        if (linkedAccounts.length >= MAX_ACCOUNT_COUNT) {
          throw new ApiError('account_limit', `The limit is ${MAX_ACCOUNT_COUNT} accounts`);
        }
        return addAccount({ ...fields, displayName: fields.displayName || fields.address }, user);
      },
      updateAccount: ({ user, params, body }) => Object.assign(getAccount(params.id, user), body),
      removeAccount: ({ user, params }) => accounts.delete(getAccount(params.id, user).id),
    },
  };
}
