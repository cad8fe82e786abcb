import { ApiError } from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import { createHeader } from '../../message-header';

const EMPTY_BODY = {
  cc: [],
  bcc: [],
  replyTo: [],
  names: {},
  html: null,
  text: '',
  blockedImages: 0,
  attachments: [],
  unsubscribe: null,
};

/** Descending order of these strings is the list order, so one also serves as a keyset cursor. */
function getSortKey({ sortedAt, id }) {
  return `${sortedAt} ${id}`;
}

function getActionChanges({ action, folder, until }) {
  if (action === 'read' || action === 'unread') return { unread: action === 'unread' };
  if (action === 'snooze' || action === 'unsnooze') return { snoozedUntil: until ?? null };
  return { folder: folder ?? action, snoozedUntil: null };
}

export function createMailPart(server) {
  const messages = new Map();
  const folders = [];
  const failedActions = [];
  const appliedActionIds = new Set();
  let changeCount = 0;

  function filterByUser(records, user) {
    const accountIds = server.listAccounts(user).map(({ id }) => id);
    return [...records].filter(({ accountId }) => accountIds.includes(accountId));
  }

  function getMessage(id, user = server.user) {
    const message = filterByUser(messages.values(), user).find((candidate) => candidate.id === id);
    if (!message) throw new ApiError('not_found', `Message ${id} does not exist`);
    return message;
  }

  function listMessages({ folder, accountId }, user) {
    return filterByUser(messages.values(), user)
      .filter((message) => (message.snoozedUntil ? 'snoozed' : message.folder) === folder)
      .filter((message) => !accountId || message.accountId === accountId)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  }

  function updateMessage(id, changes, user = server.user) {
    Object.assign(getMessage(id, user), changes);
    changeCount += 1;
  }

  function getDefaultAccountId() {
    return (server.listAccounts()[0] ?? server.addAccount()).id;
  }

  return {
    getMessage,
    updateMessage,
    failedActions,
    /** `fields` are those of the header and body. `remoteHtml` is the `html` for `images=show`. */
    addMessage(fields = {}) {
      const message = {
        ...EMPTY_BODY,
        ...createHeader({ accountId: getDefaultAccountId(), ...fields }),
      };
      messages.set(message.id, message);
      changeCount += 1;
      return { ...message };
    },
    removeMessage(id) {
      messages.delete(id);
      changeCount += 1;
    },
    addFolder(fields) {
      const folder = { id: randomUUID(), accountId: getDefaultAccountId(), role: null, ...fields };
      folders.push(folder);
      changeCount += 1;
      return folder;
    },
    backendMethods: {
      getAttachmentTarget: (messageId, attachmentId) => ({
        url: `https://api.example/messages/${messageId}/attachments/${attachmentId}`,
        headers: {},
      }),
    },
    handlers: {
      syncAccounts: () => ({ done: true, failedAccounts: [] }),
      getMailStatus({ user }) {
        const unreadCounts = {};
        for (const { accountId, unread } of listMessages({ folder: 'inbox' }, user)) {
          unreadCounts[accountId] = (unreadCounts[accountId] ?? 0) + Number(unread);
        }
        const revision = JSON.stringify([changeCount, server.listAccounts(user)]);
        return { revision, unreadCounts, failedActions };
      },
      listFolders: ({ user }) => ({ folders: filterByUser(folders, user) }),
      listMessages({ user, query }) {
        const remaining = listMessages(query, user).filter(
          (message) => !query.cursor || getSortKey(message) < query.cursor,
        );
        const page = remaining.slice(0, query.limit);
        return {
          messages: page,
          nextCursor: remaining.length > page.length ? getSortKey(page.at(-1)) : null,
        };
      },
      getMessageHeader: ({ user, params }) => getMessage(params.id, user),
      getMessage({ user, params, query }) {
        const message = getMessage(params.id, user);
        return query.images ? { ...message, html: message.remoteHtml, blockedImages: 0 } : message;
      },
      applyMessageAction({ user, body }) {
        if (appliedActionIds.has(body.id)) return;
        for (const id of body.messageIds) updateMessage(id, getActionChanges(body), user);
        appliedActionIds.add(body.id);
      },
    },
  };
}
