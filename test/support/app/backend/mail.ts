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

function summarizeThread(messages, folder) {
  const listed = messages.filter((message) => message.folder === folder);
  return {
    messageCount: messages.length,
    messageIds: listed.map(({ id }) => id),
    unreadMessageIds: listed.filter(({ unread }) => unread).map(({ id }) => id),
  };
}

function createPage(rows, { cursor, limit }) {
  const remaining = rows.filter((row) => !cursor || getSortKey(row) < cursor);
  const messages = remaining.slice(0, limit);
  return { messages, nextCursor: remaining.length > limit ? getSortKey(messages.at(-1)) : null };
}

function matchesSearch(message, { q, from, after, before, scope }) {
  const text = [message.subject, message.fromName, scope === 'providers' ? message.text : ''].join(
    '\n',
  );
  return (
    !['trash', 'spam'].includes(message.folder) &&
    text.toLowerCase().includes(q.toLowerCase()) &&
    message.from.includes(from ?? '') &&
    (!after || message.receivedAt >= after) &&
    (!before || message.receivedAt < before)
  );
}

export function createMailPart(server) {
  const messages = new Map();
  const folders = [];
  const failedActions = [];
  const searchProblems = { failedAccounts: [], truncatedAccounts: [] };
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

  function listMessages({ folder, accountId, unread, hasAttachment }, user) {
    return filterByUser(messages.values(), user)
      .filter(
        (message) => !folder || (message.snoozedUntil ? 'snoozed' : message.folder) === folder,
      )
      .filter(
        (message) => (!unread || message.unread) && (!hasAttachment || message.hasAttachments),
      )
      .filter((message) => !accountId || message.accountId === accountId)
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  }

  function listThread(threadId, user) {
    return listMessages({}, user)
      .filter((message) => message.threadId === threadId)
      .reverse();
  }

  function listRows(query, user) {
    const matches = listMessages(query, user);
    if (!query.group) return matches;
    return matches
      .filter(
        (message) => matches.find(({ threadId }) => threadId === message.threadId) === message,
      )
      .map((message) => ({
        ...message,
        thread: summarizeThread(listThread(message.threadId, user), message.folder),
      }));
  }

  function addFolder(fields) {
    const folder = { id: randomUUID(), accountId: getDefaultAccountId(), role: null, ...fields };
    folders.push(folder);
    changeCount += 1;
    return folder;
  }

  function getLabelChanges({ labels }, { action, folder }) {
    const { name } = folders.find(({ id }) => id === folder);
    const otherLabels = labels.filter((label) => label !== name);
    return { labels: action === 'label' ? [...otherLabels, name] : otherLabels };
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
    searchProblems,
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
    addFolder,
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
      createFolder: ({ body }) => folders.find(({ id }) => id === body.id) ?? addFolder(body),
      listMessages: ({ user, query }) => createPage(listRows(query, user), query),
      getThread: ({ user, params }) => ({ messages: listThread(params.id, user) }),
      searchMessages({ user, query }) {
        const matches = listMessages(query, user).filter((message) =>
          matchesSearch(message, query),
        );
        return { ...createPage(matches, query), ...searchProblems };
      },
      getMessageHeader: ({ user, params }) => getMessage(params.id, user),
      getMessage({ user, params, query }) {
        const message = getMessage(params.id, user);
        return query.images ? { ...message, html: message.remoteHtml, blockedImages: 0 } : message;
      },
      applyMessageAction({ user, body }) {
        if (appliedActionIds.has(body.id)) return;
        for (const id of body.messageIds) {
          const isLabelAction = body.action === 'label' || body.action === 'unlabel';
          updateMessage(
            id,
            isLabelAction ? getLabelChanges(getMessage(id, user), body) : getActionChanges(body),
            user,
          );
        }
        appliedActionIds.add(body.id);
      },
    },
  };
}
